import type { StackAddresses } from '../addresses';
import { type ReceivedEmail, SharedState } from '../functions/SharedState';
import { loadSeed } from '../seed/loadSeed';
import { buildFunctions } from './buildFunctions';
import { checkPrerequisites } from './checkPrerequisites';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { startEmulators } from './startEmulators';
import { startMailServer } from './startMailServer';
import { startPushServer } from './startPushServer';
import { prepareWebServer, type WebMode } from './prepareWebServer';

const MAX_STORED_EMAILS = 1000;

interface StackOptions {
  addresses: StackAddresses;
  webMode: WebMode;
  /** Called for each e-mail received after the seed. */
  onEmail?(email: ReceivedEmail): void;
}

function createSharedState(): SharedState {
  const state = new SharedState(createTemporaryDirectory());
  state.writeValue('clockOffsetMs', 0);
  state.writeValue('emails', []);
  state.writeValue('isSeeded', false);
  return state;
}

/** Starts and seeds everything that the dev page needs. It all stops when this process exits. */
export async function startStack({ addresses, webMode, onEmail }: StackOptions): Promise<void> {
  await checkPrerequisites(addresses);
  const state = createSharedState();
  const smtpServer = await startMailServer(email => {
    state.writeValue('emails', [email, ...state.readValue('emails')].slice(0, MAX_STORED_EMAILS));
    if (state.readValue('isSeeded')) onEmail?.(email);
  });
  const pushUrl = await startPushServer();
  state.writeValue('smtpServer', smtpServer);
  state.writeValue('pushUrl', pushUrl);

  await buildFunctions(addresses.portOffset, webMode === 'watch');
  const [startWebServer] = await Promise.all([
    prepareWebServer(addresses, pushUrl, webMode),
    startEmulators(addresses, ['auth', 'firestore', 'functions'], state.directory).then(() =>
      loadSeed(addresses),
    ),
  ]);
  // The seed moves the server clock, so the page is not served before its end.
  await startWebServer();
  state.writeValue('emails', []);
  state.writeValue('isSeeded', true);
}

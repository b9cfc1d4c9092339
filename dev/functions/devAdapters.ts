import { createSmtpMailer } from '../../functions/src/adapters/smtpMailer';
import type { ServerAdapters } from '../../functions/src/context';
import { sendRequest } from '../clients/sendRequest';
import { SharedState } from './SharedState';

// Function discovery loads this module without the launcher's variables, and reads no value.
export const sharedState = new SharedState(process.env.PARAPHE_STATE_DIRECTORY ?? '');

/** Called once per request, so a new clock offset holds from the next request on. */
export function createDevAdapters(): ServerAdapters {
  const offsetMs = sharedState.readValue('clockOffsetMs');
  return {
    clock: { getCurrentTime: () => new Date(Date.now() + offsetMs) },
    mailer: createSmtpMailer({
      ...sharedState.readValue('smtpServer'),
      sender: 'Paraphe <no-reply@paraphe.example>',
    }),
    pushSender: {
      sendPush: (pushToken, message) =>
        sendRequest(
          'POST',
          `${sharedState.readValue('pushUrl')}/${encodeURIComponent(pushToken)}`,
          message,
        ),
    },
    codeSecret: 'development-code-secret-for-the-emulators',
  };
}

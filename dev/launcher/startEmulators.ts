import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ID, type StackAddresses } from '../addresses';
import { exitWithError, spawnChild } from './childProcesses';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { buildEmulatorConfig } from './emulatorConfig';
import { getOutputDirectory } from './paths';

// The first start downloads the Firestore emulator.
const START_TIMEOUT_MS = 300_000;
const ERROR_LINE = /error|failed|"severity":"WARNING"/i;

/** The settings that keep the Firebase CLI and firebase-admin from contacting any other host. */
function createLoopbackEnvironment(outputDirectory: string): Record<string, string> {
  // The CLI skips its message-of-the-day request only while the stored one is recent.
  mkdirSync(join(outputDirectory, 'configstore'), { recursive: true });
  writeFileSync(
    join(outputDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Number.MAX_SAFE_INTEGER } }),
  );
  return {
    XDG_CONFIG_HOME: outputDirectory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
}

/** The variables that point firebase-admin at the emulators. */
export function getEmulatorEnvironment({
  authUrl,
  firestoreUrl,
}: StackAddresses): Record<string, string> {
  return {
    FIREBASE_AUTH_EMULATOR_HOST: new URL(authUrl).host,
    FIRESTORE_EMULATOR_HOST: new URL(firestoreUrl).host,
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** The emulators run until this process exits. Error lines go to the terminal, all lines to a log. */
export function startEmulators(
  { portOffset }: StackAddresses,
  emulatorNames: ('auth' | 'firestore' | 'functions')[],
  stateDirectory = createTemporaryDirectory(),
): Promise<void> {
  const outputDirectory = getOutputDirectory(portOffset);
  const logPath = join(outputDirectory, 'emulators.log');
  const env = {
    ...process.env,
    ...createLoopbackEnvironment(outputDirectory),
    PARAPHE_STATE_DIRECTORY: stateDirectory,
    // Holds the hub's locator file and the workers' sockets, which must not be shared or left behind.
    TMPDIR: stateDirectory,
    // The emulator forks one process per concurrent request.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    // Discovery otherwise listens on a random port of every interface.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
  writeFileSync(join(outputDirectory, 'firebase.json'), buildEmulatorConfig(portOffset).json);
  writeFileSync(logPath, '');

  return new Promise((resolve, reject) => {
    const rejectStart = (reason: string): void => reject(new Error(`${reason}; see ${logPath}`));
    const args = ['emulators:start', '--only', emulatorNames.join(), '--project', PROJECT_ID];
    spawnChild('firebase', args, { cwd: outputDirectory, env }, line => {
      appendFileSync(logPath, `${line}\n`);
      if (ERROR_LINE.test(line)) console.error(line);
      if (line.includes('Failed to load function')) rejectStart('The functions did not load');
      if (line.includes('All emulators ready')) resolve();
    }).once('close', (exitCode, signal) =>
      exitWithError(`The Firebase CLI exited with ${signal ?? exitCode}; see ${logPath}`),
    );
    setTimeout(rejectStart, START_TIMEOUT_MS, `No emulators after ${START_TIMEOUT_MS} ms`);
  });
}

import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createApps } from '../createApps';
import type { FunctionName } from '../routeTables';
import { FixedClock, InMemoryMailer, InMemoryPushSender } from './adapters';
import { createTestClient } from './createTestClient';
import { exchangeCustomToken, getEmulatorSettings } from './emulators';
import { listMissingIndexes } from './listMissingIndexes';
import { startPlatformHost } from './startPlatformHost';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Serves the real apps in this process, on an empty Firestore project of their own. */
export async function startTestServer() {
  const { authProjectId, firestoreHost } = getEmulatorSettings();
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  // The Auth emulator issues ID tokens for its default project only.
  const authApp = initializeApp({ projectId: authProjectId }, `${projectId}-auth`);
  const firestoreApp = initializeApp({ projectId }, projectId);
  const dependencies = {
    auth: getAuth(authApp),
    firestore: getFirestore(firestoreApp),
    clock: new FixedClock(),
    mailer: new InMemoryMailer(),
    pushSender: new InMemoryPushSender(),
    codeSecret: randomUUID(),
  };
  const adminToken = await exchangeCustomToken(
    await dependencies.auth.createCustomToken(projectId, { backOffice: true }),
  );
  const host = await startPlatformHost(
    createApps({ createDependencies: async () => dependencies }),
  );

  const createClient = (functionName: FunctionName, idToken?: string, headers = {}) =>
    createTestClient(`${host.url}/${functionName}`, {
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
      ...headers,
    });

  return {
    ...dependencies,
    url: host.url,
    projectId,
    context: { ...dependencies, ip: null },
    adminToken,
    admin: createClient('admin', adminToken),
    createClient,
    /** Throws when a query needed an index that firestore.indexes.json lacks. */
    async stop() {
      await host.stop();
      await dependencies.firestore.terminate();
      await Promise.all([deleteApp(authApp), deleteApp(firestoreApp)]);
      const missingIndexes = await listMissingIndexes(projectId);
      await fetch(
        `http://${firestoreHost}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
        { method: 'DELETE' },
      );
      if (missingIndexes.length > 0) {
        throw new Error(`firestore.indexes.json lacks:\n${missingIndexes.join('\n')}`);
      }
    },
  };
}

import { startTestServer } from '../testing/startTestServer';

// Every server test file ends with server.stop(), so each one checks its own queries.
test('stopping a test server fails when a query used an undeclared index', async () => {
  const server = await startTestServer();
  const events = server.firestore.collection('auditEvents');
  await events.where('orgId', '==', 'declared').orderBy('at', 'desc').get();
  await events.where('ip', '==', 'undeclared').orderBy('at', 'desc').get();

  const missingIndex = {
    collectionGroup: 'auditEvents',
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'ip', order: 'ASCENDING' },
      { fieldPath: 'at', order: 'DESCENDING' },
    ],
  };
  await expect(server.stop()).rejects.toThrow(
    new Error(`firestore.indexes.json lacks:\n${JSON.stringify(missingIndex)}`),
  );
});

import { startTestServer, type TestServer } from './startTestServer';

/** Starts a server before the file's tests and stops it after them. */
export function setUpTestServer() {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  });
  afterAll(() => server.stop());
  return server;
}

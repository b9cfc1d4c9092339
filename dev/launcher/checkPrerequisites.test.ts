import { createServer } from 'node:net';
import { getStackAddresses } from '../addresses';
import { checkPrerequisites } from './checkPrerequisites';
import { listenOnFreePort } from './listenOnFreePort';

afterEach(() => jest.restoreAllMocks());

test('names Java, the Firebase CLI and the busy port in one error', async () => {
  const server = createServer();
  const busyPort = await listenOnFreePort(server);
  jest.replaceProperty(process, 'env', { PATH: __dirname });

  const addresses = { ...getStackAddresses(19_900), webUrl: `http://127.0.0.1:${busyPort}` };
  await expect(checkPrerequisites(addresses).finally(() => server.close())).rejects.toThrow(
    new RegExp(`Java was not found.*Firebase CLI was not found.*Ports in use: ${busyPort}`, 's'),
  );
});

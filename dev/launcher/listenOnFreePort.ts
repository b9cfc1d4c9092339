import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { LOOPBACK_HOST } from '../addresses';

/** Binds `server` to a loopback port that the system chooses, and returns the port. */
export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

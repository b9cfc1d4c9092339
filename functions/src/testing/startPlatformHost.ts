import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';

/** Serves each handler under its name, behind the body parsers that the Functions platform runs. */
export async function startPlatformHost(handlers: Record<string, RequestHandler>) {
  const options = {
    limit: '32mb',
    verify: (request: IncomingMessage, _response: unknown, rawBody: Buffer) =>
      Object.assign(request, { rawBody }),
  };
  const host = express().use(
    express.json(options),
    express.text(options),
    express.urlencoded({ ...options, extended: true }),
    express.raw({ ...options, type: '*/*' }),
  );
  for (const [name, handler] of Object.entries(handlers)) {
    host.use(`/${name}`, (request, response, next) => handler(request, response, next));
  }

  const server = host.listen(0, '127.0.0.1');
  // An idle timeout would close a connection just as a busy test process reuses it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

import cors from 'cors';
import express from 'express';
import { EventEmitter } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK_HOST, LOOPBACK_ORIGIN } from '../addresses';
import { listenOnFreePort } from './listenOnFreePort';

/**
 * Starts the stand-in for a push vendor and returns its URL. A message posted to `/<pushToken>` is
 * relayed as a server-sent event, or dropped when no device with that token is connected.
 */
export async function startPushServer(): Promise<string> {
  const channels = new EventEmitter();
  const app = express().use(cors({ origin: LOOPBACK_ORIGIN }));
  app.post('/:pushToken', express.json(), (request, response) => {
    channels.emit(request.path, request.body);
    response.json({});
  });
  app.get('/:pushToken', (request, response) => {
    const sendEvent = (message: unknown): void => {
      response.write(`data: ${JSON.stringify(message)}\n\n`);
    };
    channels.on(request.path, sendEvent);
    response.on('close', () => channels.off(request.path, sendEvent));
    response.type('text/event-stream').flushHeaders();
  });
  return `http://${LOOPBACK_HOST}:${await listenOnFreePort(createServer(app))}`;
}

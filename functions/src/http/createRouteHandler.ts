import { pipeline } from 'node:stream/promises';
import { idSchema } from '@paraphe/schema';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import type { RequestContext, ServerDependencies } from '../context';
import type { FileStream, Route } from './defineRoute';
import { logFailure } from './logFailure';
import { parseInput } from './parseInput';
import { readFileBody, readJsonBody } from './readBody';

/** How one function identifies its callers. */
export interface Authenticator<Caller> {
  authenticate(context: RequestContext, authorization: string | undefined): Promise<Caller>;
  /** Runs concurrently with every route other than a GET. */
  recordActivity?(context: RequestContext, caller: Caller): Promise<void>;
}

const paramsSchema = z.record(z.string(), idSchema);

async function callRoute<Caller>(
  route: Route<Caller>,
  context: RequestContext,
  caller: Caller,
  request: Request,
): Promise<unknown> {
  route.authorise?.(caller);
  return route.handle({
    context,
    caller,
    params: parseInput(paramsSchema, { ...request.params }),
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, readJsonBody(request)),
    file: readFileBody(request),
  });
}

async function sendFile(response: Response, file: FileStream): Promise<void> {
  // response.set would append a charset to the stored Content-Type.
  response.setHeader('Content-Type', file.contentType);
  response.set({ 'Content-Length': file.sizeBytes, 'Content-Disposition': 'attachment' });
  await pipeline(file.chunks, response);
}

export function createRouteHandler<Caller>(
  route: Route<Caller>,
  { authenticate, recordActivity }: Authenticator<Caller>,
  createDependencies: () => Promise<ServerDependencies>,
): RequestHandler {
  return async (request, response) => {
    const context = { ...(await createDependencies()), ip: request.ip ?? 'unknown' };
    const caller = await authenticate(context, request.get('Authorization'));

    // A failure of this write must not turn a committed change into an error response.
    const activityWrite =
      route.method !== 'get' &&
      recordActivity?.(context, caller).catch(error => logFailure('recordActivity', error));
    // The platform may suspend the instance after the response, so the write is awaited first.
    const result = await callRoute(route, context, caller, request).finally(() => activityWrite);

    if (route.response === 'file') await sendFile(response, result as FileStream);
    else response.json(result);
  };
}

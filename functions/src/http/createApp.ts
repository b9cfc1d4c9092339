import cors from 'cors';
import express, { type Express } from 'express';
import type { ServerDependencies } from '../context';
import { ApiError } from './ApiError';
import { createRouteHandler, type Authenticator } from './createRouteHandler';
import type { Route } from './defineRoute';
import { sendError } from './sendError';

export interface AppOptions {
  /** The browser origins that may call. The phone and the back office need none. */
  corsOrigin?: RegExp;
  /** Called once per request. */
  createDependencies(): Promise<ServerDependencies>;
}

const PREFLIGHT_MAX_AGE_SECONDS = 7200;
const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; sandbox",
  'X-Content-Type-Options': 'nosniff',
};

export function createApp<Caller>(
  routes: readonly Route<Caller>[],
  authenticator: Authenticator<Caller>,
  { corsOrigin, createDependencies }: AppOptions,
): Express {
  const app = express().disable('x-powered-by').disable('etag');
  // Google's front end appends the client's address to X-Forwarded-For. Earlier entries come from
  // the client, so only the last one is trusted.
  app.set('trust proxy', 1);
  app.use(cors({ origin: corsOrigin ?? false, maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  app.use((_request, response, next) => {
    response.set(RESPONSE_HEADERS);
    next();
  });

  for (const route of routes) {
    app[route.method](route.path, createRouteHandler(route, authenticator, createDependencies));
  }
  app.use(request => {
    throw new ApiError('notFound', `no route matches ${request.method} ${request.path}`);
  });
  return app.use(sendError);
}

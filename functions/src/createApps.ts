import type { Express } from 'express';
import {
  anonymousAuthenticator,
  backOfficeAuthenticator,
  enrolmentAuthenticator,
  sessionAuthenticator,
} from './auth/authenticators';
import { createApp, type AppOptions } from './http/createApp';
import { routeTables, type FunctionName } from './routeTables';

/** Pairs each function's routes with the only kind of token that it accepts. */
export function createApps(options: AppOptions): Record<FunctionName, Express> {
  return {
    signIn: createApp(routeTables.signIn, anonymousAuthenticator, options),
    enrolDevice: createApp(routeTables.enrolDevice, enrolmentAuthenticator, options),
    api: createApp(routeTables.api, sessionAuthenticator, options),
    admin: createApp(routeTables.admin, backOfficeAuthenticator, options),
  };
}

import { ApiError } from '../http/ApiError';
import type { Authenticator } from '../http/createRouteHandler';
import { readSession } from './readSession';
import type { SessionCaller } from './sessionRoute';
import { extendSession, type UserSession } from './sessions';
import { verifyBearerToken } from './verifyBearerToken';

export const anonymousAuthenticator: Authenticator<void> = {
  authenticate: () => Promise.resolve(),
};

export const enrolmentAuthenticator: Authenticator<UserSession> = {
  async authenticate(context, authorization) {
    const { device, user, session } = await readSession(context, authorization);
    if (device) throw new ApiError('unauthenticated', 'expected an ID token without deviceId');
    return { user, session };
  },
};

export const sessionAuthenticator: Authenticator<SessionCaller> = {
  async authenticate(context, authorization) {
    const { device, ...caller } = await readSession(context, authorization);
    if (!device) throw new ApiError('unauthenticated', 'expected an ID token with deviceId');
    return { ...caller, device };
  },
  recordActivity: extendSession,
};

export const backOfficeAuthenticator: Authenticator<void> = {
  async authenticate({ auth }, authorization) {
    const { backOffice } = await verifyBearerToken(auth, authorization);
    if (backOffice !== true)
      throw new ApiError('role', 'expected an ID token with backOffice: true');
  },
};

import {
  biometricSignInRequestSchema,
  challengeRequestSchema,
  challengeResponseSchema,
  customTokenResponseSchema,
  signInRequestSchema,
  signInResponseSchema,
  type ErrorCode,
} from '@paraphe/schema';
import { createRouteFactory } from '../http/defineRoute';
import { createChallenge, signInWithBiometrics } from './signInWithBiometrics';
import { signInWithCode } from './signInWithCode';

const defineAnonymousRoute = createRouteFactory<void>();

const BIOMETRIC_ERROR_CODES: ErrorCode[] = [
  'deviceRevoked',
  'invalidProof',
  'locked',
  'contract',
  'role',
];

export const signInRoutes = [
  defineAnonymousRoute({
    method: 'post',
    path: '/',
    summary: 'Sign in with the personal code',
    body: signInRequestSchema,
    response: signInResponseSchema,
    errorCodes: ['badCredentials', 'locked', 'contract', 'role', 'rateLimited'],
    handle: ({ context, body }) => signInWithCode(context, body),
  }),
  defineAnonymousRoute({
    method: 'post',
    path: '/challenge',
    summary: 'Get a single-use challenge for a biometric sign-in',
    body: challengeRequestSchema,
    response: challengeResponseSchema,
    errorCodes: BIOMETRIC_ERROR_CODES,
    handle: ({ context, body }) => createChallenge(context, body),
  }),
  defineAnonymousRoute({
    method: 'post',
    path: '/biometric',
    summary: 'Sign in with the signature of a challenge',
    body: biometricSignInRequestSchema,
    response: customTokenResponseSchema,
    errorCodes: BIOMETRIC_ERROR_CODES,
    handle: ({ context, body }) => signInWithBiometrics(context, body),
  }),
];

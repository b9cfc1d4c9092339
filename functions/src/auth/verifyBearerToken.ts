import type { Auth, DecodedIdToken } from 'firebase-admin/auth';
import { ApiError } from '../http/ApiError';

const TOKEN_ERROR_CODES: unknown[] = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

export async function verifyBearerToken(auth: Auth, authorization = ''): Promise<DecodedIdToken> {
  const idToken = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!idToken) {
    throw new ApiError('unauthenticated', 'expected the header Authorization: Bearer <ID token>');
  }
  try {
    return await auth.verifyIdToken(idToken);
  } catch (error) {
    const { code } = error as { code?: unknown };
    if (!TOKEN_ERROR_CODES.includes(code)) throw error;
    throw new ApiError('unauthenticated', `ID token was refused with ${code}`);
  }
}

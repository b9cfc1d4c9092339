import { sessionClaimsSchema } from '@paraphe/schema';
import { Buffer } from 'buffer';
import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import { z } from 'zod';
import type { AppError } from './appError';
import { REQUEST_TIMEOUT_MS } from './httpClient';

const claimsSchema = sessionClaimsSchema.partial({ deviceId: true }).extend({ sub: z.string() });

/** Decodes the claims without verifying them. The server verifies the token on every call. */
export function readClaims(idToken: string): z.infer<typeof claimsSchema> {
  const payload = Buffer.from(idToken.split('.')[1] ?? '', 'base64').toString();
  return claimsSchema.parse(JSON.parse(payload));
}

async function requestIdToken(auth: Auth, customToken: string): Promise<string> {
  const { user } = await signInWithCustomToken(auth, customToken);
  const idToken = await user.getIdToken();
  // An ID token outlives the longest session, so the refresh token is discarded at once.
  await signOut(auth);
  return idToken;
}

export function exchangeCustomToken(auth: Auth, customToken: string): Promise<string> {
  return new Promise((resolve, reject: (error: AppError) => void) => {
    const timer = setTimeout(() => reject({ code: 'timeout' }), REQUEST_TIMEOUT_MS);
    requestIdToken(auth, customToken)
      .finally(() => clearTimeout(timer))
      .then(resolve, (error: unknown) => {
        const isNetworkError =
          error instanceof FirebaseError && error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED;
        reject({ code: isNetworkError ? 'network' : 'unexpected' });
      });
  });
}

import { createHash, randomBytes } from 'node:crypto';

export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A 256-bit random token needs neither a salt nor a slow hash. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64');
}

import { createHmac } from 'node:crypto';
import bcrypt from 'bcryptjs';

const BCRYPT_COST = 10;
/** A well-formed hash that no code matches. */
const UNMATCHABLE_HASH = `$2b$${BCRYPT_COST}$`.padEnd(60, '.');

/** Six digits fall to an offline search unless their hash depends on a server secret. */
function computeCodeHmac(codeSecret: string, code: string): string {
  return createHmac('sha256', codeSecret).update(code).digest('base64');
}

export function hashPersonalCode(codeSecret: string, personalCode: string): Promise<string> {
  return bcrypt.hash(computeCodeHmac(codeSecret, personalCode), BCRYPT_COST);
}

/** With a null `codeHash` it takes the same time and returns false. */
export function comparePersonalCode(
  codeSecret: string,
  personalCode: string,
  codeHash: string | null,
): Promise<boolean> {
  return bcrypt.compare(computeCodeHmac(codeSecret, personalCode), codeHash ?? UNMATCHABLE_HASH);
}

export function hashOneTimeCode(
  codeSecret: string,
  sessionId: string,
  oneTimeCode: string,
): string {
  return computeCodeHmac(codeSecret, `${sessionId}:${oneTimeCode}`);
}

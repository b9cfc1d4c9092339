import { randomInt } from 'node:crypto';
import { CODE_LENGTH, type SendCodeResponse } from '@paraphe/schema';
import { assertUnlocked } from '../auth/attemptCounter';
import { hashOneTimeCode } from '../auth/codeHash';
import type { UserSession } from '../auth/sessions';
import type { RequestContext } from '../context';
import { getOneTimeCodes } from '../firestore/collections';
import { updateOptimistically } from '../firestore/updateOptimistically';
import { buildOneTimeCodeEmail } from './enrolmentEmails';
import { issueOneTimeCode } from './oneTimeCodeRules';

function maskEmail(email: string): string {
  return `${email.slice(0, 1)}•••${email.slice(email.lastIndexOf('@'))}`;
}

export async function sendOneTimeCode(
  { firestore, clock, codeSecret, mailer }: RequestContext,
  { user, session }: UserSession,
): Promise<SendCodeResponse> {
  const now = clock.getCurrentTime();
  assertUnlocked(user, now);

  const oneTimeCode = `${randomInt(10 ** CODE_LENGTH)}`.padStart(CODE_LENGTH, '0');
  const code = {
    sessionId: session.id,
    codeHash: hashOneTimeCode(codeSecret, session.id, oneTimeCode),
  };
  const snapshot = await getOneTimeCodes(firestore).doc(user.id).get();
  await updateOptimistically(snapshot, previousCode => issueOneTimeCode(previousCode, code, now));

  // A failed send still counts towards the limits, which bound the guesses per hour.
  await mailer.sendEmail(buildOneTimeCodeEmail(user, oneTimeCode));
  return { maskedEmail: maskEmail(user.email) };
}

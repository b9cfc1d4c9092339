import { randomInt } from 'node:crypto';
import { CODE_LENGTH, type SendCodeResponse } from '@paraphe/schema';
import { recordAuditEvent } from '../audit/recordAuditEvent';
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
  context: RequestContext,
  { user, session }: UserSession,
): Promise<SendCodeResponse> {
  const { firestore, clock, codeSecret, mailer } = context;
  const now = clock.getCurrentTime();
  assertUnlocked(user, now);

  const oneTimeCode = `${randomInt(10 ** CODE_LENGTH)}`.padStart(CODE_LENGTH, '0');
  const code = {
    sessionId: session.id,
    codeHash: hashOneTimeCode(codeSecret, session.id, oneTimeCode),
  };
  const snapshot = await getOneTimeCodes(firestore).doc(user.id).get();
  await updateOptimistically(snapshot, previousCode => issueOneTimeCode(previousCode, code, now));

  try {
    await mailer.sendEmail(buildOneTimeCodeEmail(user, oneTimeCode));
  } catch (error) {
    // Cancelling the code lifts the resend delay. The send still counts towards the hourly limit,
    // which bounds the number of guesses.
    await snapshot.ref.update({ codeHash: null });
    throw error;
  }

  const batch = firestore.batch();
  recordAuditEvent(context, batch, {
    orgId: user.orgId,
    userId: user.id,
    action: 'enrolment.codeSent',
    targetId: session.id,
  });
  await batch.commit();
  return { maskedEmail: maskEmail(user.email) };
}

import type { SignInRequest, SignInResponse } from '@paraphe/schema';
import type { RequestContext } from '../context';
import { requireDocument } from '../firestore/requireDocument';
import { findAddressLimitError, recordWrongCode } from './addressLimit';
import { assertMobileAccess } from './assertMobileAccess';
import { readSignInSubject } from './readSignInSubject';
import { runAuditedAttempt } from './runAuditedAttempt';
import { startSession } from './sessions';
import { verifyPersonalCode } from './verifyPersonalCode';

export async function signInWithCode(
  context: RequestContext,
  request: SignInRequest,
): Promise<SignInResponse> {
  const [subject, addressLimitError] = await Promise.all([
    readSignInSubject(context.firestore, request),
    findAddressLimitError(context),
  ]);
  const storedUser = subject.userSnapshot.data();
  const deviceId = subject.deviceSnapshot?.id ?? null;
  const method = 'personalCode';
  const refusalAudit = {
    action: 'signIn.refused',
    user: storedUser,
    details: { method, deviceId },
  };

  return runAuditedAttempt(context, refusalAudit, async batch => {
    if (addressLimitError && !deviceId) throw addressLimitError;
    await verifyPersonalCode(context, batch, {
      counterSnapshot: subject.counterSnapshot,
      codeHash: storedUser?.isActive ? storedUser.codeHash : null,
      personalCode: request.personalCode,
      onWrongCode: () => recordWrongCode(context, batch),
    });

    const user = requireDocument(subject.userSnapshot, 'user');
    assertMobileAccess(requireDocument(subject.organisationSnapshot, 'organisation'), user);
    const customToken = await startSession(context, batch, { user, deviceId, method });
    return { customToken, enrolmentRequired: !deviceId };
  });
}

import { randomUUID } from 'node:crypto';
import type {
  Device,
  DeviceCredentials,
  EnrolmentRequest,
  EnrolmentResponse,
} from '@paraphe/schema';
import type { WriteBatch } from 'firebase-admin/firestore';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { assertUnlocked } from '../auth/attemptCounter';
import { hashOneTimeCode } from '../auth/codeHash';
import { createRandomToken, hashToken } from '../auth/randomToken';
import { runAuditedAttempt } from '../auth/runAuditedAttempt';
import { endSession, startSession, type UserSession } from '../auth/sessions';
import type { RequestContext } from '../context';
import { getDevices, getOneTimeCodes } from '../firestore/collections';
import type { UserRecord } from '../firestore/records';
import { updateOptimistically } from '../firestore/updateOptimistically';
import { ApiError } from '../http/ApiError';
import { logFailure } from '../http/logFailure';
import { NO_BIOMETRIC_KEY } from './changeDevice';
import { buildDeviceAddedEmail } from './enrolmentEmails';
import { applyCodeAttempt } from './oneTimeCodeRules';

async function consumeOneTimeCode(
  { firestore, clock, codeSecret }: RequestContext,
  { user, session }: UserSession,
  oneTimeCode: string,
): Promise<void> {
  const code = {
    sessionId: session.id,
    codeHash: hashOneTimeCode(codeSecret, session.id, oneTimeCode),
  };
  const { codeHash, remainingAttempts } = await updateOptimistically(
    await getOneTimeCodes(firestore).doc(user.id).get(),
    storedCode => applyCodeAttempt(storedCode, code, clock.getCurrentTime()),
  );
  if (codeHash)
    throw new ApiError('badCredentials', 'oneTimeCode is incorrect', { remainingAttempts });
}

function addDevice(
  context: RequestContext,
  batch: WriteBatch,
  { id: userId, orgId }: UserRecord,
  { id, label }: Pick<Device, 'id' | 'label'>,
): DeviceCredentials {
  const token = createRandomToken();
  batch.create(getDevices(context.firestore, userId).doc(id), {
    id,
    userId,
    label,
    tokenHash: hashToken(token),
    pushToken: null,
    notificationsEnabled: true,
    enrolledAt: context.clock.getCurrentTime().toISOString(),
    revoked: false,
    ...NO_BIOMETRIC_KEY,
  });
  recordAuditEvent(context, batch, { orgId, userId, action: 'device.enrolled', targetId: id });
  return { id, token };
}

/** Exchanges the enrolment session and its one-time code for a device and a full session. */
export async function confirmEnrolment(
  context: RequestContext,
  caller: UserSession,
  { label, oneTimeCode }: EnrolmentRequest,
): Promise<EnrolmentResponse> {
  const { user } = caller;
  const method = 'oneTimeCode';
  const refusalAudit = { action: 'signIn.refused', user, details: { method, deviceId: null } };

  const response = await runAuditedAttempt(context, refusalAudit, async batch => {
    assertUnlocked(user, context.clock.getCurrentTime());
    await consumeOneTimeCode(context, caller, oneTimeCode);
    const deviceId = randomUUID();
    const customToken = await startSession(context, batch, { user, deviceId, method });
    endSession(context, batch, caller, 'enrolled');
    return { customToken, device: addDevice(context, batch, user, { id: deviceId, label }) };
  });

  await context.mailer
    .sendEmail(buildDeviceAddedEmail(user, label))
    .catch(error => logFailure('sendDeviceAddedEmail', error));
  return response;
}

import {
  buildSignInPayload,
  type BiometricSignInRequest,
  type ChallengeRequest,
  type ChallengeResponse,
  type CustomTokenResponse,
} from '@paraphe/schema';
import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import type { DeviceRecord, UserRecord } from '../firestore/records';
import { requireDocument } from '../firestore/requireDocument';
import { updateOptimistically } from '../firestore/updateOptimistically';
import { ApiError } from '../http/ApiError';
import { assertMobileAccess } from './assertMobileAccess';
import { assertUnlocked } from './attemptCounter';
import { isValidSignature } from './biometricKey';
import { addDuration, hasPassed } from './instants';
import { createRandomToken, hashToken } from './randomToken';
import { readSignInSubject } from './readSignInSubject';
import { runAuditedAttempt } from './runAuditedAttempt';
import { startSession } from './sessions';

const CHALLENGE_TIMEOUT_MS = 2 * 60_000;

interface BiometricSubject {
  user: UserRecord;
  deviceSnapshot: DocumentSnapshot<DeviceRecord>;
}

/** Runs `attempt` if the device may sign in with biometrics, and audits any refusal. */
async function runBiometricAttempt<Result>(
  context: RequestContext,
  request: ChallengeRequest,
  attempt: (batch: WriteBatch, subject: BiometricSubject) => Promise<Result>,
): Promise<Result> {
  const { userSnapshot, organisationSnapshot, deviceSnapshot } = await readSignInSubject(
    context.firestore,
    request,
  );
  const deviceId = request.device.id;
  const details = { method: 'biometric', deviceId };
  const refusalAudit = { action: 'signIn.refused', user: userSnapshot.data(), details };

  return runAuditedAttempt(context, refusalAudit, async batch => {
    if (!deviceSnapshot) throw new ApiError('deviceRevoked', `device ${deviceId} is not enrolled`);
    const user = requireDocument(userSnapshot, 'user');
    assertUnlocked(user, context.clock.getCurrentTime());
    assertMobileAccess(requireDocument(organisationSnapshot, 'organisation'), user);
    if (!deviceSnapshot.data()?.biometricEnabled) {
      throw new ApiError('invalidProof', `device ${deviceId} has no biometric key`);
    }
    return attempt(batch, { user, deviceSnapshot });
  });
}

/** Replaces the device's previous challenge. */
export function createChallenge(
  context: RequestContext,
  request: ChallengeRequest,
): Promise<ChallengeResponse> {
  return runBiometricAttempt(context, request, async (batch, { deviceSnapshot }) => {
    const challenge = createRandomToken();
    const expiresAt = addDuration(context.clock.getCurrentTime(), CHALLENGE_TIMEOUT_MS);
    batch.update(deviceSnapshot.ref, { challenge: { hash: hashToken(challenge), expiresAt } });
    return { challenge };
  });
}

function assertChallengeSigned(
  device: DeviceRecord | undefined,
  { challenge, signature }: BiometricSignInRequest,
  now: Date,
): void {
  if (
    device?.challenge?.hash !== hashToken(challenge) ||
    hasPassed(device.challenge.expiresAt, now)
  ) {
    throw new ApiError('invalidProof', 'challenge is unknown, used or expired');
  }
  if (!isValidSignature(device.biometricPublicKey, buildSignInPayload(challenge), signature)) {
    throw new ApiError('invalidProof', 'signature does not match the challenge and the device key');
  }
}

export function signInWithBiometrics(
  context: RequestContext,
  request: BiometricSignInRequest,
): Promise<CustomTokenResponse> {
  return runBiometricAttempt(context, request, async (batch, { user, deviceSnapshot }) => {
    await updateOptimistically(deviceSnapshot, device => {
      assertChallengeSigned(device, request, context.clock.getCurrentTime());
      return { challenge: null };
    });
    const sessionRequest = { user, deviceId: deviceSnapshot.id, method: 'biometric' } as const;
    return { customToken: await startSession(context, batch, sessionRequest) };
  });
}

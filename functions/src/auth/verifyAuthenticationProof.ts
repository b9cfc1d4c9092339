import type { AuthenticationProof } from '@paraphe/schema';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { ApiError } from '../http/ApiError';
import { isValidSignature } from './biometricKey';
import { runAuditedAttempt } from './runAuditedAttempt';
import type { SessionCaller } from './sessionRoute';
import { endSession } from './sessions';
import { verifyPersonalCode } from './verifyPersonalCode';

type ProofMethod = 'personalCode' | 'biometric';

function runProofAttempt<Result>(
  context: RequestContext,
  { user, device, session }: SessionCaller,
  method: ProofMethod,
  attempt: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  const details = { method, deviceId: device.id, sessionId: session.id };
  return runAuditedAttempt(context, { action: 'proof.refused', user, details }, attempt);
}

/** Checks a personal code entered during a session. The failure that locks ends that session. */
export function verifySessionCode(
  context: RequestContext,
  caller: SessionCaller,
  personalCode: string,
): Promise<void> {
  return runProofAttempt(context, caller, 'personalCode', batch =>
    verifyPersonalCode(context, batch, {
      counterSnapshot: caller.userSnapshot,
      codeHash: caller.user.codeHash,
      personalCode,
      onLock: () => endSession(context, batch, caller, 'locked'),
    }),
  );
}

/** Checks the personal code, or the device key's signature of `payload`, and returns the method. */
export async function verifyAuthenticationProof(
  context: RequestContext,
  caller: SessionCaller,
  proof: AuthenticationProof,
  payload: string,
): Promise<ProofMethod> {
  if ('personalCode' in proof) {
    await verifySessionCode(context, caller, proof.personalCode);
    return 'personalCode';
  }
  if (isValidSignature(caller.device.biometricPublicKey, payload, proof.signature))
    return 'biometric';
  return runProofAttempt(context, caller, 'biometric', () => {
    throw new ApiError('invalidProof', 'signature does not match the request and the device key');
  });
}

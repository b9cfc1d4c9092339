import type { OrderSnapshot } from './decisions';

/**
 * The ASCII text that the biometric key signs to approve orders. It binds the signature to one
 * session, one request, and each order's revision, amount, beneficiary and acknowledged warnings.
 */
export function buildApprovalPayload(
  sessionId: string,
  requestId: string,
  snapshots: readonly OrderSnapshot[],
): string {
  const orderLines = snapshots.map(snapshot =>
    [
      snapshot.id,
      snapshot.revision,
      snapshot.currentStep,
      snapshot.amount,
      snapshot.currency,
      snapshot.beneficiaryIban,
      [...(snapshot.acknowledgedWarnings ?? [])].sort().join(','),
    ].join(':'),
  );
  return [`approve:${sessionId}:${requestId}`, ...orderLines.sort()].join('\n');
}

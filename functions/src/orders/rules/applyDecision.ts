import { listCriticalKinds, type OrderSnapshot } from '@paraphe/schema';
import { v5 as createNameBasedUuid } from 'uuid';
import type { AlertRequest, OrderChange, OrderRecord, SignatureRecord } from '../orderRecord';
import { assertCanDecide, assertWarningsAcknowledged } from './decisionGuards';
import { listRevisionSigners, listToSignAlerts } from './eligibility';

const SIGNATURE_ID_NAMESPACE = '6f0d1c52-8a3e-4b57-9d14-2c7be5a0f381';

export interface Decision extends Pick<
  SignatureRecord,
  'userId' | 'userName' | 'deviceId' | 'requestId' | 'decision' | 'reason' | 'authenticationMethod'
> {
  snapshot: OrderSnapshot;
}

/** The id is derived so that storage cannot hold two signatures of one person on one revision. */
export function getSignatureId({ snapshot, userId }: Decision): string {
  return createNameBasedUuid(
    `${snapshot.id}:${snapshot.revision}:${userId}`,
    SIGNATURE_ID_NAMESPACE,
  );
}

function addApproval(previous: OrderRecord, userId: string): OrderRecord {
  const steps = previous.steps.map(step =>
    step.order === previous.currentStep
      ? { ...step, signerIds: [...step.signerIds, userId] }
      : step,
  );
  const order = { ...previous, steps, signerIds: [...new Set([...previous.signerIds, userId])] };
  const openStep = steps.find(step => step.signerIds.length < step.required);
  return openStep ? { ...order, currentStep: openStep.order } : { ...order, status: 'approved' };
}

function listDecisionAlerts(previous: OrderRecord, order: OrderRecord): AlertRequest[] {
  const { status } = order;
  if (status !== 'approved' && status !== 'rejected') return listToSignAlerts(previous, order);
  const recipientIds = [order.preparerId, ...listRevisionSigners(previous)];
  return recipientIds.map(userId => ({ userId, kind: status }));
}

/**
 * `storedSignature` is the user's signature on the snapshot's revision, if any. Returns null when
 * the decision is a retry of it.
 */
export function applyDecision(
  previous: OrderRecord,
  decision: Decision,
  storedSignature: SignatureRecord | undefined,
  now: Date,
): OrderChange | null {
  const { snapshot, userId, userName, reason, ...request } = decision;
  const isRetry =
    storedSignature?.requestId === request.requestId &&
    storedSignature.decision === request.decision;
  if (isRetry) return null;

  assertCanDecide(previous, userId, snapshot, now);
  const isApproval = request.decision === 'approve';
  if (isApproval) assertWarningsAcknowledged(previous, snapshot);

  const auditedFields = {
    ...request,
    revision: previous.revision,
    step: previous.currentStep,
    acknowledgedWarnings: isApproval ? listCriticalKinds(previous.warnings) : [],
  };
  const signature: SignatureRecord = {
    ...auditedFields,
    id: getSignatureId(decision),
    orderId: previous.id,
    userId,
    userName,
    reason,
    signedAt: now.toISOString(),
  };
  const signed = {
    ...previous,
    signatureIds: [...previous.signatureIds, signature.id],
    lastDecisionAt: signature.signedAt,
  };
  const order: OrderRecord = isApproval
    ? addApproval(signed, userId)
    : { ...signed, status: 'rejected' };
  return {
    order,
    signature,
    alerts: listDecisionAlerts(previous, order),
    audit: {
      action: isApproval ? 'order.approved' : 'order.rejected',
      userId,
      details: { ...auditedFields, signatureId: signature.id },
    },
  };
}

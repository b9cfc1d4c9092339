import assert from 'node:assert';
import type { AdminOrderDetail, CircuitStep } from '@paraphe/schema';
import type { OrderChange, SignatureRecord } from '../../orderRecord';

/** Everything that is stored about one order. */
export interface OrderLedger {
  order: Pick<AdminOrderDetail, 'status' | 'revision' | 'preparerId'> & { steps: CircuitStep[] };
  signatures: SignatureRecord[];
  alerts: OrderChange['alerts'];
  auditEvents: OrderChange['audit'][];
}

function assertSignatureInvariants({ signatures, auditEvents }: OrderLedger) {
  const signerKeys = new Set(signatures.map(({ revision, userId }) => `${revision}:${userId}`));
  assert.equal(signerKeys.size, signatures.length, 'a user signed one revision twice');

  const decisionEvents = auditEvents.filter(({ details }) => details?.signatureId);
  assert.equal(decisionEvents.length, signatures.length, 'expected one audit event per decision');
  for (const { id, userId, revision } of signatures) {
    const event = decisionEvents.find(({ details }) => details?.signatureId === id);
    assert.equal(event?.userId, userId, 'a decision has no audit event of its signer');
    const submission = auditEvents.find(
      ({ details }) => details?.preparerId && details.revision === revision,
    );
    assert(submission, 'a signed revision has no audit event');
    assert.notEqual(submission.details?.preparerId, userId, 'the preparer signed');
  }
}

function assertStatusInvariants({ order, signatures, alerts }: OrderLedger) {
  const approvals = signatures.filter(
    ({ revision, decision }) => revision === order.revision && decision === 'approve',
  );
  const missingCounts = order.steps.map(
    ({ order: stepNumber, required }) =>
      required - approvals.filter(({ step }) => step === stepNumber).length,
  );
  assert(
    missingCounts.every(count => count >= 0),
    'a step has more approvals than required',
  );

  const isComplete = missingCounts.length > 0 && missingCounts.every(count => count === 0);
  const isApproved = order.status === 'approved' || order.status === 'sent';
  assert.equal(isApproved, isComplete, 'expected approved exactly when every step is complete');
  const rejectionCount = signatures.filter(({ decision }) => decision === 'reject').length;
  assert.equal(rejectionCount, order.status === 'rejected' ? 1 : 0, 'status and rejections differ');
  if (rejectionCount > 0) {
    assert.equal(signatures.at(-1)?.decision, 'reject', 'a decision follows the rejection');
  }

  const earlierApprovals = approvals.filter(approval => approval !== signatures.at(-1));
  const informedIds = [order.preparerId, ...earlierApprovals.map(({ userId }) => userId)].sort();
  for (const [kind, isDue] of [
    ['approved', isApproved],
    ['rejected', rejectionCount > 0],
  ]) {
    const recipientIds = alerts.filter(alert => alert.kind === kind).map(({ userId }) => userId);
    assert.equal(`${recipientIds.sort()}`, `${isDue ? informedIds : []}`, `wrong ${kind} alerts`);
  }
}

function assertTransitionInvariants(previous: OrderLedger, ledger: OrderLedger) {
  assert(
    previous.signatures.every(({ id }, index) => ledger.signatures[index]?.id === id) &&
      previous.alerts.length <= ledger.alerts.length &&
      previous.auditEvents.length <= ledger.auditEvents.length,
    'a record disappeared',
  );
  const { status, revision } = previous.order;
  if (status === 'draft' || status === 'pending') return;
  const isSentNow = status === 'approved' && ledger.order.status === 'sent';
  assert(isSentNow || ledger.order.status === status, `final status ${status} changed`);
  assert.equal(ledger.order.revision, revision, `an order was edited after status ${status}`);
  assert.equal(
    ledger.signatures.length,
    previous.signatures.length,
    `a decision follows status ${status}`,
  );
}

export function assertInvariants(previous: OrderLedger | undefined, ledger: OrderLedger) {
  assertSignatureInvariants(ledger);
  assertStatusInvariants(ledger);
  if (previous) assertTransitionInvariants(previous, ledger);
}

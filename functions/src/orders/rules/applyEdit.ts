import type { OrderInput } from '@paraphe/schema';
import { ApiError } from '../../http/ApiError';
import { computeWarnings, type PaymentHistory } from '../../warnings/computeWarnings';
import type { OrderChange, OrderKey, OrderRecord } from '../orderRecord';
import { listToSignAlerts } from './eligibility';
import { assertStatus } from './orderStatus';
import { routeOrder, type SigningPolicy } from './routeOrder';

/** An order with more signatures is no longer edited, which bounds its detail. */
const MAX_SUPERSEDED_SIGNATURES = 1000;
const LOCKED_FIELDS = ['amount', 'currency', 'beneficiaryName', 'beneficiaryIban'] as const;

/** What a submission reads besides the order itself. */
export interface SubmissionFacts {
  key: OrderKey;
  labels: Pick<OrderRecord, 'preparerName' | 'debitAccountLabel' | 'debitAccountMaskedNumber'>;
  policy: SigningPolicy;
  history: PaymentHistory;
}

/** The input that produced the current revision. */
export function getOrderInput(order: OrderRecord): Required<OrderInput> {
  return {
    preparerId: order.preparerId,
    debitAccountId: order.debitAccountId,
    beneficiaryName: order.beneficiaryName,
    beneficiaryIban: order.beneficiaryIban,
    beneficiaryVerification: order.beneficiaryVerification,
    amount: order.amount,
    currency: order.currency,
    executionDate: order.executionDate,
    reference: order.reference,
    status: order.status === 'draft' ? 'draft' : 'pending',
  };
}

function assertEditable(order: OrderRecord, input: OrderInput, now: Date): void {
  assertStatus(order, ['draft', 'pending'], now);
  const signatureCount = order.signatureIds.length;
  const lockedField = LOCKED_FIELDS.find(field => input[field] !== order[field]);
  if (signatureCount > 0 && lockedField) {
    throw new ApiError(
      'orderLocked',
      `${lockedField} cannot change to ${input[lockedField]}: order ${order.id} has a signature`,
    );
  }
  if (signatureCount > MAX_SUPERSEDED_SIGNATURES) {
    throw new ApiError(
      'orderLocked',
      `order ${order.id} has more than ${MAX_SUPERSEDED_SIGNATURES} signatures`,
    );
  }
}

/** Starts the next revision: repeats submission and supersedes every earlier signature. */
export function applyEdit(
  previous: OrderRecord | undefined,
  input: OrderInput,
  { key, labels, policy, history }: SubmissionFacts,
  now: Date,
): OrderChange {
  if (previous) assertEditable(previous, input, now);
  const order: OrderRecord = {
    id: key.orderId,
    orgId: key.orgId,
    createdAt: now.toISOString(),
    signerIds: [],
    lastDecisionAt: null,
    signatureIds: [],
    commentIds: [],
    attachmentIds: [],
    ...previous,
    ...input,
    ...labels,
    ...routeOrder(input, policy, now),
    beneficiaryVerification: input.beneficiaryVerification ?? null,
    revision: (previous?.revision ?? 0) + 1,
    warnings: computeWarnings(input, history),
    expiringAlertRecipientIds: [],
  };
  return {
    order,
    alerts: listToSignAlerts(previous, order),
    audit: {
      action: previous ? 'order.updated' : 'order.created',
      // The order keeps only its latest values, so the event records what this revision says.
      details: { ...input, revision: order.revision, circuitId: order.circuitId },
    },
  };
}

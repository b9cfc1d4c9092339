import type { Circuit, OrderInput, OrderSnapshot } from '@paraphe/schema';
import { ApiError } from '../../http/ApiError';
import type { OrderChange, OrderRecord } from '../orderRecord';
import { applyDecision, type Decision } from '../rules/applyDecision';
import { applyEdit, type SubmissionFacts } from '../rules/applyEdit';

export const NOW = new Date('2030-03-12T09:00:00Z');
export const FRENCH_IBAN = 'FR1420041010050500013M02606';
export const GERMAN_IBAN = 'DE89370400440532013000';
export const LITHUANIAN_IBAN = 'LT121000011101001000';

function createSequentialId(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const PREPARER = createSequentialId(0);
export const A = createSequentialId(1);
export const B = createSequentialId(2);
export const C = createSequentialId(3);
export const D = createSequentialId(4);

/** `[required, ...approverIds]` */
export type StepSpec = [number, ...string[]];

export function buildSteps(stepSpecs: StepSpec[]) {
  return stepSpecs.map(([required, ...approverIds], index) => ({
    order: index + 1,
    required,
    approverIds,
  }));
}

export function buildCircuit(stepSpecs: StepSpec[], overrides: Partial<Circuit> = {}): Circuit {
  return {
    id: 'circuit',
    orgId: 'organisation',
    name: 'All payments',
    amountMin: '0.00',
    amountMax: null,
    currency: null,
    steps: buildSteps(stepSpecs),
    ...overrides,
  };
}

export function buildOrderInput(overrides: Partial<OrderInput> = {}): OrderInput {
  return {
    preparerId: PREPARER,
    debitAccountId: createSequentialId(100),
    beneficiaryName: 'Silices de Loire',
    beneficiaryIban: FRENCH_IBAN,
    amount: '1250.00',
    currency: 'EUR',
    executionDate: '2030-03-20',
    reference: 'Invoice F-20931',
    status: 'pending',
    ...overrides,
  };
}

export function buildFacts(stepSpecs: StepSpec[], inactiveIds: string[] = []): SubmissionFacts {
  return {
    key: { orgId: 'organisation', orderId: 'order' },
    labels: {
      preparerName: 'Léa Perrin',
      debitAccountLabel: 'Operating',
      debitAccountMaskedNumber: 'FR76 •••• 4021',
    },
    policy: {
      timeZone: 'Europe/Paris',
      circuits: [buildCircuit(stepSpecs)],
      approvers: [PREPARER, A, B, C, D].map(id => ({
        id,
        name: id,
        role: 'approver',
        isActive: !inactiveIds.includes(id),
      })),
    },
    history: { wasIbanPaid: false, wasNamePaidToIban: false, largestAmounts: [] },
  };
}

export function buildOrder(stepSpecs: StepSpec[], overrides: Partial<OrderInput> = {}) {
  return applyEdit(undefined, buildOrderInput(overrides), buildFacts(stepSpecs), NOW).order;
}

export function buildSnapshot(
  order: OrderSnapshot,
  overrides: Partial<OrderSnapshot> = {},
): OrderSnapshot {
  const { id, revision, currentStep, amount, currency, beneficiaryIban, acknowledgedWarnings } =
    order;
  return {
    id,
    revision,
    currentStep,
    amount,
    currency,
    beneficiaryIban,
    acknowledgedWarnings,
    ...overrides,
  };
}

export function buildDecision(
  order: OrderSnapshot,
  userId: string,
  overrides: Partial<Decision> = {},
): Decision {
  return {
    userId,
    userName: userId,
    deviceId: 'device',
    requestId: 'request',
    decision: 'approve',
    reason: null,
    authenticationMethod: 'personalCode',
    snapshot: buildSnapshot(order),
    ...overrides,
  };
}

function requireChange(change: OrderChange | null) {
  if (!change) throw new Error('expected the rule to change the order');
  return change;
}

export function applyTestDecision(
  order: OrderRecord,
  userId: string,
  overrides: Partial<Decision> = {},
) {
  return requireChange(
    applyDecision(order, buildDecision(order, userId, overrides), undefined, NOW),
  );
}

export function applyApprovals(order: OrderRecord, userIds: string[]) {
  return userIds.reduce((signed, userId) => applyTestDecision(signed, userId).order, order);
}

/** Returns the code of the ApiError that `operation` throws, or null. */
export function getErrorCode(operation: () => unknown) {
  try {
    operation();
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

import { isDeepStrictEqual } from 'node:util';
import type { CircuitStep, OrderInput } from '@paraphe/schema';
import { selectCircuit } from '../../circuits/amountBands';
import type { OrderChange, OrderRecord } from '../orderRecord';
import { applyEdit, getOrderInput, type SubmissionFacts } from './applyEdit';
import { getStatusAt } from './orderStatus';
import type { SigningPolicy } from './routeOrder';

/** An omitted result is kept, unless the bank gave it for another name or IBAN. */
function inheritVerification(previous: OrderRecord | undefined, input: OrderInput): OrderInput {
  if (input.beneficiaryVerification !== undefined) return input;
  const isSameBeneficiary =
    previous?.beneficiaryName === input.beneficiaryName &&
    previous.beneficiaryIban === input.beneficiaryIban;
  return {
    ...input,
    beneficiaryVerification: isSameBeneficiary ? previous.beneficiaryVerification : null,
  };
}

function selectsOtherSteps(order: OrderRecord, { circuits }: SigningPolicy, now: Date): boolean {
  const circuit = selectCircuit(circuits, order);
  if (!circuit || getStatusAt(order, now) !== 'pending') return false;
  const getTerms = (step: CircuitStep): unknown => [step.required, new Set(step.approverIds)];
  return !isDeepStrictEqual(circuit.steps.map(getTerms), order.steps.map(getTerms));
}

/** The rule behind PUT. Returns null when `request` repeats the stored order and its steps. */
export function applyOrderInput(
  previous: OrderRecord | undefined,
  request: OrderInput,
  facts: SubmissionFacts,
  now: Date,
): OrderChange | null {
  const input = inheritVerification(previous, request);
  const isRepeated =
    previous &&
    isDeepStrictEqual(getOrderInput(previous), input) &&
    !selectsOtherSteps(previous, facts.policy, now);
  return isRepeated ? null : applyEdit(previous, input, facts, now);
}

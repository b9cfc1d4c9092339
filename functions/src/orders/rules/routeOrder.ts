import { listApproverIds, type Circuit, type OrderInput, type User } from '@paraphe/schema';
import { selectCircuit } from '../../circuits/amountBands';
import { ApiError } from '../../http/ApiError';
import type { OrderRouting } from '../orderRecord';
import { getEndOfDay } from './calendar';
import { isSatisfiable } from './eligibility';

export type Approver = Pick<User, 'id' | 'name' | 'role' | 'isActive'>;

/** The organisation's data that submission depends on. */
export interface SigningPolicy {
  timeZone: string;
  circuits: readonly Circuit[];
  /** At least the users that the selected circuit lists. */
  approvers: readonly Approver[];
}

export function isAvailableApprover(user: Approver): boolean {
  return user.isActive && user.role === 'approver';
}

/** Selects the circuit and the expiry of a pending order, or throws why it cannot be submitted. */
export function routeOrder(input: OrderInput, policy: SigningPolicy, now: Date): OrderRouting {
  if (input.status === 'draft') {
    return {
      circuitId: null,
      currentStep: 1,
      expiresAt: null,
      steps: [],
      approverNames: {},
      unavailableApproverIds: [],
    };
  }
  const circuit = selectCircuit(policy.circuits, input);
  if (!circuit) {
    throw new ApiError(
      'noMatchingCircuit',
      `no circuit's band contains amount ${input.amount} ${input.currency}`,
    );
  }
  const expiryTime = getEndOfDay(input.executionDate, policy.timeZone);
  if (expiryTime <= now) {
    throw new ApiError(
      'executionDatePassed',
      `executionDate ${input.executionDate} has passed in time zone ${policy.timeZone}`,
    );
  }
  const listedIds = new Set(listApproverIds(circuit));
  const approvers = policy.approvers.filter(user => listedIds.has(user.id));
  const routing: OrderRouting = {
    circuitId: circuit.id,
    currentStep: 1,
    expiresAt: expiryTime.toISOString(),
    steps: circuit.steps.map(step => ({ ...step, signerIds: [] })),
    approverNames: Object.fromEntries(approvers.map(user => [user.id, user.name])),
    unavailableApproverIds: approvers
      .filter(user => !isAvailableApprover(user))
      .map(({ id }) => id),
  };
  if (!isSatisfiable({ ...routing, preparerId: input.preparerId })) {
    throw new ApiError(
      'unsatisfiableCircuit',
      `distinct active approvers other than preparer ${input.preparerId} cannot complete circuit ${circuit.id}`,
    );
  }
  return routing;
}

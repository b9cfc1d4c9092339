import type { AdminOrder, OrderStep, OrderSummary } from '@paraphe/schema';
import type { OrderRecord, StepRecord } from './orderRecord';
import { getOrderInput } from './rules/applyEdit';
import { getCannotSignReason, listAwaitedSigners, listRevisionSigners } from './rules/eligibility';
import { getStatusAt } from './rules/orderStatus';

export function presentOrder(order: OrderRecord, now: Date): AdminOrder {
  return {
    id: order.id,
    ...getOrderInput(order),
    orgId: order.orgId,
    circuitId: order.circuitId,
    preparerName: order.preparerName,
    debitAccountLabel: order.debitAccountLabel,
    debitAccountMaskedNumber: order.debitAccountMaskedNumber,
    status: getStatusAt(order, now),
    revision: order.revision,
    currentStep: order.currentStep,
    createdAt: order.createdAt,
    expiresAt: order.expiresAt,
    warnings: order.warnings,
    signatureProgress: {
      signedCount: listRevisionSigners(order).length,
      requiredCount: order.steps.reduce((total, step) => total + step.required, 0),
    },
  };
}

export function presentEligibility(
  order: OrderRecord,
  userId: string,
  now: Date,
): Pick<OrderSummary, 'canSign' | 'cannotSignReason'> {
  const cannotSignReason = getCannotSignReason(order, userId, now);
  return { canSign: cannotSignReason === null, cannotSignReason };
}

export function presentSteps(order: OrderRecord, now: Date): OrderStep[] {
  const isPending = getStatusAt(order, now) === 'pending';
  const getStepStatus = (step: StepRecord): OrderStep['status'] => {
    if (step.signerIds.length === step.required) return 'completed';
    if (step.order !== order.currentStep) return 'waiting';
    if (order.status === 'rejected') return 'rejected';
    return isPending ? 'current' : 'waiting';
  };
  return order.steps.map(step => ({
    order: step.order,
    approverIds: step.approverIds,
    required: step.required,
    signedCount: step.signerIds.length,
    status: getStepStatus(step),
    awaitedApprovers: (isPending ? listAwaitedSigners(order, step) : []).map(id => ({
      id,
      name: order.approverNames[id] ?? id,
    })),
  }));
}

import type { OrderSnapshot, OrderSummary, WarningKind } from '@paraphe/schema';

export function createOrderSnapshot(
  { id, revision, currentStep, amount, currency, beneficiaryIban }: OrderSummary,
  acknowledgedWarnings: WarningKind[] = [],
): OrderSnapshot {
  return { id, revision, currentStep, amount, currency, beneficiaryIban, acknowledgedWarnings };
}

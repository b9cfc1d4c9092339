import { compareAmounts, type Circuit, type Money } from '@paraphe/schema';

/** A band includes both ends, and a null `amountMax` is unbounded. */
function containsAmount({ amountMin, amountMax }: Circuit, amount: string): boolean {
  return (
    compareAmounts(amountMin, amount) <= 0 &&
    (amountMax === null || compareAmounts(amount, amountMax) <= 0)
  );
}

/** A band in the order's currency takes precedence over a band with no currency. */
export function selectCircuit(
  circuits: readonly Circuit[],
  { amount, currency }: Money,
): Circuit | undefined {
  const candidates = circuits.filter(circuit => containsAmount(circuit, amount));
  return (
    candidates.find(circuit => circuit.currency === currency) ??
    candidates.find(circuit => circuit.currency === null)
  );
}

/** Only bands of equal precedence can overlap: the same currency, or both without one. */
export function findOverlappingCircuit(
  circuits: readonly Circuit[],
  circuit: Circuit,
): Circuit | undefined {
  return circuits.find(
    other =>
      other.id !== circuit.id &&
      other.currency === circuit.currency &&
      (containsAmount(other, circuit.amountMin) || containsAmount(circuit, other.amountMin)),
  );
}

import { z } from 'zod';
import { amountSchema, compareAmounts } from './amounts';
import { currencySchema, idSchema } from './primitives';
import { createLineSchema } from './text';

/** Every order carries its circuit's approvers and must fit in one document. */
const MAX_CIRCUIT_APPROVERS = 500;

export const circuitStepSchema = z.object({
  order: z.int().min(1),
  approverIds: z.array(idSchema).min(1).max(250),
  required: z.int().min(1),
});
export type CircuitStep = z.infer<typeof circuitStepSchema>;

/** The distinct users that the steps of a circuit or an order list. */
export function listApproverIds({ steps }: { steps: readonly CircuitStep[] }): string[] {
  return [...new Set(steps.flatMap(step => step.approverIds))];
}

const circuitFields = {
  name: createLineSchema(140),
  amountMin: amountSchema,
  amountMax: amountSchema.nullable(),
  steps: z.array(circuitStepSchema).min(1).max(10),
};

export const circuitInputSchema = z
  .object({ ...circuitFields, currency: currencySchema.nullish() })
  .check(({ value: { amountMin, amountMax, steps }, issues }) => {
    // compareAmounts throws on a string that amountSchema has refused.
    if (issues.length > 0) return;
    const addIssue = (path: PropertyKey[], input: unknown, message: string): void => {
      issues.push({ code: 'custom', path, input, message });
    };
    if (compareAmounts(amountMin, '0') < 0) {
      addIssue(['amountMin'], amountMin, 'must not be negative');
    }
    if (amountMax !== null && compareAmounts(amountMax, amountMin) < 0) {
      addIssue(['amountMax'], amountMax, `is less than amountMin ${amountMin}`);
    }
    const approverCount = listApproverIds({ steps }).length;
    if (approverCount > MAX_CIRCUIT_APPROVERS) {
      addIssue(
        ['steps'],
        steps,
        `list ${approverCount} approvers, more than ${MAX_CIRCUIT_APPROVERS}`,
      );
    }
    steps.forEach(({ order, approverIds, required }, stepIndex) => {
      if (order > steps.length || steps.findIndex(step => step.order === order) < stepIndex) {
        addIssue(
          ['steps', stepIndex, 'order'],
          order,
          `must be unique and at most ${steps.length}`,
        );
      }
      const distinctCount = new Set(approverIds).size;
      if (required > distinctCount) {
        addIssue(
          ['steps', stepIndex, 'required'],
          required,
          `exceeds the ${distinctCount} distinct approverIds`,
        );
      }
    });
  });
export type CircuitInput = z.infer<typeof circuitInputSchema>;

export const circuitSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  ...circuitFields,
  currency: currencySchema.nullable(),
});
export type Circuit = z.infer<typeof circuitSchema>;

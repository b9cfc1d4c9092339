import { z } from 'zod';
import { amountSchema } from './amounts';
import { currencySchema, idSchema } from './primitives';
import { createLineSchema } from './text';

export const circuitStepSchema = z.object({
  order: z.int().min(1),
  approverIds: z.array(idSchema).min(1).max(250),
  required: z.int().min(1),
});
export type CircuitStep = z.infer<typeof circuitStepSchema>;

const circuitFields = {
  name: createLineSchema(140),
  amountMin: amountSchema,
  amountMax: amountSchema.nullable(),
  steps: z.array(circuitStepSchema).min(1).max(10),
};

export const circuitInputSchema = z.object({
  ...circuitFields,
  currency: currencySchema.nullish(),
});
export type CircuitInput = z.infer<typeof circuitInputSchema>;

export const circuitSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  ...circuitFields,
  currency: currencySchema.nullable(),
});
export type Circuit = z.infer<typeof circuitSchema>;

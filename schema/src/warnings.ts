import { z } from 'zod';
import { amountSchema } from './amounts';
import { calendarDateSchema } from './primitives';
import { createLineSchema } from './text';

/** The bank's Verification of Payee result. */
export const beneficiaryVerificationSchema = z.object({
  result: z.enum(['match', 'closeMatch', 'noMatch', 'unavailable']),
  suggestedName: createLineSchema(140).optional(),
});

export const warningKindSchema = z.enum([
  'ibanChanged',
  'possibleDuplicate',
  'beneficiaryMismatch',
  'newBeneficiary',
  'unusualAmount',
]);
export type WarningKind = z.infer<typeof warningKindSchema>;

export const warningSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('ibanChanged'),
    level: z.literal('critical'),
    previousMaskedIban: z.string(),
    previousPaymentDate: calendarDateSchema,
    previousCountry: z.string().describe('ISO 3166 alpha-2 code.'),
    currentCountry: z.string().describe('ISO 3166 alpha-2 code.'),
  }),
  z.object({
    kind: z.literal('possibleDuplicate'),
    level: z.literal('critical'),
    otherExecutionDate: calendarDateSchema,
  }),
  z.object({
    kind: z.literal('beneficiaryMismatch'),
    level: z.literal('critical'),
    result: z.enum(['closeMatch', 'noMatch']),
    suggestedName: z.string().nullable(),
  }),
  z.object({ kind: z.literal('newBeneficiary'), level: z.literal('info') }),
  z.object({
    kind: z.literal('unusualAmount'),
    level: z.literal('info'),
    largestPreviousAmount: amountSchema,
  }),
]);
export type Warning = z.infer<typeof warningSchema>;

/** The kinds that an approval must list in `acknowledgedWarnings`. */
export function listCriticalKinds(warnings: readonly Warning[]): WarningKind[] {
  return warnings.filter(warning => warning.level === 'critical').map(warning => warning.kind);
}

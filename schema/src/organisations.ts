import { z } from 'zod';
import { codeSchema, identifierSchema, roleSchema } from './auth';
import { idSchema, localeSchema } from './primitives';
import { createLineSchema } from './text';

export const organisationInputSchema = z.object({
  name: createLineSchema(140),
  contractRef: createLineSchema(70),
  mobileOption: z.boolean(),
  protocolContractActive: z.boolean(),
  timeZone: createLineSchema(70).optional().describe('IANA name. Default: Europe/Paris.'),
});
export type OrganisationInput = z.infer<typeof organisationInputSchema>;

export const organisationSchema = organisationInputSchema.extend({
  id: idSchema,
  timeZone: z.string(),
});
export type Organisation = z.infer<typeof organisationSchema>;

export const userInputSchema = z.object({
  identifier: identifierSchema,
  name: createLineSchema(140),
  email: z.string().trim().max(254).pipe(z.email()),
  role: roleSchema,
  locale: localeSchema,
  personalCode: codeSchema.optional(),
  isActive: z.boolean().optional(),
});
export type UserInput = z.infer<typeof userInputSchema>;

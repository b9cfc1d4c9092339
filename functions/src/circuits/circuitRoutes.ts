import { circuitInputSchema, circuitSchema } from '@paraphe/schema';
import { defineAdminRoute } from '../http/defineRoute';
import { saveCircuit } from './saveCircuit';

export const adminCircuitRoutes = [
  defineAdminRoute({
    method: 'put',
    path: '/organisations/:orgId/circuits/:id',
    summary: 'Create or update an approval circuit',
    body: circuitInputSchema,
    response: circuitSchema,
    errorCodes: ['circuitOverlap', 'conflict'],
    handle: ({ context, params, body }) => saveCircuit(context, params, body),
  }),
];

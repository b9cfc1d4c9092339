import { auditEventSchema, auditQuerySchema, createPageSchema } from '@paraphe/schema';
import { defineAdminRoute } from '../http/defineRoute';
import { listAuditEvents } from './listAuditEvents';

export const adminAuditRoutes = [
  defineAdminRoute({
    method: 'get',
    path: '/organisations/:orgId/audit-events',
    summary: "List audit events, newest first; dates are in the organisation's time zone",
    query: auditQuerySchema,
    response: createPageSchema(auditEventSchema),
    handle: ({ context, params, query }) => listAuditEvents(context, params.orgId, query),
  }),
];

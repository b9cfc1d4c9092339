import {
  alertSchema,
  createPageSchema,
  markAlertsReadRequestSchema,
  pageQuerySchema,
} from '@paraphe/schema';
import { defineApproverRoute } from '../auth/sessionRoute';
import { defineAdminRoute } from '../http/defineRoute';
import { readMember } from '../organisations/readMember';
import { listAlerts } from './listAlerts';
import { markAlertsRead } from './markAlertsRead';

const alertPageSchema = createPageSchema(alertSchema);

export const alertRoutes = [
  defineApproverRoute({
    method: 'get',
    path: '/alerts',
    summary: "List the user's alerts, newest first",
    query: pageQuerySchema,
    response: alertPageSchema,
    handle: ({ context, caller, query }) => listAlerts(context, caller.user, query),
  }),
  defineApproverRoute({
    method: 'post',
    path: '/alerts/read',
    summary: 'Mark some or all alerts as read, then list the alerts',
    query: pageQuerySchema.pick({ limit: true }),
    body: markAlertsReadRequestSchema,
    response: alertPageSchema,
    async handle({ context, caller, query, body }) {
      await markAlertsRead(context, caller.user, body);
      return listAlerts(context, caller.user, query);
    },
  }),
];

export const adminAlertRoutes = [
  defineAdminRoute({
    method: 'get',
    path: '/organisations/:orgId/users/:id/alerts',
    summary: "List a user's alerts, newest first, in that user's language",
    query: pageQuerySchema,
    response: alertPageSchema,
    async handle({ context, params, query }) {
      const user = await readMember(context.firestore, params.orgId, params.id);
      return listAlerts(context, user, query);
    },
  }),
];

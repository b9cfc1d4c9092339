import {
  accountInputSchema,
  accountOverviewSchema,
  accountSchema,
  bankInputSchema,
  bankSchema,
  createPageSchema,
  transactionBatchSchema,
  transactionQuerySchema,
  transactionSchema,
} from '@paraphe/schema';
import { z } from 'zod';
import { defineSessionRoute } from '../auth/sessionRoute';
import { defineAdminRoute } from '../http/defineRoute';
import { buildAccountOverview } from './buildAccountOverview';
import { listTransactions } from './listTransactions';
import { readAccounts } from './readAccounts';
import { saveAccount } from './saveAccount';
import { saveBank } from './saveBank';
import { saveTransactions } from './saveTransactions';

export const accountRoutes = [
  defineSessionRoute({
    method: 'get',
    path: '/accounts',
    summary: 'List the accounts by bank, with one total per currency',
    response: accountOverviewSchema,
    handle: async ({ context, caller }) =>
      buildAccountOverview(await readAccounts(context.firestore, caller.organisation.id)),
  }),
  defineSessionRoute({
    method: 'get',
    path: '/accounts/:id/transactions',
    summary: "List an account's transactions, newest first",
    query: transactionQuerySchema,
    response: createPageSchema(transactionSchema),
    handle: ({ context, caller, params, query }) =>
      listTransactions(context, { orgId: caller.organisation.id, accountId: params.id }, query),
  }),
];

export const adminAccountRoutes = [
  defineAdminRoute({
    method: 'put',
    path: '/banks/:id',
    summary: 'Create or update a bank',
    body: bankInputSchema,
    response: bankSchema,
    handle: ({ context, params, body }) => saveBank(context, params.id, body),
  }),
  defineAdminRoute({
    method: 'put',
    path: '/organisations/:orgId/accounts/:id',
    summary: 'Create or update an account and its booked balance',
    body: accountInputSchema,
    response: accountSchema,
    errorCodes: ['conflict'],
    handle: ({ context, params, body }) => saveAccount(context, params, body),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/organisations/:orgId/accounts/:id/transactions',
    summary: 'Create or update up to 1,000 transactions, listed oldest first',
    body: transactionBatchSchema,
    response: z.object({
      items: z.array(transactionSchema),
      createdCount: z.int(),
      updatedCount: z.int(),
    }),
    handle: ({ context, params, body }) =>
      saveTransactions(context, { orgId: params.orgId, accountId: params.id }, body.items),
  }),
];

import {
  paymentImportQuerySchema,
  paymentImportSchema,
  statementImportSchema,
} from '@paraphe/schema';
import { defineAdminRoute } from '../http/defineRoute';
import { importStatements } from './camt053/importStatements';
import { importPayments } from './pain001/importPayments';

export const importRoutes = [
  defineAdminRoute({
    method: 'post',
    path: '/organisations/:orgId/imports/camt053',
    summary: 'Import balances and transactions from a camt.053 statement file',
    fileContentType: 'application/xml',
    response: statementImportSchema,
    errorCodes: ['payloadTooLarge', 'invalidFile'],
    handle: ({ context, params, file }) => importStatements(context, params.orgId, file.bytes),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/organisations/:orgId/imports/pain001',
    summary: 'Create one order per transfer of a pain.001 payment file',
    query: paymentImportQuerySchema,
    fileContentType: 'application/xml',
    response: paymentImportSchema,
    errorCodes: ['conflict', 'payloadTooLarge', 'invalidFile'],
    handle: ({ context, params, query, file }) =>
      importPayments(context, params.orgId, query, file.bytes),
  }),
];

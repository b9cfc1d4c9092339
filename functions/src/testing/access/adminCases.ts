import { randomUUID } from 'node:crypto';
import { buildBlock, buildPaymentFile, buildTransfer } from '../../imports/testing/paymentXml';
import { buildEntry, buildStatement, buildStatementFile } from '../../imports/testing/statementXml';
import { BANK_INPUT, buildTransactionInput, ORGANISATION_INPUT } from '../factories';
import type { AccessFixture } from './createAccessFixture';
import { buildDecisionBody } from './phoneCases';
import type { RouteCases } from './routeCase';

const ORG = '/organisations/:orgId';

const buildUserRequest = (_own: AccessFixture, { owner }: AccessFixture) => ({
  params: { id: owner.user.id },
});
const buildOrderRequest = (_own: AccessFixture, { order }: AccessFixture) => ({
  params: { id: order.id },
});

/** `:orgId` is always the caller's own organisation. */
export const adminCases: RouteCases = {
  'PUT /banks/:id': { buildRequest: () => ({ params: { id: randomUUID() }, body: BANK_INPUT }) },
  [`PUT ${ORG}`]: { buildRequest: () => ({ body: { ...ORGANISATION_INPUT, name: 'Renamed' } }) },
  [`PUT ${ORG}/users/:id`]: {
    buildRequest: (_own, { preparer }) => ({
      params: { id: preparer.id },
      body: { ...preparer, name: 'Renamed' },
    }),
  },
  [`GET ${ORG}/users/:id/alerts`]: { buildRequest: buildUserRequest },
  [`GET ${ORG}/users/:id/devices`]: { buildRequest: buildUserRequest },
  [`POST ${ORG}/users/:id/devices/:deviceId/revoke`]: {
    buildRequest: (_own, { owner, spareDevice }) => ({
      params: { id: owner.user.id, deviceId: spareDevice.id },
    }),
  },
  [`PUT ${ORG}/accounts/:id`]: {
    buildRequest: ({ account }) => ({
      params: { id: account.id },
      body: { ...account, label: 'Renamed' },
    }),
  },
  [`POST ${ORG}/accounts/:id/transactions`]: {
    buildRequest: (_own, { account }) => ({
      params: { id: account.id },
      body: { items: [buildTransactionInput()] },
    }),
  },
  [`PUT ${ORG}/circuits/:id`]: {
    buildRequest: (own, { circuit }) => ({
      params: { id: own.circuit.id },
      body: { ...circuit, name: 'Renamed' },
    }),
  },
  [`PUT ${ORG}/orders/:id`]: {
    buildRequest: (own, { order }) => ({
      params: { id: own.order.id },
      body: { ...order, amount: '990.00' },
    }),
  },
  [`GET ${ORG}/orders`]: {},
  [`GET ${ORG}/orders/:id`]: { buildRequest: buildOrderRequest },
  [`POST ${ORG}/orders/:id/comments`]: {
    buildRequest: (own, { order }) => ({
      params: { id: order.id },
      body: { id: randomUUID(), authorId: own.preparer.id, body: 'Invoice attached' },
    }),
  },
  [`PUT ${ORG}/orders/:id/attachments/:attachmentId`]: {
    buildRequest: (_own, { order }) => ({
      params: { id: order.id, attachmentId: randomUUID() },
      query: { fileName: 'invoice.xml' },
      body: Buffer.from('<invoice/>'),
    }),
  },
  [`POST ${ORG}/orders/:id/mark-sent`]: {
    prepareState: own =>
      own.owner.api.post(`/orders/${own.order.id}/approve`, buildDecisionBody(own)),
    buildRequest: buildOrderRequest,
  },
  [`GET ${ORG}/audit-events`]: {
    buildRequest: (_own, { owner }) => ({ query: { userId: owner.user.id, limit: '100' } }),
    expectedForeignResponse: { status: 200, body: { items: [] } },
  },
  [`POST ${ORG}/imports/camt053`]: {
    buildRequest: () => ({
      body: Buffer.from(buildStatementFile(buildStatement([buildEntry('10.00')]))),
    }),
  },
  [`POST ${ORG}/imports/pain001`]: {
    buildRequest: (_own, { preparer }) => ({
      query: { preparerId: preparer.id },
      body: Buffer.from(buildPaymentFile([buildBlock([buildTransfer('10.00')])])),
    }),
  },
};

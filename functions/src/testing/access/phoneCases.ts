import { randomUUID } from 'node:crypto';
import { getLatestOneTimeCode, signChallenge } from '../createTestSession';
import { PERSONAL_CODE } from '../factories';
import type { AccessFixture } from './createAccessFixture';
import type { RouteCases } from './routeCase';

export function buildDecisionBody({ order }: AccessFixture) {
  const authenticationProof = { personalCode: PERSONAL_CODE };
  return {
    requestId: randomUUID(),
    order,
    orders: [order],
    reason: 'Duplicate',
    authenticationProof,
  };
}

const buildCredentials = ({ owner }: AccessFixture) => ({
  body: { ...owner.user, device: owner.device },
});

const buildDecisionRequest = (_own: AccessFixture, target: AccessFixture) => ({
  params: { id: target.order.id },
  body: buildDecisionBody(target),
});

export const signInCases: RouteCases = {
  'POST /': { buildRequest: buildCredentials },
  'POST /challenge': { buildRequest: buildCredentials },
  'POST /biometric': {
    buildRequest: async ({ server, owner }) => ({ body: await signChallenge(server, owner) }),
  },
};

export const enrolmentCases: RouteCases = {
  'POST /send-code': {},
  'POST /confirm': {
    prepareState: ({ server, owner }) =>
      server.createClient('enrolDevice', owner.idToken).post('/send-code'),
    buildRequest: ({ server, owner }) => ({
      body: { label: 'Phone', oneTimeCode: getLatestOneTimeCode(server, owner.user) },
    }),
  },
};

export const apiCases: RouteCases = {
  'GET /me': {},
  'PATCH /me': { buildRequest: () => ({ body: { locale: 'fr' } }) },
  'POST /session/extend': {},
  'POST /session/end': {},
  'GET /accounts': {},
  'GET /accounts/:id/transactions': {
    buildRequest: (_own, { account }) => ({ params: { id: account.id } }),
  },
  'GET /devices': {},
  'PATCH /devices/:id': {
    buildRequest: (_own, { owner }) => ({
      params: { id: owner.device.id },
      body: { label: 'Renamed' },
    }),
  },
  'POST /devices/:id/revoke': {
    buildRequest: (_own, { spareDevice }) => ({ params: { id: spareDevice.id } }),
  },
  'PUT /devices/:id/biometric-key': {
    buildRequest: (_own, { owner }) => ({
      params: { id: owner.device.id },
      body: { publicKey: owner.publicKey, personalCode: PERSONAL_CODE },
    }),
  },
  'GET /orders': { isApproverOnly: true },
  'GET /orders/:id': {
    isApproverOnly: true,
    buildRequest: (_own, { order }) => ({ params: { id: order.id } }),
  },
  'POST /orders/approve': {
    isApproverOnly: true,
    buildRequest: (_own, target) => ({ body: buildDecisionBody(target) }),
    expectedForeignResponse: {
      status: 200,
      body: { approvedIds: [], failures: [{ code: 'notFound' }] },
    },
  },
  'POST /orders/:id/approve': { isApproverOnly: true, buildRequest: buildDecisionRequest },
  'POST /orders/:id/reject': { isApproverOnly: true, buildRequest: buildDecisionRequest },
  'POST /orders/:id/comments': {
    isApproverOnly: true,
    buildRequest: (_own, { order }) => ({
      params: { id: order.id },
      body: { id: randomUUID(), body: 'Checked' },
    }),
  },
  'GET /orders/:id/attachments/:attachmentId': {
    isApproverOnly: true,
    buildRequest: (_own, { order, attachment }) => ({
      params: { id: order.id, attachmentId: attachment.id },
    }),
  },
  'GET /alerts': { isApproverOnly: true },
  'POST /alerts/read': {
    isApproverOnly: true,
    buildRequest: (_own, { alert }) => ({ body: { ids: [alert.id] } }),
  },
};

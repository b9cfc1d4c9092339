import { randomUUID } from 'node:crypto';
import { routeTables } from './routeTables';
import { adminCases } from './testing/access/adminCases';
import { addPendingOrder, createAccessFixture } from './testing/access/createAccessFixture';
import { apiCases, enrolmentCases, signInCases } from './testing/access/phoneCases';
import { enrolTestDevice, renewTestSession, startTestEnrolment } from './testing/createTestSession';
import { createTestUser, PERSONAL_CODE, updateTestUser } from './testing/factories';
import { dumpDatabase } from './testing/inspectServer';
import { getOutcome } from './testing/responses';
import { setUpTestServer } from './testing/setUpTestServer';

const CASES = {
  signIn: signInCases,
  enrolDevice: enrolmentCases,
  api: apiCases,
  admin: adminCases,
};
const ROLES = ['approver', 'viewer', 'preparer', 'admin'];
const WITHOUT_ID_TOKEN = ['anonymous', 'malformedToken', 'customToken'];

/** The callers that each function refuses on every route, by outcome. */
const REFUSED_CALLERS = {
  enrolDevice: {
    '401 unauthenticated': [...WITHOUT_ID_TOKEN, 'backOffice', 'approver', 'viewer'],
    '403 role': ['preparer', 'admin'],
  },
  api: {
    '401 unauthenticated': [...WITHOUT_ID_TOKEN, 'backOffice', 'enrolment'],
    '401 deviceRevoked': ['revokedDevice'],
    '401 sessionExpired': ['endedSession'],
    '403 role': ['preparer', 'admin'],
  },
  admin: { '401 unauthenticated': WITHOUT_ID_TOKEN, '403 role': ['enrolment', ...ROLES] },
};

const server = setUpTestServer();
const formatRoute = route => `${route.method.toUpperCase()} ${route.path}`;

let ownFixture;
let foreignFixture;
let tokens;
beforeAll(async () => {
  ownFixture = await addPendingOrder(await createAccessFixture(server));
  foreignFixture = await addPendingOrder(await createAccessFixture(server));
  const { orgId, owner } = ownFixture;
  const endedSession = await renewTestSession(server, owner);
  await endedSession.api.post('/session/end');
  const revokedSession = await enrolTestDevice(server, owner.user);
  await owner.api.post(`/devices/${revokedSession.device.id}/revoke`);
  tokens = {
    anonymous: undefined,
    malformedToken: 'not.a.token',
    customToken: await server.auth.createCustomToken(owner.user.id, { backOffice: true }),
    backOffice: server.adminToken,
    enrolment: (await startTestEnrolment(server, owner.user)).idToken,
    endedSession: endedSession.idToken,
    revokedDevice: revokedSession.idToken,
  };
  // Each colleague signs in as an approver, so only the stored role can cause a refusal.
  for (const role of ROLES) {
    const { user, idToken } = await enrolTestDevice(server, await createTestUser(server, orgId));
    await updateTestUser(server, user, { role });
    tokens[role] = idToken;
  }
});

/** Returns an allowed caller's token, with a fixture that the request may change. */
async function createAllowedCaller(functionName, route) {
  const fixture = route.path.includes('/orders/') ? await addPendingOrder(ownFixture) : ownFixture;
  if (functionName === 'admin') return { fixture, idToken: tokens.backOffice };
  if (functionName === 'signIn') return { fixture, idToken: undefined };
  if (functionName === 'enrolDevice') {
    const user = await createTestUser(server, fixture.orgId);
    const { idToken } = await startTestEnrolment(server, user);
    return { fixture: { ...fixture, owner: { user, idToken } }, idToken };
  }
  const { idToken } = await renewTestSession(server, fixture.owner);
  return { fixture, idToken };
}

describe.each(Object.entries(routeTables))('%s', (functionName, routes) => {
  test('has exactly one access case per route', () => {
    expect(Object.keys(CASES[functionName]).sort()).toEqual(routes.map(formatRoute).sort());
  });

  describe.each(routes.map(route => [formatRoute(route), route]))('%s', (routeName, route) => {
    const {
      isApproverOnly,
      prepareState,
      buildRequest = () => ({}),
      expectedForeignResponse = { status: 404, body: { code: 'notFound' } },
    } = CASES[functionName][routeName] ?? {};
    const parameterNames = route.path.match(/(?<=:)\w+/g) ?? [];

    async function sendRequest(idToken, own, target, parameterOverrides = {}) {
      const { params, query, body } = await buildRequest(own, target);
      const values = { orgId: own.orgId, ...params, ...parameterOverrides };
      const path = route.path.replace(/:(\w+)/g, (_match, name) => values[name]);
      const contentType = route.fileContentType && 'application/xml';
      const client = server.createClient(functionName, idToken);
      return client[route.method](`${path}?${new URLSearchParams(query)}`, body, contentType);
    }

    async function expectRefusedCallers() {
      const refusals = [
        ...Object.entries(REFUSED_CALLERS[functionName]),
        ['403 role', isApproverOnly ? ['viewer'] : []],
      ];
      for (const [expectedOutcome, callers] of refusals) {
        for (const caller of callers) {
          const outcome = await getOutcome(sendRequest(tokens[caller], ownFixture, ownFixture));
          expect(`${caller}: ${outcome}`).toBe(`${caller}: ${expectedOutcome}`);
        }
      }
    }

    async function expectRefusedForeignIds() {
      const outsiderToken =
        functionName === 'api' ? foreignFixture.owner.idToken : tokens.backOffice;
      expect(await sendRequest(outsiderToken, foreignFixture, ownFixture)).toMatchObject(
        expectedForeignResponse,
      );
      // Accounts belong to the organisation. Everything else in `api` is closed to a colleague too.
      if (functionName === 'api' && !route.path.startsWith('/accounts')) {
        expect(await sendRequest(tokens.approver, ownFixture, ownFixture)).toMatchObject(
          expectedForeignResponse,
        );
      }
    }

    async function expectRefusedParameters() {
      const idToken = functionName === 'api' ? ownFixture.owner.idToken : tokens.backOffice;
      const sendWith = overrides => sendRequest(idToken, ownFixture, ownFixture, overrides);
      for (const field of parameterNames) {
        expect(await sendWith({ [field]: '..%2Fusers' })).toMatchObject({
          status: 400,
          body: { field },
        });
      }
      if (route.path.includes(':orgId/')) {
        expect(await getOutcome(sendWith({ orgId: randomUUID() }))).toBe('404 notFound');
      }
    }

    if (functionName !== 'signIn') {
      test('refuses other callers, foreign ids and malformed ids, and changes nothing', async () => {
        const documents = await dumpDatabase(server);

        await expectRefusedCallers();
        await expectRefusedParameters();
        if (buildRequest.length === 2) await expectRefusedForeignIds();

        // A correct personal code reserves an attempt and clears it, which changes only updateTime.
        const getFields = dump => Object.values(dump).map(({ name, fields }) => ({ name, fields }));
        expect(getFields(await dumpDatabase(server))).toEqual(getFields(documents));
      });
    }

    test("returns the documented fields and no secret or other organisation's id to an allowed caller", async () => {
      const { fixture, idToken } = await createAllowedCaller(functionName, route);
      await prepareState?.(fixture);

      const { status, body, bytes } = await sendRequest(idToken, fixture, fixture);

      expect({ status, code: body?.code }).toEqual({ status: 200 });
      // Parsing removes any field that the schema does not list.
      if (route.response !== 'file') expect(body).toEqual(route.response.parse(body));
      for (const text of [
        `"${PERSONAL_CODE}"`,
        '$2b$',
        'Hash"',
        ownFixture.owner.device.token,
        foreignFixture.orgId,
        foreignFixture.owner.user.id,
      ]) {
        expect(bytes.toString()).not.toContain(text);
      }
    });

    if (functionName === 'api' && !isApproverOnly) {
      test('returns 200 to a viewer', async () => {
        const { fixture, idToken } = await createAllowedCaller(functionName, route);
        await updateTestUser(server, fixture.owner.user, { role: 'viewer' });

        const outcome = await getOutcome(sendRequest(idToken, fixture, fixture));

        await updateTestUser(server, fixture.owner.user, { role: 'approver' });
        expect(outcome).toBe('200');
      });
    }
  });
});

import { randomUUID } from 'node:crypto';
import { alertSchema } from '@paraphe/schema';
import { logFailure } from '../http/logFailure';
import { createOrderFixture } from '../orders/testing/createOrderFixture';
import { sendApproval, sendBatchApproval } from '../orders/testing/decisionRequests';
import { getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';
import { createAlerts } from './alertStore';

jest.mock('../http/logFailure');

const server = setUpTestServer();
let fixture, alice, bruno;

beforeAll(async () => {
  fixture = await createOrderFixture(server);
  [alice, bruno] = await Promise.all(['Alice', 'Bruno'].map(fixture.createApprover));
  await fixture.putCircuit([[2, alice.id, bruno.id]]);
});

const markRead = (approver, body) => approver.api.post('/alerts/read', body);
const getProfile = async approver => (await approver.api.get('/me')).body;

describe('GET /alerts and POST /alerts/read', () => {
  beforeEach(() =>
    Promise.all([alice, bruno].map(approver => markRead(approver, { markAll: true }))),
  );

  test("lists alerts newest first, with message in the reader's current locale", async () => {
    const older = await fixture.createOrder();
    server.clock.advance(1000);
    const newer = await fixture.createOrder({ beneficiaryName: 'Caves <de> Lirac' });
    await bruno.api.patch('/me', { locale: 'fr' });

    const { items } = (await alice.api.get('/alerts?limit=2')).body;

    expect(items.map(alert => alert.orderId)).toEqual([newer.id, older.id]);
    expect(alertSchema.parse(items[0])).toEqual(items[0]);
    expect(items[0].message).toBe('A payment order to Caves <de> Lirac awaits your signature.');
    expect((await bruno.api.get('/alerts')).body.items[0].message).toBe(
      'Un ordre de virement pour Caves <de> Lirac attend votre signature.',
    );
    expect(await getProfile(alice)).toMatchObject({
      unreadAlertCount: 2,
      latestAlertAt: newer.createdAt,
    });
  });

  test('marks only the given ids as read', async () => {
    await Promise.all([fixture.createOrder(), fixture.createOrder()]);
    const [, { id }] = await fixture.listAlerts(alice.id);

    const { body } = await markRead(alice, { ids: [id, id] });

    expect(body.items.slice(0, 2)).toMatchObject([{ read: false }, { read: true }]);
    expect((await fixture.listAuditEvents(alice.id)).at(-1)).toMatchObject({
      action: 'alert.read',
      details: { alertIds: [id] },
    });
  });

  test("returns 404 and marks nothing when ids holds another user's alert", async () => {
    await fixture.createOrder();
    const [[ownAlert], [foreignAlert]] = await Promise.all(
      [alice.id, bruno.id].map(fixture.listAlerts),
    );

    expect(await getOutcome(markRead(alice, { ids: [ownAlert.id, foreignAlert.id] }))).toBe(
      '404 notFound',
    );

    expect((await getProfile(alice)).unreadAlertCount).toBe(1);
    expect((await getProfile(bruno)).unreadAlertCount).toBe(1);
  });

  test("markAll marks a backlog of 601 alerts and none of another user's", async () => {
    const order = await fixture.createOrder();
    const requests = Array(600).fill({ userId: alice.id, kind: 'to_sign' });
    await server.firestore.runTransaction(async transaction =>
      createAlerts(server.context, transaction, order, requests),
    );
    expect((await getProfile(alice)).unreadAlertCount).toBe(601);

    await markRead(alice, { markAll: true });

    expect((await getProfile(alice)).unreadAlertCount).toBe(0);
    expect((await getProfile(bruno)).unreadAlertCount).toBe(1);
  });
});

describe('push', () => {
  const pushToken = randomUUID();
  const updateDevice = values => alice.api.patch(`/devices/${alice.device.id}`, values);

  beforeEach(async () => {
    await updateDevice({ pushToken, notificationsEnabled: true });
    server.pushSender.pushes = [];
  });
  afterEach(() => {
    jest.restoreAllMocks();
    jest.clearAllMocks();
  });

  test.each([
    ['a single approval', sendApproval],
    ['a batch', (approver, order) => sendBatchApproval(approver, [order])],
  ])(
    'sends each alert of a submission and %s once, with ids and kind only',
    async (_description, approveOrder) => {
      const order = await fixture.createOrder();
      await approveOrder(alice, order);
      await approveOrder(bruno, order);

      const [approved, toSign] = await fixture.listAlerts(alice.id);
      expect(server.pushSender.pushes).toEqual([
        { pushToken, message: { alertId: toSign.id, orderId: order.id, kind: 'to_sign' } },
        { pushToken, message: { alertId: approved.id, orderId: order.id, kind: 'approved' } },
      ]);
    },
  );

  test('stores the alert and sends nothing when notificationsEnabled is false', async () => {
    await updateDevice({ notificationsEnabled: false });

    const order = await fixture.createOrder();

    expect(await fixture.listAlertKinds(alice.id, order.id)).toEqual(['to_sign']);
    expect(server.pushSender.pushes).toEqual([]);
  });

  test.each([
    ['reject', () => Promise.reject(new Error('unavailable'))],
    ['never settle', () => new Promise(() => {})],
  ])('a decision succeeds when sendPush and sendEmail %s', async (_description, sendMessage) => {
    const order = await fixture.createOrder();
    await sendApproval(alice, order);
    jest.spyOn(server.pushSender, 'sendPush').mockImplementation(sendMessage);
    jest.spyOn(server.mailer, 'sendEmail').mockImplementation(sendMessage);

    expect((await sendApproval(bruno, order)).body.status).toBe('approved');

    expect(logFailure).toHaveBeenCalledTimes(1);
    expect(await fixture.listAlertKinds(alice.id, order.id)).toEqual(['to_sign', 'approved']);
  });
});

import { randomUUID } from 'node:crypto';
import { getOrders } from '../orders/orderCollections';
import { createOrderFixture } from '../orders/testing/createOrderFixture';
import { sendApproval, sendRejection } from '../orders/testing/decisionRequests';
import { countParallelOutcomes, getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

const server = setUpTestServer();
let fixture, alice, bruno, order;

beforeAll(async () => {
  fixture = await createOrderFixture(server);
  [alice, bruno] = await Promise.all(['Alice', 'Bruno'].map(fixture.createApprover));
  await fixture.putCircuit([[2, alice.id, bruno.id]]);
});
beforeEach(async () => {
  order = await fixture.createOrder();
});

const postComment = (approver, body, id = randomUUID()) =>
  approver.api.post(`/orders/${order.id}/comments`, { id, body });
const postAdminComment = (authorId, body) =>
  server.admin.post(`${fixture.path}/orders/${order.id}/comments`, {
    id: randomUUID(),
    authorId,
    body,
  });
const listComments = async () => (await fixture.getOrder(order.id)).comments;

test('lists comments from the back office and the phone oldest first, with markup as text', async () => {
  const markup = '<b>Urgent</b> & "final"\n{{amount}}';
  await postAdminComment(fixture.preparer.id, 'New bank details came by e-mail.');

  const { body: comment } = await postComment(alice, markup);

  expect(comment).toMatchObject({
    authorId: alice.id,
    authorName: 'Alice',
    body: markup,
    createdAt: order.createdAt,
  });
  expect((await bruno.api.get(`/orders/${order.id}`)).body.comments).toMatchObject([
    { authorName: 'Léa Perrin' },
    comment,
  ]);
});

test('adds one comment and one audit event for an id sent twice in parallel and once more', async () => {
  const id = randomUUID();

  expect(await countParallelOutcomes(2, () => postComment(alice, 'Checked.', id))).toEqual({
    200: 2,
  });
  const { body: repeated } = await postComment(alice, 'Rewritten.', id);

  expect(repeated.body).toBe('Checked.');
  expect(await listComments()).toEqual([repeated]);
  expect(await fixture.listAuditEvents(order.id)).toMatchObject([
    { action: 'order.created' },
    { action: 'order.commented', userId: alice.id },
  ]);
});

test('keeps the revision and its signatures, and accepts a comment after a rejection', async () => {
  await sendApproval(alice, order);

  await postComment(bruno, 'Calling the supplier.');

  expect((await sendRejection(bruno, order)).body).toMatchObject({
    revision: 1,
    signatureProgress: { signedCount: 1 },
  });
  expect(await getOutcome(postComment(alice, 'Agreed.'))).toBe('200');
});

test('accepts 1,000 characters and returns 400 for 1,001 or a blank body', async () => {
  expect(await getOutcome(postComment(alice, '😀'.repeat(1000)))).toBe('200');
  expect(await getOutcome(postComment(alice, 'x'.repeat(1001)))).toBe('400 invalidRequest');
  expect(await getOutcome(postComment(alice, ' \n'))).toBe('400 invalidRequest');
  expect(await listComments()).toHaveLength(1);
});

test("returns 404 for an unlisted approver and for another organisation's authorId", async () => {
  const [unlisted, { preparer }] = await Promise.all([
    fixture.createApprover(),
    createOrderFixture(server),
  ]);

  expect(await getOutcome(postComment(unlisted, 'Hello'))).toBe('404 notFound');
  expect(await getOutcome(postAdminComment(preparer.id, 'Hello'))).toBe('404 notFound');
  expect(await listComments()).toEqual([]);
});

test('returns 409 orderLocked for the 501st comment', async () => {
  await getOrders(server.firestore, fixture.orgId)
    .doc(order.id)
    .update({ commentIds: Array(500).fill('comment') });

  expect(await getOutcome(postComment(alice, 'One more.'))).toBe('409 orderLocked');
});

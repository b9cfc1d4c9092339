import { randomBytes, randomUUID } from 'node:crypto';
import { attachmentSchema, MAX_ATTACHMENT_BYTES } from '@paraphe/schema';
import { getOrders } from '../orders/orderCollections';
import { createOrderFixture } from '../orders/testing/createOrderFixture';
import { sendApproval, sendRejection } from '../orders/testing/decisionRequests';
import { getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

const server = setUpTestServer();
let fixture, alice, bruno, order, attachmentId;

beforeAll(async () => {
  fixture = await createOrderFixture(server);
  [alice, bruno] = await Promise.all(['Alice', 'Bruno'].map(fixture.createApprover));
  await fixture.putCircuit([[2, alice.id, bruno.id]]);
});
beforeEach(async () => {
  order = await fixture.createOrder();
  attachmentId = randomUUID();
});

function uploadFile({
  id = attachmentId,
  bytes = Buffer.from('%PDF-1.7'),
  fileName = 'invoice.pdf',
  contentType = 'application/pdf',
} = {}) {
  const query = new URLSearchParams({ fileName });
  return server.admin.put(
    `${fixture.path}/orders/${order.id}/attachments/${id}?${query}`,
    bytes,
    contentType,
  );
}
const downloadFile = (approver, orderId = order.id) =>
  approver.api.get(`/orders/${orderId}/attachments/${attachmentId}`);

async function expectNoWrite(values, expectedOutcome) {
  const readState = async () => [
    (await server.firestore.collectionGroup('chunks').count().get()).data(),
    (await getOrders(server.firestore, fixture.orgId).doc(order.id).get()).updateTime,
  ];
  const expectedState = await readState();
  expect(await getOutcome(uploadFile(values))).toBe(expectedOutcome);
  expect(await readState()).toEqual(expectedState);
}

test('returns 413 and stores nothing for 10 MiB plus one byte', () =>
  expectNoWrite({ bytes: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1) }, '413 payloadTooLarge'));

test.each([
  ['an empty body', { bytes: Buffer.alloc(0) }],
  ['a blank fileName', { fileName: ' ' }],
  ['a fileName with a direction override', { fileName: 'invoice\u202Efdp.exe' }],
  ['a Content-Type that is no media type', { contentType: 'pdf' }],
])('returns 400 and stores nothing for %s', (_description, values) =>
  expectNoWrite(values, '400 invalidRequest'),
);

test('keeps the fileName as text in the record and out of the response headers', async () => {
  const fileName = '../reçu "n°1"; <i>.html';

  const { body } = await uploadFile({ fileName, contentType: 'Text/HTML; charset=utf-8' });
  const { headers } = await downloadFile(alice);

  expect(attachmentSchema.parse(body)).toEqual(body);
  expect(body).toMatchObject({ fileName, mimeType: 'text/html', sizeBytes: 8 });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'text/html',
    'content-length': '8',
    'content-disposition': 'attachment',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('supersedes the signatures for a new attachment and for a new fileName', async () => {
  await sendApproval(alice, order);

  await uploadFile();
  const { body: renamed } = await uploadFile({ fileName: 'credit-note.pdf' });

  expect(await fixture.getOrder(order.id)).toMatchObject({
    revision: 3,
    signatures: [{ isSuperseded: true }],
    attachments: [{ ...renamed, fileName: 'credit-note.pdf' }],
  });
  expect(await fixture.listAlertKinds(alice.id, order.id)).toEqual(['to_sign', 'to_sign']);
  expect(await getOutcome(sendApproval(bruno, order))).toBe('409 conflict');
});

test('writes nothing for a repeated upload, other bytes under its id, or a rejected order', async () => {
  await uploadFile();

  await expectNoWrite({}, '200');
  await expectNoWrite({ bytes: Buffer.from('%PDF-1.4') }, '409 conflict');
  await sendRejection(alice, await fixture.getOrder(order.id));
  await expectNoWrite({}, '200');
  await expectNoWrite({ id: randomUUID() }, '409 conflict');
});

test('returns 409 orderLocked for the 101st attachment', async () => {
  const attachmentIds = Array.from({ length: 100 }, () => randomUUID());
  await getOrders(server.firestore, fixture.orgId).doc(order.id).update({ attachmentIds });

  await expectNoWrite({}, '409 orderLocked');
});

test('returns 404 to an unlisted approver, under another order and once withdrawn', async () => {
  await uploadFile();

  expect(await getOutcome(downloadFile(await fixture.createApprover()))).toBe('404 notFound');
  expect(await getOutcome(downloadFile(alice, (await fixture.createOrder()).id))).toBe(
    '404 notFound',
  );
  await fixture.editOrder(order, { status: 'draft' });
  expect(await getOutcome(downloadFile(alice))).toBe('404 notFound');
});

test('serves the bytes of the upload that won when two files race for one id', async () => {
  const files = [randomBytes(1_000_000), randomBytes(1_000_000)];

  const outcomes = await Promise.all(files.map(bytes => getOutcome(uploadFile({ bytes }))));

  expect(outcomes.toSorted()).toEqual(['200', '409 conflict']);
  expect((await downloadFile(alice)).bytes.equals(files[outcomes.indexOf('200')])).toBe(true);
});

test.each([1, 900 * 1024, 900 * 1024 + 1, MAX_ATTACHMENT_BYTES])(
  'returns a file of %i bytes unchanged',
  async sizeBytes => {
    const bytes = randomBytes(sizeBytes);
    await uploadFile({ bytes });

    expect((await downloadFile(alice)).bytes.equals(bytes)).toBe(true);
  },
);

import { createOrderFixture } from '../../orders/testing/createOrderFixture';
import { sendApproval } from '../../orders/testing/decisionRequests';
import { requireSuccess } from '../../testing/createTestClient';
import { createIsolatedUser, createTestAccount, createTestUser } from '../../testing/factories';
import { getOutcome } from '../../testing/responses';
import { startTestServer } from '../../testing/startTestServer';
import { failTransactionsAfter } from '../testing/failTransactionsAfter';
import { buildBlock, buildPaymentFile, buildTransfer } from '../testing/paymentXml';
import { OTHER_IBAN, OWN_IBAN } from '../testing/statementXml';
import { findLine } from '../testing/xml';

jest.mock('../../http/logFailure');

let server;
let fixture;
let account;
let approver;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.setTime('2030-03-12T09:00:00Z');
  fixture = await createOrderFixture(server);
  account = await createTestAccount(server, fixture.orgId, { iban: OWN_IBAN });
  approver = await createTestUser(server, fixture.orgId, { personalCode: undefined });
  await requireSuccess(fixture.putCircuit([[1, approver.id]], { amountMax: '1000' }));
});

const buildFile = (...amounts) =>
  buildPaymentFile([buildBlock(amounts.map(amount => buildTransfer(amount)))]);
const sendFile = (file, query = `preparerId=${fixture.preparer.id}`) =>
  server.admin.post(
    `${fixture.path}/imports/pain001?${query}`,
    Buffer.from(file),
    'application/xml',
  );
const listOrders = async () => (await server.admin.get(`${fixture.path}/orders`)).body.items;
const readOrders = ({ orders }) => Promise.all(orders.map(({ id }) => fixture.getOrder(id)));

test('creates a pending order with its circuit, warnings and alert for each transfer', async () => {
  const xml = buildPaymentFile([
    buildBlock([buildTransfer('10.5', { 'RmtInf/Ustrd': 'Invoice 42' })]),
    buildBlock([buildTransfer('20', { 'PmtId/EndToEndId': 'E2E-2' }, 'USD')], {
      'ReqdExctnDt/Dt': '2030-03-21',
      'DbtrAcct/Id/IBAN': fixture.account.iban,
    }),
  ]);
  const result = await requireSuccess(sendFile(xml));

  expect(result).toMatchObject({
    messageId: 'MESSAGE-1',
    createdCount: 2,
    existingCount: 0,
    orders: [{ endToEndId: 'E2E-1' }, { endToEndId: 'E2E-2' }],
  });
  expect(await readOrders(result)).toMatchObject([
    {
      status: 'pending',
      preparerId: fixture.preparer.id,
      debitAccountId: account.id,
      beneficiaryName: 'Verrerie Lenoir',
      beneficiaryIban: OTHER_IBAN,
      amount: '10.50',
      reference: 'Invoice 42',
      executionDate: '2030-03-20',
      steps: [{ approverIds: [approver.id] }],
      warnings: [{ kind: 'newBeneficiary' }],
    },
    {
      debitAccountId: fixture.account.id,
      currency: 'USD',
      reference: 'E2E-2',
      executionDate: '2030-03-21',
    },
  ]);
  expect(await fixture.listAlerts(approver.id)).toMatchObject([
    { kind: 'to_sign' },
    { kind: 'to_sign' },
  ]);
});

test('selects among accounts with one IBAN by DbtrAcct/Ccy, then by the currency of the transfer', async () => {
  const dollarAccount = await createTestAccount(server, fixture.orgId, {
    iban: OWN_IBAN,
    currency: 'USD',
  });
  const transfer = buildTransfer('1', {}, 'USD');
  const xml = buildPaymentFile([
    buildBlock([transfer]),
    buildBlock([transfer], { 'DbtrAcct/Ccy': 'EUR' }),
  ]);
  const orders = await readOrders(await requireSuccess(sendFile(xml)));
  expect(orders.map(order => order.debitAccountId)).toEqual([dollarAccount.id, account.id]);
});

test('gives possibleDuplicate to the later of two identical transfers', async () => {
  const orders = await readOrders(await requireSuccess(sendFile(buildFile('5', '6', '5'))));
  const hasWarning = ({ warnings }) => warnings.some(({ kind }) => kind === 'possibleDuplicate');
  expect(orders.map(hasWarning)).toEqual([false, false, true]);
});

test('creates drafts with a past date and no alert when status is draft', async () => {
  const xml = buildFile('5000').replace('2030-03-20', '2010-01-01');
  await requireSuccess(sendFile(xml, `preparerId=${fixture.preparer.id}&status=draft`));
  expect(await listOrders()).toMatchObject([{ status: 'draft' }]);
  expect(await fixture.listAlerts(approver.id)).toEqual([]);
});

test('a repeated import, in another encoding and past the date, leaves signed and edited orders unchanged', async () => {
  const signer = await fixture.createApprover();
  await requireSuccess(fixture.putCircuit([[1, signer.id]]));
  const xml = buildFile('5', '6');
  const result = await requireSuccess(sendFile(xml));
  const [signedOrder, editedOrder] = await readOrders(result);
  await requireSuccess(sendApproval(signer, signedOrder));
  await requireSuccess(
    fixture.editOrder(editedOrder, { amount: '7', executionDate: '2030-04-30' }),
  );
  server.clock.setTime('2030-04-01T09:00:00Z');
  const expectedOrders = await readOrders(result);

  const { body } = await sendFile(
    Buffer.from(`\uFEFF${xml.replaceAll('\n', '\r\n\r\n')}`, 'utf16le'),
  );

  expect(body).toMatchObject({
    createdCount: 0,
    existingCount: 2,
    orders: [{ status: 'approved' }, { status: 'pending' }],
  });
  expect(await readOrders(body)).toEqual(expectedOrders);
});

test.each([
  ['amount', buildFile('6')],
  ['transfer count', buildFile('5', '6')],
  ['creditor IBAN', buildFile('5').replace(OTHER_IBAN, 'NL91ABNA0417164300')],
  ['execution date', buildFile('5').replace('2030-03-20', '2030-03-21')],
])('returns 409 for a known MsgId with another %s', async (_field, xml) => {
  await requireSuccess(sendFile(buildFile('5')));
  expect(await getOutcome(sendFile(xml))).toBe('409 conflict');
  expect(await listOrders()).toMatchObject([{ amount: '5.00', revision: 1 }]);
});

test('accepts one of two different files sent concurrently under one MsgId', async () => {
  const outcomes = await Promise.all(
    ['5', '6'].map(amount => getOutcome(sendFile(buildFile(amount)))),
  );
  expect(outcomes.sort()).toEqual(['200', '409 conflict']);
});

test('lists file errors and submission refusals together, writes nothing and leaves the MsgId free', async () => {
  const xml = buildPaymentFile([
    buildBlock([buildTransfer('5'), buildTransfer('5.001'), buildTransfer('1000.01')]),
    buildBlock([buildTransfer('77')], { 'ReqdExctnDt/Dt': '2030-03-11' }),
    buildBlock([buildTransfer('8'), buildTransfer('9')], {
      'DbtrAcct/Id/IBAN': 'NL91ABNA0417164300',
    }),
  ]);
  const { status, body } = await sendFile(xml);

  expect([status, body.code]).toEqual([422, 'invalidFile']);
  expect(body.errors).toMatchObject([
    { line: findLine(xml, '5.001'), message: expect.stringContaining('2 decimals') },
    { line: findLine(xml, '1000.01'), message: expect.stringContaining('noMatchingCircuit') },
    { line: findLine(xml, '>77<'), message: expect.stringContaining('executionDatePassed') },
    { line: findLine(xml, 'NL91'), message: 'unknown account NL91ABNA0417164300' },
  ]);
  expect(await listOrders()).toEqual([]);
  expect(await getOutcome(sendFile(buildFile('5')))).toBe('200');
});

test('returns 404 for a preparer of another organisation and 400 without one', async () => {
  const foreignUser = await createIsolatedUser(server, { personalCode: undefined });
  expect(await getOutcome(sendFile(buildFile('5'), `preparerId=${foreignUser.id}`))).toBe(
    '404 notFound',
  );
  expect(await getOutcome(sendFile(buildFile('5'), ''))).toBe('400 invalidRequest');
  expect(await getOutcome(sendFile(buildFile('6')))).toBe('200');
});

test('completes an interrupted import when the file is sent again', async () => {
  const xml = buildFile(...Array.from({ length: 25 }, (_, index) => `${index + 1}`));
  expect(await getOutcome(failTransactionsAfter(server.firestore, 10, () => sendFile(xml)))).toBe(
    '500 internal',
  );
  const existingCount = (await listOrders()).length;
  expect(existingCount).toBeGreaterThan(0);

  expect((await sendFile(xml)).body).toMatchObject({
    existingCount,
    createdCount: 25 - existingCount,
  });
  expect(await listOrders()).toHaveLength(25);
  expect(await fixture.listAlerts(approver.id)).toHaveLength(25);
});

import { getAccounts, getTransactions } from '../../firestore/collections';
import { requireSuccess } from '../../testing/createTestClient';
import { enrolTestDevice } from '../../testing/createTestSession';
import { createTestAccount, createTestOrganisation, createTestUser } from '../../testing/factories';
import { startTestServer } from '../../testing/startTestServer';
import { failTransactionsAfter } from '../testing/failTransactionsAfter';
import {
  buildBalance,
  buildEntry,
  buildStatement,
  buildStatementFile,
  OTHER_IBAN,
  OWN_IBAN,
} from '../testing/statementXml';
import { findLine } from '../testing/xml';

jest.mock('../../http/logFailure');

let server;
let orgId;
let account;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  orgId = (await createTestOrganisation(server)).id;
  account = await createAccount();
});

const INITIAL_BALANCE = { bookedBalance: '100.00', balanceDate: '2030-03-01' };
const createAccount = overrides =>
  createTestAccount(server, orgId, { iban: OWN_IBAN, ...INITIAL_BALANCE, ...overrides });
const sendFile = (file, contentType = 'application/xml') =>
  server.admin.post(`/organisations/${orgId}/imports/camt053`, Buffer.from(file), contentType);
const importStatements = async (...statements) =>
  (await requireSuccess(sendFile(buildStatementFile(...statements)))).statements;

async function readAccountState({ id } = account) {
  const { bookedBalance, balanceDate } = (
    await getAccounts(server.firestore, orgId).doc(id).get()
  ).data();
  const { count } = (await getTransactions(server.firestore, orgId, id).count().get()).data();
  return { bookedBalance, balanceDate, transactionCount: count };
}

test('shows the closing balance and the booked entries to a viewer', async () => {
  const details = [{ 'RltdPties/Cdtr/Pty/Nm': 'Müller & Fils', 'RmtInf/Ustrd': 'Invoice 42' }];
  const reports = await importStatements(
    buildStatement([
      buildBalance('OPBD', '100'),
      buildBalance('CLBD', '-20.5'),
      buildEntry('10', { texts: { AddtlNtryInf: 'Interest' } }),
      buildEntry('-130.5', { details }),
      buildEntry('999', { texts: { 'Sts/Cd': 'PDNG' } }),
    ]),
  );

  expect(reports).toEqual([
    {
      statementId: 'STATEMENT-1',
      accountId: account.id,
      accountNumber: OWN_IBAN,
      currency: 'EUR',
      bookedEntryCount: 2,
      bookedEntrySum: '-120.50',
      createdCount: 2,
      existingCount: 0,
      skippedCount: 1,
      closingBalance: '-20.50',
      closingBalanceDate: '2030-03-11',
      isBalanceUpdated: true,
      isReconciled: true,
    },
  ]);
  const { api } = await enrolTestDevice(
    server,
    await createTestUser(server, orgId, { role: 'viewer' }),
  );
  expect((await api.get('/accounts')).body.totals).toEqual([{ currency: 'EUR', amount: '-20.50' }]);
  expect((await api.get(`/accounts/${account.id}/transactions`)).body.items).toMatchObject([
    { amount: '-130.50', label: 'Invoice 42', counterparty: 'Müller & Fils' },
    { amount: '10.00', label: 'Interest', counterparty: null },
  ]);
  const { body } = await server.admin.get(
    `/organisations/${orgId}/audit-events?targetId=${account.id}`,
  );
  expect(body.items.map(({ action }) => action)).toEqual([
    'account.balanceImported',
    'account.transactionsSaved',
    'account.created',
  ]);
});

test('reports isReconciled false for a mismatch, and null without CLBD', async () => {
  const reports = await importStatements(
    buildStatement([buildBalance('OPBD', '100'), buildBalance('CLBD', '101')]),
    buildStatement([buildBalance('OPBD', '101'), buildEntry('5')], { Id: 'STATEMENT-2' }),
  );
  expect(reports).toMatchObject([
    { isReconciled: false },
    { isReconciled: null, closingBalance: null },
  ]);
  expect(await readAccountState()).toMatchObject({ bookedBalance: '101.00', transactionCount: 1 });
});

test('selects the account by number and currency', async () => {
  const dollarAccount = await createAccount({ currency: 'USD' });
  const localAccount = await createAccount({ iban: null, accountNumber: '00123' });
  const reports = await importStatements(
    buildStatement([], {}, { currency: 'USD' }),
    buildStatement([]).replace(/<IBAN>.*<\/IBAN>/, '<Othr><Id>00123</Id></Othr>'),
    buildStatement([]),
  );
  expect(reports.map(({ accountId }) => accountId)).toEqual([
    dollarAccount.id,
    localAccount.id,
    account.id,
  ]);
});

test('keeps two identical entries, and adds nothing when the file is sent again', async () => {
  const xml = buildStatementFile(
    buildStatement([buildBalance('CLBD', '90'), buildEntry('-5'), buildEntry('-5')]),
  );
  await requireSuccess(sendFile(xml));
  const { body } = await sendFile(`\uFEFF${xml.replaceAll('\n', '\r\n')}`, 'text/xml');

  expect(body.statements).toMatchObject([
    { createdCount: 0, existingCount: 2, isBalanceUpdated: false },
  ]);
  expect(await readAccountState()).toMatchObject({ transactionCount: 2 });
});

test.each([
  ['BANK-1', { Id: 'MONTHLY' }, 1],
  [null, { Id: 'STATEMENT-2' }, 2],
  ['NOTPROVIDED', { Id: 'STATEMENT-2' }, 2],
  [null, { 'StmtPgntn/PgNb': 2 }, 2],
])(
  'stores an entry with AcctSvcrRef %j, repeated in the statement %j, %i time(s)',
  async (reference, texts, transactionCount) => {
    const entry = buildEntry('-5', { texts: { AcctSvcrRef: reference } });
    await importStatements(buildStatement([entry]));
    await importStatements(buildStatement([entry], texts));
    expect(await readAccountState()).toMatchObject({ transactionCount });
  },
);

describe.each([
  ['closing date', '2030-03-10', { ElctrncSeqNb: 365 }, { ElctrncSeqNb: 1 }],
  ['ElctrncSeqNb', '2030-03-11', { ElctrncSeqNb: 9 }, { ElctrncSeqNb: 10 }],
  [
    'CreDtTm',
    '2030-03-11',
    { CreDtTm: '2030-03-11T13:00:00+02:00' },
    { CreDtTm: '2030-03-11T12:00:00Z' },
  ],
  ['page number', '2030-03-11', { 'StmtPgntn/PgNb': 1 }, { 'StmtPgntn/PgNb': 2 }],
])('two statements ordered by %s', (_criterion, olderDate, olderTexts, newerTexts) => {
  const older = buildStatement([buildBalance('CLBD', '1', olderDate), buildEntry('1')], olderTexts);
  const newer = buildStatement([buildBalance('CLBD', '2')], newerTexts);

  test.each([
    ['older', [older, newer]],
    ['newer', [newer, older]],
  ])('leave the newer balance when the %s one is imported first', async (_first, statements) => {
    for (const statement of statements) await importStatements(statement);
    expect(await readAccountState()).toEqual({
      bookedBalance: '2.00',
      balanceDate: '2030-03-11',
      transactionCount: 1,
    });
  });
});

test('a known statement does not restore its balance over an unordered one of the same date', async () => {
  const first = buildStatement([buildBalance('CLBD', '1')]);
  await importStatements(first, buildStatement([buildBalance('CLBD', '2')], { Id: 'STATEMENT-2' }));
  await importStatements(first);
  expect(await readAccountState()).toMatchObject({ bookedBalance: '2.00' });
});

test('lists every error and writes nothing when a later statement is invalid', async () => {
  await createTestAccount(server, (await createTestOrganisation(server)).id, { iban: OTHER_IBAN });
  const xml = buildStatementFile(
    buildStatement([buildBalance('CLBD', '1'), buildEntry('1')]),
    buildStatement([buildEntry('1.001')], {}, { iban: OTHER_IBAN }),
  );
  const { status, body } = await sendFile(xml);

  expect([status, body.code]).toEqual([422, 'invalidFile']);
  expect(body.errors).toMatchObject([
    {
      line: findLine(xml, OTHER_IBAN),
      column: 16,
      path: 'Stmt/Acct/Id/IBAN',
      message: `unknown account ${OTHER_IBAN} in EUR`,
    },
    { line: findLine(xml, '>1.001'), path: 'Stmt/Ntry/Amt' },
  ]);
  expect(await readAccountState()).toEqual({ ...INITIAL_BALANCE, transactionCount: 0 });
});

test('returns 422 when the account number matches two accounts and the statement has no currency', async () => {
  await createAccount({ currency: 'USD' });
  const { body } = await sendFile(buildStatementFile(buildStatement([], {}, { currency: '' })));
  expect(body.errors).toMatchObject([{ message: expect.stringContaining('ambiguous account') }]);
});

test('returns 413 for a file over 30 MB', async () => {
  const { status, body } = await sendFile(
    buildStatementFile(buildStatement([])).padEnd(30_000_001),
  );
  expect([status, body.code]).toEqual([413, 'payloadTooLarge']);
});

test('completes an interrupted import when the file is sent again', async () => {
  const statement = buildStatement([
    buildBalance('CLBD', '620'),
    ...Array(520).fill(buildEntry('1')),
  ]);
  const { status } = await failTransactionsAfter(server.firestore, 1, () =>
    sendFile(buildStatementFile(statement)),
  );
  expect(status).toBe(500);
  expect(await readAccountState()).toEqual({ ...INITIAL_BALANCE, transactionCount: 500 });

  expect(await importStatements(statement)).toMatchObject([
    { createdCount: 20, existingCount: 500 },
  ]);
  expect(await readAccountState()).toMatchObject({
    bookedBalance: '620.00',
    transactionCount: 520,
  });
});

import {
  buildBalance,
  buildEntry,
  buildStatement,
  buildStatementFile,
  OWN_IBAN,
} from '../testing/statementXml';
import { findLine, listFileErrors, parseValidFile } from '../testing/xml';
import { parseStatements } from './parseStatements';

const buildFile = (...children) => buildStatementFile(buildStatement(children));
const parseStatement = (...children) => parseValidFile(parseStatements, buildFile(...children))[0];

test.each([
  ['12', '12.00'],
  ['-12.5', '-12.50'],
  ['12.34000', '12.34'],
  ['+0012.', '12.00'],
  ['.5', '0.50'],
  ['-0.000', '0.00'],
  ['\n  9999999999999999.99\n', '9999999999999999.99'],
])('reads the amount %j as %s', (amount, expectedAmount) => {
  expect(parseStatement(buildEntry(amount)).entries).toMatchObject([{ amount: expectedAmount }]);
});

test('takes the sign from CdtDbtInd when RvslInd is true', () => {
  const { entries } = parseStatement(buildEntry('170', { texts: { RvslInd: 'true' } }));
  expect(entries).toMatchObject([{ amount: '170.00' }]);
});

test('ignores the amount and direction of the transaction details', () => {
  const details = [{ Amt: '1.001', CdtDbtInd: 'CRDT' }, { Amt: '2' }];
  expect(parseStatement(buildEntry('-9', { details })).entries).toMatchObject([
    { amount: '-9.00' },
  ]);
});

test('skips entries whose status is not BOOK without validating them', () => {
  const statement = parseStatement(
    buildEntry('1.005', { texts: { 'Sts/Cd': 'PDNG' }, details: [{ AddtlTxInf: 'Pending' }] }),
    buildEntry('2', { texts: { 'Sts/Cd': null, Sts: 'INFO' } }),
    buildEntry('3', {
      texts: { 'Sts/Cd': null, Sts: 'BOOK' },
      details: [{ AddtlTxInf: 'Booked' }],
    }),
  );
  expect(statement).toMatchObject({
    skippedCount: 2,
    entries: [{ amount: '3.00', label: 'Booked' }],
  });
});

test.each([
  [{ 'BookgDt/DtTm': '2030-03-01T23:30:00.5-10:00' }, '2030-03-01', '2030-03-01'],
  [{ 'BookgDt/Dt': '2030-03-01+14:00', 'ValDt/Dt': '2030-03-02Z' }, '2030-03-01', '2030-03-02'],
  [{ 'ValDt/Dt': '2030-03-02' }, '2030-03-02', '2030-03-02'],
  [{}, '2030-03-05', '2030-03-05'],
])('reads the dates %j as %s and %s', (dates, bookingDate, valueDate) => {
  const entry = buildEntry('1', { texts: { 'BookgDt/Dt': null, ...dates } });
  const { entries } = parseStatement(buildBalance('CLBD', '1', '2030-03-05'), entry);
  expect(entries).toMatchObject([{ bookingDate, valueDate }]);
});

test('keeps the earliest opening and the latest closing booked balance', () => {
  const statement = parseStatement(
    buildBalance('OPBD', '2', '2030-03-02'),
    buildBalance('PRCD', '1', '2030-03-01'),
    buildBalance('CLBD', '-4', '2030-03-04'),
    buildBalance('CLBD', '3', '2030-03-03'),
    buildBalance('CLAV', '5.555', '2030-03-05', 'USD'),
  );
  expect(statement).toMatchObject({
    openingBalance: { amount: '1.00' },
    closingBalance: { amount: '-4.00', date: '2030-03-04' },
  });
});

test('reads a non-IBAN account, with the currency of its balance', () => {
  const xml = buildFile(buildBalance('CLBD', '1', '2030-03-11', 'USD'))
    .replace(`<IBAN>${OWN_IBAN}</IBAN>`, '<Othr><Id>0012 345a</Id></Othr>')
    .replace('<Ccy>EUR</Ccy>', '');
  expect(parseValidFile(parseStatements, xml)).toMatchObject([
    { accountNumber: '0012345A', accountCurrency: 'USD' },
  ]);
});

test('reports each entry in another currency than the first when the account has no Ccy', () => {
  const dollarEntries = ['2', '3'].map(amount => buildEntry(amount, { currency: 'USD' }));
  const xml = buildFile(buildEntry('1'), ...dollarEntries).replace('<Ccy>EUR</Ccy>', '');
  expect(listFileErrors(parseStatements, xml)).toMatchObject(
    dollarEntries.map(entry => ({ line: findLine(xml, entry) })),
  );
});

test('refuses an entry in another currency that precedes Acct', () => {
  const xml = buildFile().replace('<Acct>', `${buildEntry('1', { currency: 'USD' })}<Acct>`);
  expect(listFileErrors(parseStatements, xml)).toMatchObject([
    { message: expect.stringMatching(/EUR differs .* USD/) },
  ]);
});

test.each([
  ['a third decimal', buildEntry('1.005'), 'Stmt/Ntry/Amt "1.005": expected at most'],
  ['a third decimal in the balance', buildBalance('CLBD', '1.005'), 'Stmt/Bal/Amt "1.005"'],
  ['a decimal comma', buildEntry('1,50'), 'expected an unsigned decimal'],
  ['a negative amount', buildEntry('--1'), 'expected an unsigned decimal'],
  ['two amounts', buildEntry('1', { texts: { Amt: '2' } }), 'Stmt/Ntry/Amt "1 2"'],
  [
    'an entry in another currency',
    buildEntry('1', { currency: 'USD' }),
    'USD differs from the account currency EUR',
  ],
  ['a balance in another currency', buildBalance('CLBD', '1', '2030-03-11', 'SEK'), 'SEK differs'],
  ['an unknown direction', buildEntry('1').replace('CRDT', 'CRED'), 'CdtDbtInd "CRED"'],
  ['no status', buildEntry('1', { texts: { 'Sts/Cd': null } }), 'Stmt/Ntry has no Sts'],
  ['30 February', buildEntry('1', { texts: { 'BookgDt/Dt': '2030-02-30' } }), '"2030-02-30"'],
  ['no date', buildEntry('1', { texts: { 'BookgDt/Dt': null } }), 'has no BookgDt or ValDt'],
])('reports %s at its line', (_description, element, expectedMessage) => {
  const xml = buildFile(buildEntry('7'), element);
  expect(listFileErrors(parseStatements, xml)).toMatchObject([
    { line: findLine(xml, element), message: expect.stringContaining(expectedMessage) },
  ]);
});

test.each([
  [0, 'the file has no Stmt'],
  [1001, 'the file has more than 1000 statements'],
])('refuses a file with %i statements', (statementCount, message) => {
  const xml = buildStatementFile(...Array(statementCount).fill(buildStatement([])));
  expect(listFileErrors(parseStatements, xml)).toMatchObject([{ message }]);
});

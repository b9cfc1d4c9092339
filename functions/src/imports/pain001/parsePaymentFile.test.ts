import { buildBlock, buildPaymentFile, buildTransfer } from '../testing/paymentXml';
import { OTHER_IBAN } from '../testing/statementXml';
import { findLine, listFileErrors, parseValidFile } from '../testing/xml';
import { parsePaymentFile } from './parsePaymentFile';

const buildFile = (...transfers) => buildPaymentFile([buildBlock(transfers)]);
const parseTransfers = xml => parseValidFile(parsePaymentFile, xml).blocks[0].transfers;

test.each([
  'urn:iso:std:iso:20022:tech:xsd:pain.001.001.03',
  'urn:iso:std:iso:20022:tech:xsd:pain.001.003.03',
  'http://www.six-interbank-clearing.com/de/pain.001.001.03.ch.02.xsd',
])('accepts the namespace %s', namespace => {
  const xml = buildFile(buildTransfer('5')).replace(/urn:[^"]+/, namespace);
  expect(parseTransfers(xml)).toMatchObject([{ amount: '5.00', beneficiaryIban: OTHER_IBAN }]);
});

test.each([
  [{ 'RmtInf/Ustrd': 'Invoice\n  42', 'RmtInf/Strd/CdtrRefInf/Ref': 'RF18' }, 'Invoice 42'],
  [{ 'RmtInf/Strd/CdtrRefInf/Ref': 'RF18', 'RmtInf/Strd/AddtlRmtInf': 'March' }, 'RF18 March'],
  [{ 'RmtInf/Ustrd': ' ' }, 'E2E-1'],
  [{}, 'E2E-1'],
])('maps the remittance %j to the reference %j', (texts, reference) => {
  expect(parseTransfers(buildFile(buildTransfer('5', texts)))).toMatchObject([{ reference }]);
});

test('reads an equivalent amount in the debited currency', () => {
  const transfer = buildTransfer('5').replace(
    /<InstdAmt.*InstdAmt>/,
    '<EqvtAmt><Amt Ccy="CHF">8</Amt><CcyOfTrf>USD</CcyOfTrf></EqvtAmt>',
  );
  expect(parseTransfers(buildFile(transfer))).toMatchObject([{ amount: '8.00', currency: 'CHF' }]);
});

test.each([
  ['a third decimal', buildTransfer('1.005'), 'InstdAmt "1.005"'],
  ['a zero amount', buildTransfer('0'), 'must be greater than 0'],
  [
    'wrong IBAN check digits',
    buildTransfer('1', { 'CdtrAcct/Id/IBAN': 'DE00370400440532013000' }),
    'expected an IBAN',
  ],
  [
    'a non-IBAN creditor account',
    buildTransfer('1', { 'CdtrAcct/Id/IBAN': null, 'CdtrAcct/Id/Othr/Id': '1' }),
    'has no CdtrAcct/Id/IBAN',
  ],
  ['no creditor name', buildTransfer('1', { 'Cdtr/Nm': null }), 'has no Cdtr/Nm'],
  [
    'a direction override in the name',
    buildTransfer('1', { 'Cdtr/Nm': 'A\u202EB' }),
    'direction overrides',
  ],
])('reports %s at its line', (_description, transfer, expectedMessage) => {
  const xml = buildFile(buildTransfer('7'), transfer);
  expect(listFileErrors(parsePaymentFile, xml)).toMatchObject([
    { line: findLine(xml, transfer), message: expect.stringContaining(expectedMessage) },
  ]);
});

test('reports each wrong NbOfTxs and CtrlSum of the header and the blocks', () => {
  const xml = buildPaymentFile(
    [
      buildBlock([buildTransfer('0.10'), buildTransfer('0.20')], { NbOfTxs: 2, CtrlSum: '0.3' }),
      buildBlock([buildTransfer('4')], { NbOfTxs: 3, CtrlSum: '4.001' }),
    ],
    { NbOfTxs: 2, CtrlSum: '4.00' },
  );
  expect(listFileErrors(parsePaymentFile, xml).map(({ message }) => message)).toEqual([
    'GrpHdr/NbOfTxs 2 differs from the transfer count 3',
    'GrpHdr/CtrlSum 4.00 differs from the sum of the amounts 4.3',
    'PmtInf/NbOfTxs 3 differs from the transfer count 1',
    'PmtInf/CtrlSum 4.001 differs from the sum of the amounts 4',
  ]);
});

test('counts an invalid transfer in the control totals', () => {
  const xml = buildPaymentFile([buildBlock([buildTransfer('1.005')])], { CtrlSum: '1.005' });
  expect(listFileErrors(parsePaymentFile, xml)).toHaveLength(1);
});

test.each([
  [
    'no MsgId',
    buildPaymentFile([buildBlock([buildTransfer('1')])], { MsgId: null }),
    'GrpHdr has no MsgId',
  ],
  [
    'no NbOfTxs',
    buildPaymentFile([buildBlock([buildTransfer('1')])], { NbOfTxs: null }),
    'GrpHdr has no NbOfTxs',
  ],
  ['no transfer', buildPaymentFile([]), 'the file has no transfer'],
  [
    'two messages',
    buildFile(buildTransfer('1')).replace(/<Cstmr.*Initn>/s, '$&$&'),
    'several messages',
  ],
  [
    '1,001 transfers',
    buildFile(...Array(1001).fill(buildTransfer('1'))),
    'more than 1000 transfers',
  ],
])('refuses a file with %s', (_description, xml, expectedMessage) => {
  expect(listFileErrors(parsePaymentFile, xml)).toMatchObject([
    { message: expect.stringContaining(expectedMessage) },
  ]);
});

test('accepts 1,000 transfers', () => {
  expect(parseTransfers(buildFile(...Array(1000).fill(buildTransfer('1'))))).toHaveLength(1000);
});

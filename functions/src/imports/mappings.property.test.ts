import { sumAmounts } from '@paraphe/schema';
import fc from 'fast-check';
import { buildTransactions } from './camt053/buildTransactions';
import { parseStatements } from './camt053/parseStatements';
import { parsePaymentFile } from './pain001/parsePaymentFile';
import { buildBlock, buildPaymentFile, buildTransfer } from './testing/paymentXml';
import {
  buildBalance,
  buildEntry,
  buildStatement,
  buildStatementFile,
} from './testing/statementXml';
import { addNamespacePrefix, listFileErrors, parseValidFile } from './testing/xml';

const SETTINGS = { seed: 20_022, numRuns: 300 };

const amountArbitrary = fc
  .bigInt(1n, 10n ** 18n - 1n)
  .map(cents => `${cents / 100n}.${`${cents % 100n}`.padStart(2, '0')}`);
const signedAmountArbitrary = fc
  .tuple(fc.constantFrom('', '-'), amountArbitrary)
  .map(parts => parts.join(''));
const dateArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
  .map(date => date.toISOString().slice(0, 10));
const wordArbitrary = fc.string({ unit: fc.constantFrom(...'aZ0é€ß<>&"\']漢😀'), minLength: 1 });
const textArbitrary = fc
  .array(wordArbitrary, { minLength: 1, maxLength: 5 })
  .map(words => words.join(' '));

/** The ways in which the same document may be saved. */
const formatArbitrary = fc.record({
  prefix: fc.constantFrom('', 'ns0'),
  indentation: fc.constantFrom('', '\n  ', '\r\n\t', '\r'),
  encoding: fc.constantFrom('utf8', 'utf16le'),
  bom: fc.constantFrom('', '\uFEFF'),
});

function encodeFile(xml, { prefix, indentation, encoding, bom }) {
  const prefixedXml = prefix ? addNamespacePrefix(xml, prefix) : xml;
  return Buffer.from(bom + prefixedXml.replaceAll('><', `>${indentation}<`), encoding);
}

const entryArbitrary = fc.record({
  status: fc.constantFrom('BOOK', 'BOOK', 'PDNG'),
  isRepeated: fc.boolean(),
  values: fc.record({
    amount: signedAmountArbitrary,
    bookingDate: dateArbitrary,
    valueDate: dateArbitrary,
    label: textArbitrary,
    counterparty: fc.option(textArbitrary),
  }),
});
const statementArbitrary = fc.record({
  isVersion02: fc.boolean(),
  closingBalance: fc.option(fc.record({ amount: signedAmountArbitrary, date: dateArbitrary }), {
    nil: undefined,
  }),
  entries: fc
    .array(entryArbitrary)
    .map(entries => entries.flatMap(entry => (entry.isRepeated ? [entry, entry] : [entry]))),
});
const statementsArbitrary = fc.array(statementArbitrary, { minLength: 1, maxLength: 3 });

function renderStatement({ isVersion02, closingBalance, entries }) {
  const entryElements = entries.map(({ status, values }) => {
    const party = values.amount.startsWith('-') ? 'Cdtr' : 'Dbtr';
    const namePath = `RltdPties/${party}/${isVersion02 ? 'Nm' : 'Pty/Nm'}`;
    const statusTexts = isVersion02 ? { 'Sts/Cd': null, Sts: status } : { 'Sts/Cd': status };
    return buildEntry(values.amount, {
      texts: {
        ...statusTexts,
        'BookgDt/Dt': values.bookingDate,
        'ValDt/DtTm': `${values.valueDate}T23:59:59-10:00`,
      },
      details: [{ [namePath]: values.counterparty, 'RmtInf/Ustrd': values.label }],
    });
  });
  const balance = closingBalance
    ? buildBalance('CLBD', closingBalance.amount, closingBalance.date)
    : '';
  return buildStatement([balance, ...entryElements]);
}

test('camt.053 returns the generated booked entries and balances in every file format', () => {
  const property = fc.property(statementsArbitrary, formatArbitrary, (statements, format) => {
    const file = encodeFile(buildStatementFile(...statements.map(renderStatement)), format);
    const parsedStatements = parseValidFile(parseStatements, file);

    expect(parsedStatements).toMatchObject(
      statements.map(({ closingBalance, entries }) => ({
        closingBalance,
        entries: entries.filter(({ status }) => status === 'BOOK').map(({ values }) => values),
        skippedCount: entries.filter(({ status }) => status !== 'BOOK').length,
      })),
    );
    for (const statement of parsedStatements) {
      const ids = buildTransactions('accountId', statement).map(({ id }) => id);
      expect(new Set(ids).size).toBe(statement.entries.length);
    }
  });
  fc.assert(property, SETTINGS);
});

const transferArbitrary = fc.record({
  amount: amountArbitrary,
  currency: fc.constantFrom('EUR', 'CHF'),
  beneficiaryName: textArbitrary,
  reference: textArbitrary,
});
const blockArbitrary = fc.record({
  datePath: fc.constantFrom('ReqdExctnDt', 'ReqdExctnDt/Dt'),
  executionDate: dateArbitrary,
  transfers: fc.array(transferArbitrary, { minLength: 1 }),
});
const blocksArbitrary = fc.array(blockArbitrary, { minLength: 1, maxLength: 3 });

function renderBlock({ datePath, executionDate, transfers }) {
  return buildBlock(
    transfers.map(({ amount, currency, beneficiaryName, reference }) =>
      buildTransfer(amount, { 'Cdtr/Nm': beneficiaryName, 'RmtInf/Ustrd': reference }, currency),
    ),
    {
      'ReqdExctnDt/Dt': null,
      [datePath]: executionDate,
      NbOfTxs: transfers.length,
      CtrlSum: sumAmounts(transfers.map(({ amount }) => amount)),
    },
  );
}

test('pain.001 returns the generated transfers in every file format', () => {
  const property = fc.property(blocksArbitrary, formatArbitrary, (blocks, format) => {
    const file = encodeFile(buildPaymentFile(blocks.map(renderBlock)), format);
    expect(parseValidFile(parsePaymentFile, file).blocks).toMatchObject(
      blocks.map(({ executionDate, transfers }) => ({ executionDate, transfers })),
    );
  });
  fc.assert(property, SETTINGS);
});

test('a pain.001 file truncated at any byte is refused as invalidFile', () => {
  const property = fc.property(
    blocksArbitrary,
    formatArbitrary,
    fc.nat(),
    (blocks, format, offset) => {
      const file = encodeFile(buildPaymentFile(blocks.map(renderBlock)), format);
      expect(listFileErrors(parsePaymentFile, file.subarray(0, offset % file.length))).not.toEqual(
        [],
      );
    },
  );
  fc.assert(property, SETTINGS);
});

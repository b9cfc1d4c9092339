import { OTHER_IBAN, OWN_IBAN } from '../testing/statementXml';
import { describeEntry } from './describeEntry';

const PARTIES = { debtorName: 'Debtor', creditorName: 'Creditor' };

test.each([
  [{ direction: 'DBIT' }, [PARTIES], 'Creditor'],
  [{ direction: 'CRDT' }, [PARTIES], 'Debtor'],
  [{ direction: 'CRDT', reversalIndicator: 'true' }, [PARTIES], 'Creditor'],
  [{ direction: 'CRDT', reversalIndicator: 'true' }, [{ debtorName: 'Debtor' }], 'Debtor'],
  [{ direction: 'CRDT' }, [{ ...PARTIES, debtorAccount: OWN_IBAN }], 'Creditor'],
  [{ direction: 'DBIT' }, [{ ...PARTIES, creditorAccount: OWN_IBAN }], 'Debtor'],
  [{ direction: 'CRDT' }, [{ creditorName: 'Creditor' }], null],
  [{ direction: 'CRDT' }, [{ creditorName: 'Creditor', creditorAccount: OTHER_IBAN }], 'Creditor'],
  [{ direction: 'DBIT' }, [PARTIES, PARTIES], 'Creditor'],
  [{ direction: 'DBIT' }, [PARTIES, { creditorName: 'Other' }], null],
  [{ direction: 'DBIT' }, [PARTIES, {}], null],
  [{ direction: 'DBIT' }, [], null],
])('the entry %j with the details %j has the counterparty %j', (entry, details, expectedName) => {
  expect(describeEntry(entry, details, OWN_IBAN).counterparty).toBe(expectedName);
});

test.each([
  [
    { information: 'Transfer' },
    [{ unstructuredRemittance: 'F-1', structuredRemittance: 'RF18' }],
    'F-1',
  ],
  [{}, [{ structuredRemittance: 'RF18', information: 'Transfer' }], 'RF18'],
  [{ information: 'Card' }, [{ information: 'Bakery' }], 'Bakery'],
  [{ information: 'Fees', entryReference: '7' }, [], 'Fees'],
  [{ information: 'Salaries' }, [{ information: 'A' }, { information: 'B' }], 'Salaries'],
  [{}, [{ information: 'A' }, { information: 'B' }, { information: 'A' }, {}], 'A; B'],
  [{ direction: 'DBIT', entryReference: '7' }, [PARTIES], 'Creditor'],
  [{ bankCode: 'PMNT RCDT ESCT' }, [], 'PMNT RCDT ESCT'],
  [{ information: 'Two\n  lines\u0085\u202E' }, [], 'Two lines'],
  [{}, [], '—'],
])('the entry %j with the details %j has the label %j', (entry, details, expectedLabel) => {
  expect(describeEntry(entry, details, OWN_IBAN).label).toBe(expectedLabel);
});

test('truncates a label to 500 code points without splitting a surrogate pair', () => {
  const getLabel = length => describeEntry({ information: '𝔸'.repeat(length) }, [], OWN_IBAN).label;
  expect(getLabel(500)).toBe('𝔸'.repeat(500));
  expect(getLabel(501)).toBe(`${'𝔸'.repeat(499)}…`);
});

import { buildOrderInput } from '../orders/testing/ruleFixtures';
import { computeWarnings } from './computeWarnings';

const KNOWN = {
  lastPaymentToName: buildOrderInput(),
  wasIbanPaid: true,
  wasNamePaidToIban: true,
  largestAmounts: [],
};

const listKinds = (values, history) =>
  computeWarnings(buildOrderInput(values), { ...KNOWN, ...history }).map(({ kind }) => kind);

test.each([
  ['name and IBAN were paid together', [], {}],
  ['only the name was paid', ['ibanChanged'], { wasIbanPaid: false, wasNamePaidToIban: false }],
  ['name and IBAN were paid separately', ['ibanChanged'], { wasNamePaidToIban: false }],
  ['only the IBAN was paid', [], { lastPaymentToName: undefined, wasNamePaidToIban: false }],
  [
    'neither was paid',
    ['newBeneficiary'],
    { lastPaymentToName: undefined, wasIbanPaid: false, wasNamePaidToIban: false },
  ],
])('when %s, returns %j', (_description, expectedKinds, history) => {
  expect(listKinds({}, history)).toEqual(expectedKinds);
});

test.each([
  ['300.00', ['100.00', '90.00', '80.00'], []],
  ['300.01', ['100.00', '90.00', '80.00'], ['unusualAmount']],
  ['9000.00', ['100.00', '90.00'], []],
  ['9999999999999999.96', ['3333333333333333.32', '1.00', '1.00'], []],
  ['9999999999999999.97', ['3333333333333333.32', '1.00', '1.00'], ['unusualAmount']],
])('amount %s after payments of %j returns %j', (amount, largestAmounts, expectedKinds) => {
  expect(listKinds({ amount }, { largestAmounts })).toEqual(expectedKinds);
});

test.each([
  [undefined, []],
  [null, []],
  [{ result: 'match' }, []],
  [{ result: 'unavailable' }, []],
  [{ result: 'noMatch' }, [{ result: 'noMatch', suggestedName: null }]],
  [
    { result: 'closeMatch', suggestedName: 'Silice' },
    [{ result: 'closeMatch', suggestedName: 'Silice' }],
  ],
])('beneficiaryVerification %j returns %j', (beneficiaryVerification, expectedValues) => {
  expect(computeWarnings(buildOrderInput({ beneficiaryVerification }), KNOWN)).toEqual(
    expectedValues.map(values => ({ kind: 'beneficiaryMismatch', level: 'critical', ...values })),
  );
});

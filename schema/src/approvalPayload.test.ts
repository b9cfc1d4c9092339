import { buildApprovalPayload } from './approvalPayload';

const snapshot = {
  id: 'a',
  revision: 2,
  currentStep: 1,
  amount: '10.00',
  currency: 'EUR',
  beneficiaryIban: 'BE68539007547034',
};

test('buildApprovalPayload writes one line per order, with orders and warnings sorted', () => {
  const acknowledgedWarnings = ['possibleDuplicate', 'ibanChanged'];
  expect(
    buildApprovalPayload('session', 'request', [
      { ...snapshot, id: 'b', acknowledgedWarnings },
      snapshot,
    ]),
  ).toBe(
    'approve:session:request\n' +
      'a:2:1:10.00:EUR:BE68539007547034:\n' +
      'b:2:1:10.00:EUR:BE68539007547034:ibanChanged,possibleDuplicate',
  );
});

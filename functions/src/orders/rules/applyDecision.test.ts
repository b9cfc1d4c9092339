import {
  A,
  applyTestDecision,
  B,
  buildDecision,
  buildOrder,
  buildSnapshot,
  C,
  GERMAN_IBAN,
  getErrorCode,
  NOW,
  PREPARER,
} from '../testing/ruleFixtures';
import { applyDecision } from './applyDecision';

const STEPS = [
  [2, A, B],
  [1, C],
];
const WARNED_ORDER = buildOrder(STEPS, { beneficiaryVerification: { result: 'noMatch' } });
const STALE = { revision: 0 };

// Each row also fails every check after the expected one, which fixes their sequence.
test.each([
  ['selfApproval', STALE, PREPARER],
  ['conflict', STALE, C],
  ['conflict', { currentStep: 2 }, C],
  ['conflict', { amount: '1250.01' }, C],
  ['conflict', { currency: 'USD' }, C],
  ['conflict', { beneficiaryIban: GERMAN_IBAN }, C],
  ['notEligible', {}, C],
  ['warningNotAcknowledged', {}, A],
  ['warningNotAcknowledged', { acknowledgedWarnings: ['newBeneficiary', 'ibanChanged'] }, A],
  [null, { acknowledgedWarnings: ['beneficiaryMismatch'] }, A],
])('throws %s for snapshot values %j', (expectedCode, snapshotValues, userId) => {
  const decision = buildDecision(buildSnapshot(WARNED_ORDER, snapshotValues), userId);

  expect(getErrorCode(() => applyDecision(WARNED_ORDER, decision, undefined, NOW))).toBe(
    expectedCode,
  );
});

test.each([
  [null, '2030-03-20T22:59:59.999Z'],
  ['conflict', '2030-03-20T23:00:00.000Z'],
])('throws %s at %s for executionDate 2030-03-20 in Paris', (expectedCode, time) => {
  const order = buildOrder(STEPS);

  expect(
    getErrorCode(() => applyDecision(order, buildDecision(order, A), undefined, new Date(time))),
  ).toBe(expectedCode);
});

test('records only the critical kinds that the order has as acknowledged', () => {
  const snapshot = buildSnapshot(WARNED_ORDER, {
    acknowledgedWarnings: ['ibanChanged', 'beneficiaryMismatch'],
  });

  const { signature } = applyTestDecision(WARNED_ORDER, A, { snapshot });

  expect(signature.acknowledgedWarnings).toEqual(['beneficiaryMismatch']);
});

describe('with a stored signature of the user', () => {
  const { order, signature } = applyTestDecision(buildOrder(STEPS), A);

  test('returns null for the same requestId and decision, also after expiry', () => {
    expect(
      applyDecision(order, buildDecision(order, A), signature, new Date('2031-01-01')),
    ).toBeNull();
  });

  test.each([{ requestId: 'other' }, { decision: 'reject' }])(
    'throws notEligible for %j',
    values => {
      expect(
        getErrorCode(() => applyDecision(order, buildDecision(order, A, values), signature, NOW)),
      ).toBe('notEligible');
    },
  );
});

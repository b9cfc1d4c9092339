import {
  A,
  applyApprovals,
  B,
  buildFacts,
  buildOrder,
  buildOrderInput,
  C,
  D,
  GERMAN_IBAN,
  getErrorCode,
  NOW,
  PREPARER,
} from '../testing/ruleFixtures';
import { applyOrderInput } from './applyOrderInput';

const STEPS = [[2, A, B, C]];
const UNSIGNED_ORDER = buildOrder(STEPS);
const SIGNED_ORDER = applyApprovals(UNSIGNED_ORDER, [A]);

const applyChanges = (order, changes, facts = buildFacts(STEPS), now = NOW) =>
  applyOrderInput(order, buildOrderInput(changes), facts, now);

test.each([
  ['only the preparer', [[1, PREPARER]], []],
  ['an inactive approver', [[2, A, B]], [B]],
  [
    'one user at two steps',
    [
      [1, A],
      [1, A],
    ],
    [],
  ],
  [
    'two users for three steps',
    [
      [1, A, B],
      [1, A, B],
      [1, A, B],
    ],
    [],
  ],
])(
  'throws unsatisfiableCircuit for a circuit that needs %s',
  (_description, steps, inactiveIds) => {
    expect(getErrorCode(() => applyChanges(undefined, {}, buildFacts(steps, inactiveIds)))).toBe(
      'unsatisfiableCircuit',
    );
  },
);

test.each([
  [null, 'pending', '2030-03-20T22:59:59.999Z'],
  ['executionDatePassed', 'pending', '2030-03-20T23:00:00.000Z'],
  [null, 'draft', '2030-03-20T23:00:00.000Z'],
])('throws %s for a new %s order of 2030-03-20 at %s', (expectedCode, status, time) => {
  expect(getErrorCode(() => applyChanges(undefined, { status }, undefined, new Date(time)))).toBe(
    expectedCode,
  );
});

test.each([
  { amount: '1250.01' },
  { currency: 'USD' },
  { beneficiaryName: 'Silices du Rhône' },
  { beneficiaryIban: GERMAN_IBAN },
])('accepts %j before a signature and throws orderLocked after it', changes => {
  expect(applyChanges(UNSIGNED_ORDER, changes).order).toMatchObject({ ...changes, revision: 2 });
  expect(getErrorCode(() => applyChanges(SIGNED_ORDER, changes))).toBe('orderLocked');
});

test.each([
  { reference: 'Corrected' },
  { executionDate: '2030-03-21' },
  { preparerId: D },
  { debitAccountId: D },
  { status: 'draft' },
  { beneficiaryVerification: { result: 'noMatch' } },
])('raises revision and resets the approvals for %j', changes => {
  const { order } = applyChanges(SIGNED_ORDER, changes);

  expect(order).toMatchObject({ ...changes, revision: 2, signatureIds: SIGNED_ORDER.signatureIds });
  expect(order.steps.flatMap(step => step.signerIds)).toEqual([]);
});

test.each(['approved', 'rejected', 'sent', 'expired'])(
  'with status %s, throws conflict for an edit and returns null for identical input',
  status => {
    const order = { ...SIGNED_ORDER, status };

    expect(getErrorCode(() => applyChanges(order, { reference: 'Corrected' }))).toBe('conflict');
    expect(getErrorCode(() => applyChanges(order, { status: 'draft' }))).toBe('conflict');
    expect(applyChanges(order, {}, buildFacts([[1, D]]))).toBeNull();
  },
);

test.each([
  [undefined, 'the same approvers in another sequence', [[2, C, B, A]]],
  [2, 'another approver', [[2, A, B, C, D]]],
  [2, 'another required count', [[1, A, B, C]]],
  [2, 'another step', [...STEPS, [1, D]]],
])(
  'identical input gives revision %s when the circuit has %s',
  (expectedRevision, _description, steps) => {
    expect(applyChanges(SIGNED_ORDER, {}, buildFacts(steps))?.order.revision).toBe(
      expectedRevision,
    );
  },
);

test.each([
  [{ reference: 'Corrected' }, { result: 'match' }],
  [{ beneficiaryVerification: null }, null],
  [{ beneficiaryIban: GERMAN_IBAN }, null],
  [{ beneficiaryName: 'Silices du Rhône' }, null],
])('the edit %j of a verified order gives beneficiaryVerification %j', (changes, expected) => {
  const order = buildOrder(STEPS, { beneficiaryVerification: { result: 'match' } });

  expect(applyChanges(order, changes).order.beneficiaryVerification).toEqual(expected);
});

test('throws orderLocked for an edit of an order with 1,001 signatures', () => {
  const order = { ...SIGNED_ORDER, signatureIds: Array(1001).fill('signature') };

  expect(getErrorCode(() => applyChanges(order, { reference: 'Corrected' }))).toBe('orderLocked');
});

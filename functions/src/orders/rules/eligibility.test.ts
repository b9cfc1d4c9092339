import { A, applyApprovals, B, buildOrder, C, D, NOW, PREPARER } from '../testing/ruleFixtures';
import { getCannotSignReason, listAwaitedSigners, listEligibleSigners } from './eligibility';

test.each([
  ['the preparer', [[1, PREPARER, A]], [], [A]],
  ['an earlier signer of the step', [[2, A, B, C]], [A], [B, C]],
  [
    'the signer of an earlier step',
    [
      [1, A, B],
      [1, A, C],
    ],
    [A],
    [C],
  ],
  [
    'a user listed only at a later step',
    [
      [1, A],
      [1, B],
    ],
    [],
    [A],
  ],
  [
    'the only approver of step 2',
    [
      [1, A, B],
      [1, A],
    ],
    [],
    [B],
  ],
  [
    'two users whom steps 2 and 3 need together',
    [
      [1, A, B, C],
      [1, A, B],
      [1, A, B],
    ],
    [],
    [C],
  ],
  [
    'a user whom a co-signature made indispensable',
    [
      [2, A, B, C],
      [1, A, B],
    ],
    [A],
    [C],
  ],
  [
    'nobody when step 2 has a substitute',
    [
      [1, A, B],
      [1, A, C],
    ],
    [],
    [A, B],
  ],
  ['everybody once the order is approved', [[1, A, B]], [A], []],
])('listEligibleSigners excludes %s', (_description, steps, signerIds, expectedIds) => {
  expect(listEligibleSigners(applyApprovals(buildOrder(steps), signerIds))).toEqual(expectedIds);
});

test('listAwaitedSigners excludes from step 2 the only approver of step 1', () => {
  const order = buildOrder([
    [1, A],
    [1, A, B],
  ]);

  expect(listAwaitedSigners(order, order.steps[1])).toEqual([B]);
});

test.each([
  [null, B, NOW],
  ['notPending', B, new Date('2030-03-20T23:00:00Z')],
  ['ownOrder', PREPARER, NOW],
  ['alreadySigned', A, NOW],
  ['laterStep', C, NOW],
  ['notListed', D, NOW],
])('getCannotSignReason returns %s at step 2', (expectedReason, userId, now) => {
  const order = applyApprovals(
    buildOrder([
      [1, A, D],
      [1, B, C, PREPARER],
      [1, C],
    ]),
    [A],
  );

  expect(getCannotSignReason(order, userId, now)).toBe(expectedReason);
});

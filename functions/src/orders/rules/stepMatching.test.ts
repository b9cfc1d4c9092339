import fc from 'fast-check';
import { canCompleteSteps, findIndispensableIds } from './stepMatching';

/** Hall's theorem: the approvals that stay missing are the largest shortfall of a set of steps. */
function getShortfall(demands, excludedId?) {
  const shortfalls = Array.from({ length: 2 ** demands.length }, (_, mask) => {
    const subset = demands.filter((_demand, index) => mask & (1 << index));
    const candidateIds = new Set(subset.flatMap(demand => [...demand.candidateIds]));
    candidateIds.delete(excludedId);
    return subset.reduce((total, demand) => total + demand.missingCount, 0) - candidateIds.size;
  });
  return Math.max(...shortfalls);
}

test("agrees with Hall's theorem on random steps", () => {
  const userIds = [...'abcdefgh'];
  const demand = fc.record({
    candidateIds: fc.shuffledSubarray(userIds, { maxLength: 5 }).map(ids => new Set(ids)),
    missingCount: fc.nat(3),
  });

  fc.assert(
    fc.property(fc.array(demand, { maxLength: 5 }), demands => {
      const shortfall = getShortfall(demands);
      expect(canCompleteSteps(demands)).toBe(shortfall === 0);
      expect([...findIndispensableIds(demands)].sort()).toEqual(
        userIds.filter(userId => getShortfall(demands, userId) > shortfall),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  [249, false, 249],
  [250, true, 250],
  [251, true, 0],
])(
  '10 steps of 25 among %i approvers: completable is %s, with %i indispensable',
  (approverCount, isCompletable, indispensableCount) => {
    const candidateIds = new Set(Array.from({ length: approverCount }, (_, index) => `${index}`));
    const demands = Array(10).fill({ candidateIds, missingCount: 25 });

    expect(canCompleteSteps(demands)).toBe(isCompletable);
    expect(findIndispensableIds(demands).size).toBe(indispensableCount);
  },
);

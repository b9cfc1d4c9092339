/** A step that still needs `missingCount` approvals from `candidateIds`. */
export interface StepDemand {
  candidateIds: ReadonlySet<string>;
  missingCount: number;
}

interface MatchedStep extends StepDemand {
  assignedIds: string[];
}

/** Searches an augmenting path from `userId`. Each step is visited once, which bounds the depth. */
function assignCandidate(userId: string, unvisitedSteps: Set<MatchedStep>): boolean {
  for (const step of unvisitedSteps) {
    if (!step.candidateIds.has(userId)) continue;
    unvisitedSteps.delete(step);
    const slotIndex =
      step.assignedIds.length < step.missingCount
        ? step.assignedIds.length
        : step.assignedIds.findIndex(assignedId => assignCandidate(assignedId, unvisitedSteps));
    if (slotIndex >= 0) {
      step.assignedIds[slotIndex] = userId;
      return true;
    }
  }
  return false;
}

/** Computes a maximum bipartite matching in which each candidate approves at most one step. */
function matchCandidates(demands: readonly StepDemand[]): {
  steps: MatchedStep[];
  unassignedIds: string[];
} {
  const steps = demands.map((demand): MatchedStep => ({ ...demand, assignedIds: [] }));
  const unassignedIds: string[] = [];
  for (const userId of new Set(demands.flatMap(demand => [...demand.candidateIds]))) {
    if (!assignCandidate(userId, new Set(steps))) unassignedIds.push(userId);
  }
  return { steps, unassignedIds };
}

export function canCompleteSteps(demands: readonly StepDemand[]): boolean {
  return matchCandidates(demands).steps.every(
    step => step.assignedIds.length === step.missingCount,
  );
}

/** Returns the candidates without whom `demands` would get fewer approvals. */
export function findIndispensableIds(demands: readonly StepDemand[]): Set<string> {
  const { steps, unassignedIds } = matchCandidates(demands);
  const saturatedSteps = new Set(steps);
  // A dispensable candidate can replace anyone assigned to a step that lists them, which makes
  // those dispensable in turn: a breadth-first search along alternating paths.
  const dispensableIds = [...unassignedIds];
  for (const userId of dispensableIds) {
    for (const step of saturatedSteps) {
      if (!step.candidateIds.has(userId)) continue;
      saturatedSteps.delete(step);
      dispensableIds.push(...step.assignedIds);
    }
  }
  return new Set([...saturatedSteps].flatMap(step => step.assignedIds));
}

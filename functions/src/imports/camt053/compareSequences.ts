import type { StatementSequence } from './statement';

/**
 * Orders two statements that close on the same date, by the first criterion that both give and that
 * differs. The result is negative when `left` is older, and 0 when the files do not tell.
 */
export function compareSequences(left: StatementSequence, right: StatementSequence): number {
  for (const criterion of ['sequenceNumber', 'createdAtMs', 'pageNumber'] as const) {
    const [leftValue, rightValue] = [left[criterion], right[criterion]];
    if (leftValue && rightValue && leftValue !== rightValue) return leftValue - rightValue;
  }
  return 0;
}

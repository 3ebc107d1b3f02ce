import type { ComparedOperation } from '../../../engine/diff/rows/types';
import type { Severity } from '../../../engine/diff/types';
import { SEVERITIES } from '../../../models/severities';
import type { ObservedDiff } from '../shared/useObservedDiff';

type SeverityCounts = Record<Severity, number>;

/** `group` is the worst severity, unless the operation fails closed. */
export type OperationSummary = {
  operation: ComparedOperation;
  counts: SeverityCounts;
  group: OperationGroup;
};

const GROUPS = ['failsClosed', ...SEVERITIES, 'unchanged'] as const;

export type OperationGroup = (typeof GROUPS)[number];

function getGroup(operation: ComparedOperation, counts: SeverityCounts): OperationGroup {
  if (operation.fault !== null) {
    return 'failsClosed';
  }
  return SEVERITIES.find(severity => counts[severity] > 0) ?? 'unchanged';
}

/** By operation index. Thousands of changes can each reach hundreds of operations. */
function countChanges({ changes, operations }: ObservedDiff, severity: Severity): Uint32Array {
  const counts = new Uint32Array(operations?.length ?? 0);
  for (const { row } of changes.filter(change => change.severity === severity)) {
    row.operationIndexes.forEach(index => counts[index]++);
  }
  return counts;
}

/** Counts the changes that each operation reaches. Those that need attention come first. */
export function listOperationSummaries(diff: ObservedDiff): OperationSummary[] {
  const operations = diff.operations ?? [];
  const breakingCounts = countChanges(diff, 'breaking');
  const reviewCounts = countChanges(diff, 'review');
  const safeCounts = countChanges(diff, 'safe');
  const summaries = operations.map((operation, index) => {
    const counts = {
      breaking: breakingCounts[index],
      review: reviewCounts[index],
      safe: safeCounts[index],
    };
    return { operation, counts, group: getGroup(operation, counts) };
  });
  return summaries.sort(
    (left, right) =>
      GROUPS.indexOf(left.group) - GROUPS.indexOf(right.group) ||
      right.counts.breaking - left.counts.breaking ||
      right.counts.review - left.counts.review,
  );
}

import type { ComparedOperation } from '../../../engine/diff/rows/types';
import type { Severity } from '../../../engine/diff/types';
import type { ObservedDiff } from '../shared/useObservedDiff';

/** An accepted change counts as that, and not under its severity. */
type SeverityCounts = Record<Severity | 'accepted', number>;

/** `group` is the worst severity, unless the operation fails closed. */
export type OperationSummary = {
  operation: ComparedOperation;
  counts: SeverityCounts;
  group: OperationGroup;
};

export const COUNTED_GROUPS = ['breaking', 'review', 'accepted', 'safe'] as const;

const GROUPS = ['failsClosed', ...COUNTED_GROUPS, 'unchanged'] as const;

export type OperationGroup = (typeof GROUPS)[number];

function getGroup(operation: ComparedOperation, counts: SeverityCounts): OperationGroup {
  if (operation.fault !== null) {
    return 'failsClosed';
  }
  return COUNTED_GROUPS.find(group => counts[group] > 0) ?? 'unchanged';
}

/** By operation index. Thousands of changes can each reach hundreds of operations. */
function countChanges(
  { changes, operations }: ObservedDiff,
  group: keyof SeverityCounts,
): Uint32Array {
  const counts = new Uint32Array(operations?.length ?? 0);
  const members = changes.filter(
    ({ severity, state }) => (state.status === 'accepted' ? state.status : severity) === group,
  );
  for (const { row } of members) {
    row.operationIndexes.forEach(index => counts[index]++);
  }
  return counts;
}

/** Counts the changes that each operation reaches. Those that need attention come first. */
export function listOperationSummaries(diff: ObservedDiff): OperationSummary[] {
  const operations = diff.operations ?? [];
  const breakingCounts = countChanges(diff, 'breaking');
  const reviewCounts = countChanges(diff, 'review');
  const acceptedCounts = countChanges(diff, 'accepted');
  const safeCounts = countChanges(diff, 'safe');
  const summaries = operations.map((operation, index) => {
    const counts = {
      breaking: breakingCounts[index],
      review: reviewCounts[index],
      accepted: acceptedCounts[index],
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

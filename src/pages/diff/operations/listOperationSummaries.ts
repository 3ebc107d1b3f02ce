import type { ComparedOperation } from '../../../engine/diff/rows/types';
import type { Severity } from '../../../engine/diff/types';
import { SEVERITIES } from '../shared/listChanges';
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

/** Counts the changes that each operation reaches. Those that need attention come first. */
export function listOperationSummaries(diff: ObservedDiff): OperationSummary[] {
  const operations = diff.operations ?? [];
  const counts = operations.map(() => ({ breaking: 0, review: 0, safe: 0 }));
  for (const { row, severity } of diff.changes) {
    for (const operationIndex of row.operationIndexes) {
      counts[operationIndex][severity] += 1;
    }
  }
  const summaries = operations.map((operation, index) => ({
    operation,
    counts: counts[index],
    group: getGroup(operation, counts[index]),
  }));
  return summaries.sort(
    (left, right) =>
      GROUPS.indexOf(left.group) - GROUPS.indexOf(right.group) ||
      right.counts.breaking - left.counts.breaking ||
      right.counts.review - left.counts.review,
  );
}

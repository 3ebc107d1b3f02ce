import { useMemo } from 'react';
import { getOrInsert } from '../../../engine/collections';
import type { ChangeUse, ComparedOperation } from '../../../engine/diff/rows/types';
import type { ChangeProps } from '../shared/ChangeGate';
import { listPayloadGroups, type PayloadGroup } from '../shared/listPayloadGroups';
import { useChangeDetails } from './useChangeDetails';

export type ReachedOperation = {
  operation: ComparedOperation;
  /** Empty until the details of the change are read. */
  uses: ChangeUse[];
  /** Of the payloads that the change concerns. */
  payloadCount: number;
  /** Of those that the change's row counts, such as the broken ones. */
  leadingCount: number;
};

function countByOperation(groups: PayloadGroup[]): Map<string | undefined, number> {
  const counts = new Map<string | undefined, number>();
  for (const { route } of new Set(groups.flatMap(group => group.results))) {
    const key = route?.operation?.key;
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

function listReachedOperations(props: ChangeProps, uses: ChangeUse[]): ReachedOperation[] {
  const operations = props.diff.operations ?? [];
  const groups = listPayloadGroups(props.change, props.diff.impact);
  const payloadCounts = countByOperation(groups);
  const leadingCounts = countByOperation(groups.slice(0, 1));
  const usesByOperation = new Map<number, ChangeUse[]>();
  for (const use of uses) {
    getOrInsert(usesByOperation, use.operationIndex, () => []).push(use);
  }
  return props.change.row.operationIndexes
    .map(index => ({
      operation: operations[index],
      uses: usesByOperation.get(index) ?? [],
      payloadCount: payloadCounts.get(operations[index].key) ?? 0,
      leadingCount: leadingCounts.get(operations[index].key) ?? 0,
    }))
    .sort(
      (left, right) =>
        right.leadingCount - left.leadingCount || right.payloadCount - left.payloadCount,
    );
}

/** The operations that reach a change, those with the most payloads first. */
export function useReachedOperations({ change, diff }: ChangeProps): ReachedOperation[] {
  const details = useChangeDetails(change);
  const uses = details.status === 'ready' ? details.value.uses : null;
  return useMemo(() => listReachedOperations({ change, diff }, uses ?? []), [change, diff, uses]);
}

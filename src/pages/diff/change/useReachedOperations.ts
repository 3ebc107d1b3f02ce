import { useMemo } from 'react';
import { getOrInsert } from '../../../engine/collections';
import type { ChangeUse, ComparedOperation } from '../../../engine/diff/rows/types';
import type { ChangeProps } from '../shared/ChangeGate';
import { listPayloadGroups, type PayloadGroup } from '../shared/listPayloadGroups';
import { useChangeDetails } from './useChangeDetails';

export type ReachedOperation = {
  operation: ComparedOperation;
  /** The most direct first. Empty until the details of the change are read. */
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

function getFieldLength(use: ChangeUse | undefined): number {
  return use?.field.length ?? 0;
}

function compareOperations(left: ReachedOperation, right: ReachedOperation): number {
  return (
    right.leadingCount - left.leadingCount ||
    right.payloadCount - left.payloadCount ||
    getFieldLength(left.uses.at(0)) - getFieldLength(right.uses.at(0))
  );
}

function listReachedOperations(props: ChangeProps, uses: ChangeUse[]): ReachedOperation[] {
  const operations = props.diff.operations ?? [];
  const groups = listPayloadGroups(props.change, props.diff.impact);
  const payloadCounts = countByOperation(groups);
  const leadingCounts = countByOperation(groups.slice(0, 1));
  const usesByOperation = new Map<number, ChangeUse[]>();
  for (const use of uses
    .slice()
    .sort((left, right) => getFieldLength(left) - getFieldLength(right))) {
    getOrInsert(usesByOperation, use.operationIndex, () => []).push(use);
  }
  return props.change.row.operationIndexes
    .map(index => ({
      operation: operations[index],
      uses: usesByOperation.get(index) ?? [],
      payloadCount: payloadCounts.get(operations[index].key) ?? 0,
      leadingCount: leadingCounts.get(operations[index].key) ?? 0,
    }))
    .sort(compareOperations);
}

/** The operations that reach a change, by their payloads and then by how directly they reach it. */
export function useReachedOperations({ change, diff }: ChangeProps): ReachedOperation[] {
  const details = useChangeDetails(change);
  const uses = details.status === 'ready' ? details.value.uses : null;
  return useMemo(() => listReachedOperations({ change, diff }, uses ?? []), [change, diff, uses]);
}

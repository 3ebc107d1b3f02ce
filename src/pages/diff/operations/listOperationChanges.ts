import { type Change, sortChanges } from '../shared/listChanges';
import type { ObservedDiff } from '../shared/useObservedDiff';

export function listOperationChanges(diff: ObservedDiff, operationKey: string): Change[] {
  const operationIndex = diff.operations?.findIndex(({ key }) => key === operationKey) ?? -1;
  return sortChanges(
    diff.changes.filter(({ row }) => row.operationIndexes.includes(operationIndex)),
  );
}

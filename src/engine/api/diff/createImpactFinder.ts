import { getOrInsert } from '../../collections';
import { SIDES, type Sides } from '../../schema/comparison/sides';
import { getRoutedOperation } from '../findRoutes';
import type { Operation } from '../types';
import type { OperationChange } from './changes';
import type { OperationComparison } from './OperationComparison';

type RowChange = OperationChange & { rowIndex: number };

/** `groups` has the changes of each row. */
export function createImpactFinder(
  operationPairs: Sides<Operation | null>[],
  groups: OperationChange[][],
): OperationComparison['findImpact'] {
  const changesByOperation = new Map<Operation | null, RowChange[]>();
  groups.forEach((group, rowIndex) => {
    for (const change of group) {
      const pair = change.operationIndex === null ? null : operationPairs[change.operationIndex];
      for (const operation of SIDES.flatMap(side => pair?.[side] ?? [])) {
        getOrInsert(changesByOperation, operation, () => []).push({ ...change, rowIndex });
      }
    }
  });

  return ({ exchange }, routes, isUnexplained = false) => {
    const payload = { exchange, routes, isUnexplained };
    const entryIndexes = new Set<number>();
    const carriedIndexes = new Set<number>();
    const changes = SIDES.flatMap(
      side => changesByOperation.get(getRoutedOperation(routes[side])) ?? [],
    );
    for (const { subject, finding, rowIndex } of changes) {
      const isCarried = subject.isCarriedBy(payload);
      if (isCarried) {
        carriedIndexes.add(rowIndex);
      }
      if (finding.affects?.(payload, isCarried)) {
        entryIndexes.add(rowIndex);
      }
    }
    return { entryIndexes: Array.from(entryIndexes), carriedIndexes: Array.from(carriedIndexes) };
  };
}

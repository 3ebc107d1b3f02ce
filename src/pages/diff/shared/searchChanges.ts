import type { ComparedOperation } from '../../../engine/diff/rows/types';
import { createWordMatcher } from '../../shared/search/createWordMatcher';
import type { Change } from './listChanges';

/** The changes whose own text matches, or the label of one of whose operations does. */
export function searchChanges(
  changes: Change[],
  operations: ComparedOperation[],
  searchText: string,
): Change[] {
  if (searchText.trim() === '') {
    return changes;
  }
  const isMatch = createWordMatcher(searchText);
  const operationMatches = operations.map(operation => isMatch(operation.label));
  const hasOperationMatch = operationMatches.includes(true);
  return changes.filter(
    ({ row }) =>
      isMatch(`${row.field} ${row.message} ${row.keyword} ${row.direction ?? ''}`) ||
      (hasOperationMatch && row.operationIndexes.some(index => operationMatches[index])),
  );
}

import type { ComparedOperation } from '../../../engine/diff/rows/types';
import { normalizeSearchText } from '../../shared/search/normalizeSearchText';
import type { Change } from './listChanges';

/** Tests whether a text contains every word of `searchText`, in any order. */
export function createSearchTest(searchText: string): (text: string) => boolean {
  const terms = normalizeSearchText(searchText).split(/\s+/);
  return text => {
    const normalizedText = normalizeSearchText(text);
    return terms.every(term => normalizedText.includes(term));
  };
}

/** The changes whose own text matches, or the label of one of whose operations does. */
export function searchChanges(
  changes: Change[],
  operations: ComparedOperation[],
  searchText: string,
): Change[] {
  if (searchText.trim() === '') {
    return changes;
  }
  const isMatch = createSearchTest(searchText);
  const operationMatches = operations.map(operation => isMatch(operation.label));
  const hasOperationMatch = operationMatches.includes(true);
  return changes.filter(
    ({ row }) =>
      isMatch(`${row.field} ${row.message} ${row.keyword} ${row.direction ?? ''}`) ||
      (hasOperationMatch && row.operationIndexes.some(index => operationMatches[index])),
  );
}

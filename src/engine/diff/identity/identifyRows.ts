import { getOrInsert } from '../../collections';
import type { DiffRow, IdentifiedRow } from '../rows/types';
import type { ChangeDescription } from './createChangeDescriber';
import { hashParts, listSortedTexts } from './hashParts';

/** Rows at one location are told apart by their values, and equal ones by their order. */
function separateIdentities(rows: IdentifiedRow[]): void {
  const counts = new Map<string, number>();
  for (const row of rows) {
    const count = counts.get(row.fingerprint) ?? 0;
    counts.set(row.fingerprint, count + 1);
    row.identity = hashParts([row.identity, row.fingerprint, String(count)]);
  }
}

/** `descriptions` has one item for each of `rows`. */
export function identifyRows(rows: DiffRow[], descriptions: ChangeDescription[]): IdentifiedRow[] {
  const rowsByIdentity = new Map<string, IdentifiedRow[]>();
  const identifiedRows = rows.map((row, index) => {
    const { locations, values, exemptions = [] } = descriptions[index];
    const identity = hashParts(listSortedTexts(locations));
    const fingerprint = hashParts([row.role, row.isUnchecked ?? false, listSortedTexts(values)]);
    const scope = {
      operationCount: row.operationIndexes.length,
      exemptions: listSortedTexts(exemptions),
    };
    const identifiedRow = { ...row, identity, fingerprint, scope };
    getOrInsert(rowsByIdentity, identity, () => []).push(identifiedRow);
    return identifiedRow;
  });
  Array.from(rowsByIdentity.values())
    .filter(group => group.length > 1)
    .forEach(separateIdentities);
  return identifiedRows;
}

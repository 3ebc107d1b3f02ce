import type { DiffRow } from '../../../engine/diff/rows/types';
import type { ChangeTarget } from '../../../store/state/navigationTypes';
import type { Change } from './listChanges';

export function createChangeTarget({ row, rowIndex }: Change): ChangeTarget {
  return { rowIndex, field: row.field, keyword: row.keyword, key: row.key };
}

/** Back can return to a change after a schema was edited, which moves or removes rows. */
export function findChange(changes: Change[], target: ChangeTarget): Change | undefined {
  const isMatch = ({ field, keyword, key }: DiffRow): boolean =>
    field === target.field && keyword === target.keyword && key === target.key;
  const matches = changes.filter(change => isMatch(change.row));
  return matches.find(change => change.rowIndex === target.rowIndex) ?? matches.at(0);
}

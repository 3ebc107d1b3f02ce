import type { DiffRow } from './types';

/** Nothing is safe that could not be checked. `reason` is text for users that follows "because". */
export function markUnchecked(row: DiffRow, reason: string): DiffRow {
  const consequence = `Its effect was not checked, because ${reason}.`;
  return row.severity === 'safe'
    ? { ...row, severity: 'review', consequence, isUnchecked: true }
    : row;
}

import type { DiffRow, RowCategory } from '../../../engine/diff/rows/types';
import type { Severity } from '../../../engine/diff/types';
import {
  type DiffImpact,
  type EntryImpact,
  getRowSeverity,
  listExercisingPayloadIds,
} from '../../../models/diffImpact';

/** A row with what the replay observed. `impact` is undefined when it concerns no payload. */
export type Change = {
  row: DiffRow;
  rowIndex: number;
  severity: Severity;
  impact: EntryImpact | undefined;
};

/** In display order. */
export const CATEGORY_TITLES: Record<RowCategory, string> = {
  operations: 'Operations',
  parameters: 'Parameters',
  required: 'Required',
  type: 'Type',
  constraint: 'Constraint',
};

export const SEVERITIES: readonly Severity[] = ['breaking', 'review', 'safe'];

const CATEGORIES = Object.keys(CATEGORY_TITLES);

/** Only such a row can have an example, or be passed by a payload. */
export function concernsBodyValidation({ category, direction }: DiffRow): boolean {
  return direction !== null && category !== 'operations' && category !== 'parameters';
}

export function countAffectedPayloads({ row, impact }: Change): number {
  return listExercisingPayloadIds(row, impact).length;
}

function compareChanges(left: Change, right: Change): number {
  return (
    CATEGORIES.indexOf(left.row.category) - CATEGORIES.indexOf(right.row.category) ||
    SEVERITIES.indexOf(left.severity) - SEVERITIES.indexOf(right.severity) ||
    countAffectedPayloads(right) - countAffectedPayloads(left) ||
    left.rowIndex - right.rowIndex
  );
}

/** Orders by category, then by severity, then by the count of affected payloads. */
export function listChanges(rows: DiffRow[], impact: DiffImpact): Change[] {
  return rows
    .map((row, rowIndex) => ({
      row,
      rowIndex,
      severity: getRowSeverity(row, impact[rowIndex]),
      impact: impact[rowIndex],
    }))
    .sort(compareChanges);
}

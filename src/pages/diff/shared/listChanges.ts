import { getOrInsert } from '../../../engine/collections';
import type { DiffRow, RowCategory } from '../../../engine/diff/rows/types';
import type { Severity } from '../../../engine/diff/types';
import {
  type DiffImpact,
  type EntryImpact,
  getRowSeverity,
  listExercisingPayloadIds,
} from '../../../models/diffImpact';
import { SEVERITIES } from '../../../models/severities';

/** A row with what the replay observed. `impact` is undefined when it concerns no payload. */
export type Change = {
  row: DiffRow;
  rowIndex: number;
  severity: Severity;
  impact: EntryImpact | undefined;
};

/** In display order, among groups whose first changes rank the same. */
export const CATEGORY_TITLES: Record<RowCategory, string> = {
  operations: 'Operations',
  parameters: 'Parameters',
  required: 'Required',
  type: 'Type',
  constraint: 'Constraint',
};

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
    SEVERITIES.indexOf(left.severity) - SEVERITIES.indexOf(right.severity) ||
    countAffectedPayloads(right) - countAffectedPayloads(left) ||
    CATEGORIES.indexOf(left.row.category) - CATEGORIES.indexOf(right.row.category) ||
    left.rowIndex - right.rowIndex
  );
}

/** Orders by severity and then by affected payloads. Each category stays together, at its first change. */
export function sortChanges(changes: Change[]): Change[] {
  const groups = new Map<RowCategory, Change[]>();
  for (const change of changes.slice().sort(compareChanges)) {
    getOrInsert(groups, change.row.category, () => []).push(change);
  }
  return Array.from(groups.values()).flat();
}

/** `severityImpact` decides the severities. It is `impact`, unless the replay is stale. */
export function listChanges(
  rows: DiffRow[],
  impact: DiffImpact,
  severityImpact = impact,
): Change[] {
  return sortChanges(
    rows.map((row, rowIndex) => ({
      row,
      rowIndex,
      severity: getRowSeverity(row, severityImpact[rowIndex]),
      impact: impact[rowIndex],
    })),
  );
}

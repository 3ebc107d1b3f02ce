import { getOrInsert } from '../../../engine/collections';
import type {
  DiffRow,
  FormattedDiff,
  IdentifiedRow,
  RowCategory,
} from '../../../engine/diff/rows/types';
import type { Severity } from '../../../engine/diff/types';
import {
  type ChangeState,
  isDiffChecked,
  isRowChecked,
  matchAcceptances,
  type Review,
} from '../../../models/acceptance';
import {
  type DiffImpact,
  type EntryImpact,
  getRowSeverity,
  listExercisingPayloadIds,
} from '../../../models/diffImpact';
import { SEVERITIES } from '../../../models/severities';
import {
  countExercisingPayloads,
  type FullScan,
  getScannedSeverity,
  indexScannedChanges,
  type ScannedChange,
} from '../../../models/storedScan';

/** A row with what the replay and the scan observed. Each is undefined without a payload. */
export type Change = {
  row: IdentifiedRow;
  rowIndex: number;
  severity: Severity;
  impact: EntryImpact | undefined;
  scanned: ScannedChange | undefined;
  state: ChangeState;
  /** True while it counts against the outcome, unless it fails closed. */
  canAccept: boolean;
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

export function countAffectedPayloads({ row, impact, scanned }: Change): number {
  const payloadCount = listExercisingPayloadIds(row, impact).length;
  return countExercisingPayloads({ payloadCount, scanned });
}

/** A selection can accept it, or withdraw its acceptance. */
export function isSelectable({ canAccept, state }: Change): boolean {
  return canAccept || state.status !== 'open';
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
  diff: FormattedDiff,
  review: Review,
  scan: FullScan | null,
  impact: DiffImpact,
  severityImpact = impact,
): Change[] {
  const states = matchAcceptances(diff.rows, review);
  const isChecked = isDiffChecked(diff);
  const scannedChanges = indexScannedChanges(scan);
  const changes = diff.rows.map((row, rowIndex): Change => {
    const state = states[rowIndex];
    const scanned = scannedChanges.get(rowIndex);
    const severity = getScannedSeverity(getRowSeverity(row, severityImpact[rowIndex]), scanned);
    // A change that is safe for readers can still cause regressions of outgoing payloads.
    const needsDecision =
      severity !== 'safe' ||
      Boolean(severityImpact[rowIndex]?.brokenPayloadIds.length || scanned?.brokenCount);
    const canAccept =
      isChecked && isRowChecked(row) && needsDecision && state.status !== 'accepted';
    return { row, rowIndex, severity, impact: impact[rowIndex], scanned, state, canAccept };
  });
  return sortChanges(changes);
}

import { SEVERITY_APPEARANCE } from '../../../Components/verdicts/outcomeAppearance';
import type { ComparedOperation, DiffRow } from '../../../engine/diff/rows/types';
import { capitalize } from '../../../engine/text/capitalize';
import { formatQuantity } from '../../../models/formatCount';
import type { Tone } from '../../../theme/tones';
import {
  explainMissingPayloads,
  explainUncheckedRow,
  needsPayloads,
} from './explainMissingPayloads';
import { type Change, countAffectedPayloads, concernsBodyValidation } from './listChanges';
import { listPayloadGroups, listScannedGroups, type ScannedGroup } from './listPayloadGroups';
import type { ObservedDiff } from './useObservedDiff';

export type Note = { text: string; tone: Tone };

const GROUP_TONES: (Tone | null)[] = ['danger', 'warning', 'info', null];

function formatOperations(row: DiffRow, operations: ComparedOperation[] | null): string {
  const { operationIndexes, field } = row;
  if (operations === null) {
    return '';
  }
  if (operationIndexes.length === 0) {
    return 'no operation uses it';
  }
  if (operationIndexes.length > 1) {
    return formatQuantity(operationIndexes.length, 'operation');
  }
  const { label } = operations[operationIndexes[0]];
  return field.startsWith(label) ? '' : label;
}

/** The first group of the corpus or of the scan: the more severe one, or else the larger one. */
function findMainGroup(change: Change, diff: ObservedDiff): ScannedGroup | undefined {
  const groups = [
    ...listPayloadGroups(change, diff.impact)
      .slice(0, 1)
      .map(group => ({ ...group, count: group.results.length })),
    ...listScannedGroups(change, diff.operations !== null).slice(0, 1),
  ];
  const getRank = ({ tone }: ScannedGroup): number => GROUP_TONES.indexOf(tone);
  return groups.sort(
    (left, right) => getRank(left) - getRank(right) || right.count - left.count,
  )[0];
}

function describeTraffic(change: Change, diff: ObservedDiff): Note {
  const { row, severity } = change;
  const uncheckedReason = explainUncheckedRow(row, diff);
  if (uncheckedReason !== null) {
    return { text: uncheckedReason, tone: row.failClosedSide === null ? 'neutral' : 'warning' };
  }
  const group = findMainGroup(change, diff);
  if (group === undefined) {
    const isExplained = diff.impact.status === 'ready' && needsPayloads(row);
    return { text: isExplained ? explainMissingPayloads(row, diff) : '', tone: 'neutral' };
  }
  if (group.tone !== null) {
    return { text: group.text, tone: group.tone };
  }
  if (severity !== 'safe' && countAffectedPayloads(change) > 0) {
    return { text: group.text, tone: SEVERITY_APPEARANCE[severity].tone };
  }
  const hasPassed = severity !== 'safe' && concernsBodyValidation(row);
  return { text: hasPassed ? `${group.text}, none breaks` : group.text, tone: 'neutral' };
}

/** For example "6 operations · 143 responses carry it". The text is empty when nothing is known. */
export function describeReach(change: Change, diff: ObservedDiff): Note {
  const { text, tone } = describeTraffic(change, diff);
  const parts = [formatOperations(change.row, diff.operations), text].filter(Boolean);
  return { text: capitalize(parts.join(' · ')), tone };
}

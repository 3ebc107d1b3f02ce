import { SEVERITY_APPEARANCE } from '../../../Components/verdicts/outcomeAppearance';
import type { ComparedOperation, DiffRow } from '../../../engine/diff/rows/types';
import { capitalize } from '../../../engine/text/capitalize';
import { formatQuantity } from '../../../models/formatCount';
import type { Tone } from '../../../theme/tones';
import type { Change } from './listChanges';
import { listPayloadGroups } from './listPayloadGroups';
import type { ObservedDiff } from './useObservedDiff';

type Note = { text: string; tone: Tone };

function formatOperations(row: DiffRow, operations: ComparedOperation[] | null): string {
  const { operationIndexes, field } = row;
  if (operations === null) {
    return '';
  }
  if (operationIndexes.length !== 1) {
    return formatQuantity(operationIndexes.length, 'operation');
  }
  const { label } = operations[operationIndexes[0]];
  return field.startsWith(label) ? '' : label;
}

/** Why a change has no payloads, in lower case. It is empty while no replay describes the inputs. */
export function explainMissingPayloads(row: DiffRow, diff: ObservedDiff): string {
  const { operations, impact } = diff;
  if (row.failClosedSide !== null) {
    return `makes the ${row.failClosedSide} fail closed`;
  }
  if (impact.status === 'failsClosed') {
    return 'impact unknown';
  }
  if (impact.status !== 'ready') {
    return '';
  }
  if (operations !== null && row.operationIndexes.some(index => operations[index].fault !== null)) {
    return 'not fully checked';
  }
  if (row.category === 'parameters') {
    return 'values are not replayed';
  }
  return row.category === 'operations' ? 'no payload shows it' : 'no payload has it';
}

function describeTraffic(change: Change, diff: ObservedDiff): Note {
  const group = listPayloadGroups(change, diff.impact).at(0);
  if (group === undefined) {
    const tone = change.row.failClosedSide === null ? 'neutral' : 'warning';
    return { text: explainMissingPayloads(change.row, diff), tone };
  }
  const severityTone =
    change.severity === 'safe' ? 'neutral' : SEVERITY_APPEARANCE[change.severity].tone;
  return { text: group.text, tone: group.tone ?? severityTone };
}

/** For example "6 operations · 143 responses carry it". The text is empty when nothing is known. */
export function describeReach(change: Change, diff: ObservedDiff): Note {
  const { text, tone } = describeTraffic(change, diff);
  const parts = [formatOperations(change.row, diff.operations), text].filter(Boolean);
  return { text: capitalize(parts.join(' · ')), tone };
}

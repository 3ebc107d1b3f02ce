import type { DiffRow } from '../../../engine/diff/rows/types';
import { CHECKED_FORMATS } from '../../../engine/schema/formats/checkedFormats';
import type { ObservedDiff } from './useObservedDiff';

function isUncheckedFormatChange(row: DiffRow, checksFormats: boolean): boolean {
  const isChecked = (text: string | null): boolean =>
    checksFormats && CHECKED_FORMATS.has(text?.slice(1, -1));
  return row.keyword === 'format' && ![row.beforeText, row.afterText].some(isChecked);
}

/** Why no replay can show the effect of a row, in lower case. Null when one can. */
export function explainUncheckedRow(row: DiffRow, diff: ObservedDiff): string | null {
  const { failClosedSide } = row;
  if (failClosedSide !== null) {
    return diff.operations === null
      ? `makes the ${failClosedSide} fail closed`
      : `fails closed in the ${failClosedSide}`;
  }
  if (diff.impact.status === 'failsClosed') {
    return 'impact unknown';
  }
  if (row.isIgnored) {
    return 'ignored beside $ref, but some validators apply it';
  }
  return isUncheckedFormatChange(row, diff.checksFormats) ? 'format is not checked' : null;
}

/** Why no payload can ever have the value that a row changes, in lower case. Null when one can. */
export function explainUnreplayedRow({ category, nonJsonBodies }: DiffRow): string | null {
  if (category === 'parameters') {
    return 'values are not replayed';
  }
  return nonJsonBodies === 'all' ? 'not replayed: the body is not JSON' : null;
}

/** False for an addition or a deprecation outside the schemas, which no payload could contradict. */
export function needsPayloads({ category, severity }: DiffRow): boolean {
  return category !== 'operations' || severity !== 'safe';
}

/** Why the current replay has no payload for a row that it can check, in lower case. */
export function explainMissingPayloads(
  row: DiffRow,
  { operations, scanStatus }: ObservedDiff,
): string {
  if (operations !== null && row.operationIndexes.some(index => operations[index].fault !== null)) {
    return 'not fully checked';
  }
  if (scanStatus === 'uncounted') {
    return explainUnreplayedRow(row) ?? 'not in the corpus';
  }
  const hasScan = scanStatus === 'counted';
  // A scan does not record which incoming payloads have a field and still pass.
  if (hasScan && row.nonJsonBodies === undefined) {
    return explainUnreplayedRow(row) ?? 'not in the corpus, and breaks no scanned payload';
  }
  // A call without a JSON body leaves no payload, so the traffic may have had such a call.
  if (row.category === 'operations') {
    return 'not seen in calls with a JSON body';
  }
  const absence =
    row.nonJsonBodies === 'some'
      ? `no JSON payload ${hasScan ? 'breaks' : 'has it'}, and other bodies are not replayed`
      : 'no payload has it';
  return explainUnreplayedRow(row) ?? absence;
}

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

/** Why the current replay has no payload for a row that it can check, in lower case. */
export function explainMissingPayloads(row: DiffRow, { operations }: ObservedDiff): string {
  if (operations !== null && row.operationIndexes.some(index => operations[index].fault !== null)) {
    return 'not fully checked';
  }
  if (row.category === 'parameters') {
    return 'values are not replayed';
  }
  return row.category === 'operations' ? 'no payload shows it' : 'no payload has it';
}

import { getValueTextType } from '../../../../engine/json/parsing/getValueTextType';
import type { EditOperation } from '../../../../engine/patch/applyEdit';
import type { ValueRow } from '../../../../engine/payloadTree/types';
import { formatChildCount } from '../rows/rowTexts';

/**
 * `shownText` is the source text that the form started with, or null if it started blank. An edited
 * container is written as typed, because laying it out would change bytes that were not edited.
 */
export function createReplaceOperation(
  path: string,
  shownText: string | null,
  valueText: string,
): EditOperation {
  if (shownText === null || getValueTextType(shownText) !== getValueTextType(valueText)) {
    return { op: 'replace', path, valueText };
  }
  // An input inserts a line feed, whatever the line endings of its text.
  const typedText = shownText.includes('\r\n') ? valueText.replace(/\r?\n/g, '\r\n') : valueText;
  return { op: 'replace', path, valueText: typedText, sourceFormatting: {} };
}

/** What is lost when the value of `row` is replaced by one that was not derived from it. */
export function describeDiscardedValue(row: ValueRow): string {
  return row.childCount > 0
    ? `This discards its ${formatChildCount(row)}.`
    : `This discards the whole ${row.type}.`;
}

import { formatJson } from '../../engine/json/display/formatJson';
import { MAX_DOCUMENT_BYTES } from '../../engine/limits';
import { getUtf8Length } from '../../engine/text/textLength';

/** Indents `compactText` for reading, unless that would take it over the size limit. */
export function indentConvertedJson(compactText: string): string {
  if (compactText.length > MAX_DOCUMENT_BYTES) {
    return compactText;
  }
  const result = formatJson(`${compactText}\n`);
  return result.ok && getUtf8Length(result.text) <= MAX_DOCUMENT_BYTES ? result.text : compactText;
}

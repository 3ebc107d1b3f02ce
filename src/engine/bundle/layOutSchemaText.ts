import { COMPACT_LAYOUT, INDENTED_LAYOUT, layOutJson } from '../json/display/layOutJson';
import { parseJson } from '../json/parsing/parseJson';
import { BYTES_PER_MEGABYTE, DOCUMENT_LIMIT_LABEL, MAX_DOCUMENT_BYTES } from '../limits';
import { getUtf8Length } from '../text/textLength';

/** Indents a generated schema, unless only its compact form is within the size limit. */
export function layOutSchemaText(
  text: string,
): { ok: true; text: string } | { ok: false; reason: string } {
  const parseResult = parseJson(text);
  if (!parseResult.ok) {
    return {
      ok: false,
      reason: `The combined schema cannot be used: ${parseResult.error.message}`,
    };
  }
  for (const layout of [INDENTED_LAYOUT, COMPACT_LAYOUT]) {
    const resultText = layOutJson(text, layout);
    // The final line break takes one more byte.
    if (resultText !== null && getUtf8Length(resultText) < MAX_DOCUMENT_BYTES) {
      return { ok: true, text: `${resultText}\n` };
    }
  }
  const size = (Math.ceil((10 * getUtf8Length(text)) / BYTES_PER_MEGABYTE) / 10).toFixed(1);
  return {
    ok: false,
    reason: `The combined schema is ${size} MB. The limit is ${DOCUMENT_LIMIT_LABEL}.`,
  };
}

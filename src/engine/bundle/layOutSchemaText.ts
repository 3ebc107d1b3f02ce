import { getUtf8Length } from '../json/getUtf8Length';
import { type Layout, layOutJson } from '../json/layOutJson';
import { parseJson } from '../json/parseJson';
import { MAX_DOCUMENT_BYTES } from '../limits';

const INDENTED_LAYOUT: Layout = { lineStart: '\n', indentUnit: '  ', colon: ': ', comma: ',' };
const COMPACT_LAYOUT: Layout = { lineStart: '', indentUnit: '', colon: ':', comma: ',' };
const BYTES_PER_MEGABYTE = 1024 * 1024;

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
  let sizeBytes = 0;
  for (const layout of [INDENTED_LAYOUT, COMPACT_LAYOUT]) {
    const resultText = `${layOutJson(text, layout)}\n`;
    sizeBytes = getUtf8Length(resultText);
    if (sizeBytes <= MAX_DOCUMENT_BYTES) {
      return { ok: true, text: resultText };
    }
  }
  const size = (Math.ceil((10 * sizeBytes) / BYTES_PER_MEGABYTE) / 10).toFixed(1);
  const limit = MAX_DOCUMENT_BYTES / BYTES_PER_MEGABYTE;
  return { ok: false, reason: `The combined schema is ${size} MB. The limit is ${limit} MB.` };
}

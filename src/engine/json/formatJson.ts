import { layOutJson } from './layOutJson';
import { parseJson } from './parseJson';
import type { ParseError } from './types';

export type FormatResult = { ok: true; text: string } | { ok: false; error: ParseError };

/**
 * Indents by two spaces. Number spelling, string escapes, member order, the line-ending style and
 * the presence of a final line break stay as they are.
 */
export function formatJson(text: string): FormatResult {
  const result = parseJson(text);
  if (!result.ok) {
    return result;
  }
  const lineBreak = /\r\n?|\n/.exec(text)?.[0] ?? '\n';
  const finalLineBreak = text.endsWith('\n') || text.endsWith('\r') ? lineBreak : '';
  const layout = { lineStart: lineBreak, indentUnit: '  ', colon: ': ', comma: ',' };
  return { ok: true, text: layOutJson(text, layout) + finalLineBreak };
}

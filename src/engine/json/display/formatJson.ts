import { DOCUMENT_LIMIT_LABEL } from '../../limits';
import { LINE_BREAK } from '../../text/lineIndex';
import { parseJson } from '../parsing/parseJson';
import type { ParseError } from '../types';
import { INDENTED_LAYOUT, layOutJson } from './layOutJson';

type FormatJsonResult = { ok: true; text: string } | { ok: false; error: ParseError };

/**
 * Indents by two spaces. Number spelling, string escapes, member order, the line-ending style and
 * the presence of a final line break stay as they are.
 */
export function formatJson(text: string): FormatJsonResult {
  const result = parseJson(text);
  if (!result.ok) {
    return result;
  }
  const lineBreak = LINE_BREAK.exec(text)?.[0] ?? '\n';
  const finalLineBreak = text.endsWith('\n') || text.endsWith('\r') ? lineBreak : '';
  const layout = { ...INDENTED_LAYOUT, lineStart: lineBreak };
  const formattedText = layOutJson(text, layout);
  if (formattedText === null) {
    const message = `Formatted, the text would exceed the limit of ${DOCUMENT_LIMIT_LABEL}`;
    return { ok: false, error: { line: 1, column: 1, startOffset: 0, endOffset: 0, message } };
  }
  return { ok: true, text: formattedText + finalLineBreak };
}

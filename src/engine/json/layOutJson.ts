import { skipWhitespace } from './scanner';
import { readToken } from './tokenizeLine';

export type Layout = {
  /** A line break and the indentation of the value's first line, or '' for a single line. */
  lineStart: string;
  indentUnit: string;
  colon: string;
  comma: string;
};

/** Replaces the whitespace of a valid text. Every token keeps its spelling. */
export function layOutJson(text: string, layout: Layout): string {
  const lineStarts = [layout.lineStart];
  const parts: string[] = [];
  let depth = 0;
  let offset = skipWhitespace(text, 0);
  while (offset < text.length) {
    const { endOffset } = readToken(text, offset);
    const token = text.slice(offset, endOffset);
    offset = skipWhitespace(text, endOffset);
    const isOpeningBracket = token === '{' || token === '[';
    if (isOpeningBracket && (text[offset] === '}' || text[offset] === ']')) {
      parts.push(token, text[offset]);
      offset = skipWhitespace(text, offset + 1);
    } else if (isOpeningBracket) {
      depth++;
      lineStarts[depth] ??= lineStarts[depth - 1] + layout.indentUnit;
      parts.push(token, lineStarts[depth]);
    } else if (token === '}' || token === ']') {
      depth--;
      parts.push(lineStarts[depth], token);
    } else if (token === ',') {
      parts.push(layout.comma, lineStarts[depth]);
    } else {
      parts.push(token === ':' ? layout.colon : token);
    }
  }
  return parts.join('');
}

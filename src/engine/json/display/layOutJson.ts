import { MAX_DOCUMENT_BYTES } from '../../limits';
import { isOpeningBracket, skipWhitespace } from '../parsing/scanner';
import { readToken } from './tokenizeLine';

export type JsonLayout = {
  /** A line break and the indentation of the value's first line, or '' for a single line. */
  lineStart: string;
  indentUnit: string;
  colon: string;
  comma: string;
};

export const INDENTED_LAYOUT: JsonLayout = {
  lineStart: '\n',
  indentUnit: '  ',
  colon: ': ',
  comma: ',',
};

export const COMPACT_LAYOUT: JsonLayout = { lineStart: '', indentUnit: '', colon: ':', comma: ',' };

/**
 * Replaces the whitespace of a valid text. Every token keeps its spelling. Returns null as soon as
 * the result is too long for a document, since indentation can multiply the length.
 */
export function layOutJson(text: string, layout: JsonLayout): string | null {
  const lineStarts = [layout.lineStart];
  const parts: string[] = [];
  let length = 0;
  let depth = 0;
  let offset = skipWhitespace(text, 0);
  while (offset < text.length) {
    const { endOffset } = readToken(text, offset);
    let part = text.slice(offset, endOffset);
    offset = skipWhitespace(text, endOffset);
    if (isOpeningBracket(part) && (text[offset] === '}' || text[offset] === ']')) {
      part += text[offset];
      offset = skipWhitespace(text, offset + 1);
    } else if (isOpeningBracket(part)) {
      depth++;
      lineStarts[depth] ??= lineStarts[depth - 1] + layout.indentUnit;
      part += lineStarts[depth];
    } else if (part === '}' || part === ']') {
      depth--;
      part = lineStarts[depth] + part;
    } else if (part === ',') {
      part = layout.comma + lineStarts[depth];
    } else if (part === ':') {
      part = layout.colon;
    }
    length += part.length;
    if (length > MAX_DOCUMENT_BYTES) {
      return null;
    }
    parts.push(part);
  }
  return parts.join('');
}

/** Removes the whitespace between the tokens of a valid text that is within the size limit. */
export function compactJson(text: string): string {
  const compactText = layOutJson(text, COMPACT_LAYOUT);
  if (compactText === null) {
    throw new Error(`A text of length ${text.length} exceeds the size limit without whitespace`);
  }
  return compactText;
}

import { MAX_DOCUMENT_BYTES } from '../../limits';
import { isOpeningBracket, skipString, skipWhitespace, skipWord } from '../parsing/scanner';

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

function skipToken(text: string, offset: number): number {
  const character = text[offset];
  if (character === '"') {
    return skipString(text, offset);
  }
  return '{}[],:'.includes(character) ? offset + 1 : Math.max(skipWord(text, offset), offset + 1);
}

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
  /** The text from here to `offset` has the layout already, and is not in `parts` yet. */
  let keptOffset = offset;
  while (offset < text.length) {
    const character = text[offset];
    const endOffset = skipToken(text, offset);
    let nextOffset = skipWhitespace(text, endOffset);
    let part = character;
    if (character === ',') {
      part = layout.comma + lineStarts[depth];
    } else if (character === ':') {
      part = layout.colon;
    } else if (character === '}' || character === ']') {
      depth--;
      part = lineStarts[depth] + character;
    } else if (
      isOpeningBracket(character) &&
      (text[nextOffset] === '}' || text[nextOffset] === ']')
    ) {
      part += text[nextOffset];
      nextOffset = skipWhitespace(text, nextOffset + 1);
    } else if (isOpeningBracket(character)) {
      depth++;
      lineStarts[depth] ??= lineStarts[depth - 1] + layout.indentUnit;
      part += lineStarts[depth];
    }
    if (part !== character || nextOffset > endOffset) {
      const output =
        part === character
          ? text.slice(keptOffset, endOffset)
          : text.slice(keptOffset, offset) + part;
      parts.push(output);
      length += output.length;
      keptOffset = nextOffset;
    }
    offset = nextOffset;
    if (length + offset - keptOffset > MAX_DOCUMENT_BYTES) {
      return null;
    }
  }
  return parts.join('') + text.slice(keptOffset);
}

/** Removes the whitespace between the tokens of a valid text that is within the size limit. */
export function compactJson(text: string): string {
  const compactText = layOutJson(text, COMPACT_LAYOUT);
  if (compactText === null) {
    throw new Error(`A text of length ${text.length} exceeds the size limit without whitespace`);
  }
  return compactText;
}

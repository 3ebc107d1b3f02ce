import { readToken, type SourceToken } from '../engine/json/display/tokenizeLine';
import { skipString, skipWhitespace } from '../engine/json/parsing/scanner';
import type { SourceRange } from '../engine/json/types';

/** Longer than the numbers and literals of real documents. */
const MAX_WORD_LENGTH = 256;

/** Returns the tokens that overlap `range`, without tokenizing the rest of a minified line. */
export function tokenizeLineRange(lineText: string, range: SourceRange): SourceToken[] {
  const tokens: SourceToken[] = [];
  const firstOffset = findOffsetOutsideString(lineText, range.startOffset - MAX_WORD_LENGTH);
  let offset = skipWhitespace(lineText, firstOffset);
  while (offset < range.endOffset) {
    const token = readToken(lineText, offset);
    if (token.endOffset > range.startOffset) {
      tokens.push(token);
    }
    offset = skipWhitespace(lineText, token.endOffset);
  }
  return tokens;
}

/** Returns `offset`, or the opening quote of the string that contains it. */
function findOffsetOutsideString(lineText: string, offset: number): number {
  let quoteOffset = lineText.indexOf('"');
  while (quoteOffset !== -1 && quoteOffset < offset) {
    const endOffset = skipString(lineText, quoteOffset);
    if (endOffset > offset) {
      return quoteOffset;
    }
    quoteOffset = lineText.indexOf('"', endOffset);
  }
  return Math.max(offset, 0);
}

import { ELLIPSIS } from '../../text/clipText';
import { getWordKind, skipString, skipWhitespace, skipWord } from '../parsing/scanner';
import type { SourceRange } from '../types';

export type TokenKind = 'key' | 'string' | 'number' | 'literal' | 'punctuation' | 'invalid';

export type SourceToken = SourceRange & { kind: TokenKind };

/** The first quote is followed by what follows a string, so it closes one. */
const STARTS_INSIDE_STRING = /^(?:[^"\\]|\\.)*"\s*(?:[,:}\]]|$)/;

/** Reads the token at `startOffset`, which is not whitespace. Any text is accepted. */
export function readToken(text: string, startOffset: number): SourceToken {
  const character = text[startOffset];
  if (character === '"') {
    const endOffset = skipString(text, startOffset);
    const isKey = text[skipWhitespace(text, endOffset)] === ':';
    return { kind: isKey ? 'key' : 'string', startOffset, endOffset };
  }
  if ('{}[],:'.includes(character)) {
    return { kind: 'punctuation', startOffset, endOffset: startOffset + 1 };
  }
  const endOffset = Math.max(skipWord(text, startOffset), startOffset + 1);
  return { kind: getWordKind(text.slice(startOffset, endOffset)), startOffset, endOffset };
}

/** Splits a line, valid or not, for syntax colors. Whitespace belongs to no token. */
export function tokenizeLine(lineText: string): SourceToken[] {
  const tokens: SourceToken[] = [];
  let offset = skipWhitespace(lineText, 0);
  while (offset < lineText.length) {
    const token = readToken(lineText, offset);
    tokens.push(token);
    offset = skipWhitespace(lineText, token.endOffset);
  }
  return tokens;
}

/** Like `tokenizeLine`, for a line whose leading ellipsis may have replaced an opening quote. */
export function tokenizeClippedLine(lineText: string): SourceToken[] {
  const lacksOpeningQuote = lineText.startsWith(ELLIPSIS) && STARTS_INSIDE_STRING.test(lineText);
  return tokenizeLine(lacksOpeningQuote ? `"${lineText.slice(ELLIPSIS.length)}` : lineText);
}

import { getWordKind } from '../parsing/getWordKind';
import { skipString, skipWhitespace, skipWord } from '../parsing/scanner';
import type { SourceToken } from '../types';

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

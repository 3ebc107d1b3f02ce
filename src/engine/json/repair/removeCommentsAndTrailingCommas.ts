import { skipString, skipWhitespace, skipWhitespaceBackwards } from '../parsing/scanner';

const STRING_OR_COMMENT_START = /["#]|\/[/*]/g;
const STRING_OR_COMMA = /[",]/g;
const LINE_END = /[\r\n]|$/g;
const WORD_CHARACTER = /[\w.+-]/;

/** Returns the offset of the next match of the global `pattern` outside a string, or -1. */
function findOutsideStrings(pattern: RegExp, text: string, offset: number): number {
  pattern.lastIndex = offset;
  let match = pattern.exec(text);
  while (match?.[0] === '"') {
    pattern.lastIndex = skipString(text, match.index);
    match = pattern.exec(text);
  }
  return match?.index ?? -1;
}

/** Returns -1 for a block comment that is never closed. */
function findCommentEnd(text: string, offset: number): number {
  if (text.startsWith('/*', offset)) {
    const closingOffset = text.indexOf('*/', offset + 2);
    return closingOffset === -1 ? -1 : closingOffset + 2;
  }
  LINE_END.lastIndex = offset;
  return LINE_END.exec(text)?.index ?? text.length;
}

function removeComments(text: string): string {
  const parts: string[] = [];
  let keptOffset = 0;
  let endsInWord = false;
  let offset = findOutsideStrings(STRING_OR_COMMENT_START, text, 0);
  while (offset !== -1) {
    const endOffset = findCommentEnd(text, offset);
    if (endOffset === -1) {
      break;
    }
    parts.push(text.slice(keptOffset, offset));
    endsInWord = offset > keptOffset ? WORD_CHARACTER.test(text[offset - 1]) : endsInWord;
    // Joining the tokens on either side would turn the invalid 1 2 into the valid 12.
    if (endsInWord && WORD_CHARACTER.test(text.charAt(endOffset))) {
      parts.push(' ');
    }
    keptOffset = endOffset;
    offset = findOutsideStrings(STRING_OR_COMMENT_START, text, endOffset);
  }
  return parts.join('') + text.slice(keptOffset);
}

/** A comma that follows no value, as in `[,]`, is not a trailing one. */
function isTrailingComma(text: string, offset: number): boolean {
  const nextCharacter = text.charAt(skipWhitespace(text, offset + 1));
  return (
    ['}', ']', ''].includes(nextCharacter) &&
    !['{', '[', ',', ''].includes(text.charAt(skipWhitespaceBackwards(text, offset) - 1))
  );
}

function removeTrailingCommas(text: string): string {
  const parts: string[] = [];
  let keptOffset = 0;
  let offset = findOutsideStrings(STRING_OR_COMMA, text, 0);
  while (offset !== -1) {
    if (isTrailingComma(text, offset)) {
      parts.push(text.slice(keptOffset, offset));
      keptOffset = offset + 1;
    }
    offset = findOutsideStrings(STRING_OR_COMMA, text, offset + 1);
  }
  return parts.join('') + text.slice(keptOffset);
}

/** Removes what the strict parser reports as a comment or a trailing comma, and nothing else. */
export function removeCommentsAndTrailingCommas(text: string): string {
  return removeTrailingCommas(removeComments(text));
}

// Token boundaries. Each function takes the offset where something starts and returns the offset
// where it ends. Native `indexOf` and sticky patterns skip the long runs, because a loop over
// characters is several times slower on Hermes.

// Stray quotes, comments and invisible characters end a word, so that an error can name them.
const WORD = /[^\s,:"[\]{}/'#\u2000-\u206f]*/y;
const NUMBER = /^-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][-+]?\d+)?$/;
// The repetition is bounded so that the backtracking stack stays small on any input.
const TEXT_WITHOUT_BRACKETS = /[^"[\]{}]*(?:"[^"\\]*"[^"[\]{}]*){0,256}/y;
/** A string that holds JSON, such as a HAR body, has an escaped quote every few characters. */
const TEXT_UP_TO_LAST_ESCAPE = /(?:[^"\\]*\\[^]){0,256}/y;
const FLAT_TEXT = TEXT_WITHOUT_BRACKETS.source;
/** Also passes over containers that hold no others, which spares two calls for each. */
const TEXT_WITH_FLAT_CONTAINERS = new RegExp(
  `${FLAT_TEXT}(?:[[{]${FLAT_TEXT}[\\]}]${FLAT_TEXT}){0,64}`,
  'y',
);

/** `pattern` is sticky. Returns `offset` when it does not match. */
export function skipPattern(pattern: RegExp, text: string, offset: number): number {
  pattern.lastIndex = offset;
  return pattern.test(text) ? pattern.lastIndex : offset;
}

export function skipWhitespace(text: string, offset: number): number {
  let end = offset;
  let character = text[end];
  while (character === ' ' || character === '\n' || character === '\r' || character === '\t') {
    character = text[++end];
  }
  return end;
}

export function skipWhitespaceBackwards(text: string, offset: number): number {
  let startOffset = offset;
  while (startOffset > 0 && ' \t\r\n'.includes(text[startOffset - 1])) {
    startOffset--;
  }
  return startOffset;
}

/** Skips a number, a literal or any other unquoted text. */
export function skipWord(text: string, offset: number): number {
  // Most words are too short for the pattern to pay off.
  let end = offset;
  let character = text[end];
  while (
    (character >= '0' && character <= '9') ||
    (character >= 'a' && character <= 'z') ||
    character === '.'
  ) {
    character = text[++end];
  }
  return character === ',' || character === '}' ? end : skipPattern(WORD, text, end);
}

export function isEscaped(text: string, offset: number): boolean {
  let runStart = offset;
  while (text[runStart - 1] === '\\') {
    runStart--;
  }
  return (offset - runStart) % 2 === 1;
}

/** Returns the offset of the quote that closes the string at `offset`, or -1. */
export function findClosingQuote(text: string, offset: number): number {
  let quoteOffset = text.indexOf('"', offset + 1);
  while (text[quoteOffset - 1] === '\\' && isEscaped(text, quoteOffset)) {
    quoteOffset = text.indexOf('"', skipPattern(TEXT_UP_TO_LAST_ESCAPE, text, quoteOffset + 1));
  }
  return quoteOffset;
}

/** An unterminated string extends to the end of `text`. */
export function skipString(text: string, offset: number): number {
  const quoteOffset = findClosingQuote(text, offset);
  return quoteOffset === -1 ? text.length : quoteOffset + 1;
}

function skipToBracket(pattern: RegExp, text: string, offset: number): number {
  let end = skipPattern(pattern, text, offset);
  while (text[end] === '"') {
    end = skipPattern(pattern, text, skipString(text, end));
  }
  return end;
}

/** Returns the offset of the next bracket outside a string, or the length of `text`. */
function findNextBracket(text: string, offset: number): number {
  return skipToBracket(TEXT_WITHOUT_BRACKETS, text, offset);
}

/** Like `findNextBracket`, but may pass over whole containers, which leaves the depth unchanged. */
export function findNextDepthChange(text: string, offset: number): number {
  return skipToBracket(TEXT_WITH_FLAT_CONTAINERS, text, offset);
}

export function isOpeningBracket(character: string): boolean {
  return character === '{' || character === '[';
}

/** Skips past the bracket that closes the container in which `offset` lies. The text is valid. */
export function skipRestOfContainer(text: string, offset: number): number {
  let depth = 1;
  let end = offset;
  while (depth > 0 && end < text.length) {
    end = findNextDepthChange(text, end);
    depth += isOpeningBracket(text[end]) ? 1 : -1;
    end++;
  }
  return end;
}

/** Skips any value of a valid text. */
export function skipValue(text: string, offset: number): number {
  const character = text[offset];
  if (character === '"') {
    return skipString(text, offset);
  }
  if (isOpeningBracket(character)) {
    return skipRestOfContainer(text, offset + 1);
  }
  return skipWord(text, offset);
}

/** Returns the value of the valid string whose quotes span the two offsets. */
export function decodeString(text: string, startOffset: number, endOffset: number): string {
  const content = text.slice(startOffset + 1, endOffset - 1);
  return content.includes('\\') ? JSON.parse(`"${content}"`) : content;
}

/** A member or item up to its value. Without a `valueOffset`, `startOffset` is the closing bracket. */
type ChildStart = {
  startOffset: number;
  key: string | null;
  keyEndOffset: number;
  valueOffset: number | null;
};

/** Scans on from an opening bracket or from the end of the previous value, in a valid text. */
export function scanChildStart(text: string, offset: number, isObject: boolean): ChildStart {
  let startOffset = skipWhitespace(text, offset);
  if (text[startOffset] === ',') {
    startOffset = skipWhitespace(text, startOffset + 1);
  }
  if (isObject && text[startOffset] === '"') {
    const keyEndOffset = skipString(text, startOffset);
    const key = decodeString(text, startOffset, keyEndOffset);
    const valueOffset = skipWhitespace(text, skipWhitespace(text, keyEndOffset) + 1);
    return { startOffset, key, keyEndOffset, valueOffset };
  }
  const isItem = !isObject && startOffset < text.length && text[startOffset] !== ']';
  const valueOffset = isItem ? startOffset : null;
  return { startOffset, key: null, keyEndOffset: startOffset, valueOffset };
}

/** Classifies the unquoted text that `skipWord` spans. */
export function getWordKind(word: string): 'literal' | 'number' | 'invalid' {
  if (word === 'true' || word === 'false' || word === 'null') {
    return 'literal';
  }
  return NUMBER.test(word) ? 'number' : 'invalid';
}

/** Returns the nesting depth of a valid text: 0 for a scalar, 1 for `[]`. */
export function measureDepth(text: string): number {
  let depth = 0;
  let maxDepth = 0;
  let offset = findNextBracket(text, 0);
  while (offset < text.length) {
    depth += isOpeningBracket(text[offset]) ? 1 : -1;
    maxDepth = Math.max(maxDepth, depth);
    // Below `maxDepth`, a container that holds no others cannot raise it.
    const findNextOffset = depth < maxDepth ? findNextDepthChange : findNextBracket;
    offset = findNextOffset(text, offset + 1);
  }
  return maxDepth;
}

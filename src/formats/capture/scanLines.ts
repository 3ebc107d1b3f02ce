import type { SourceRange } from '../../engine/json/types';

export type LineBreak = '\n' | '\r';

export type LineRange = SourceRange & { lineNumber: number; isIndentedValue: boolean };

const FIRST_LINE_OF_INDENTED_VALUE = /^[[{](.*[[{])?\s*$/;

export function detectLineBreak(text: string): LineBreak {
  return text.includes('\n') || !text.includes('\r') ? '\n' : '\r';
}

/** Yields each line that is not blank, without its line break. An indented value is one range. */
export function* scanLines(text: string, lineBreak = detectLineBreak(text)): Generator<LineRange> {
  let lineCount = 0;
  let nextOffset = 0;

  function readLine(): string {
    const breakOffset = text.indexOf(lineBreak, nextOffset);
    const line = text.slice(nextOffset, breakOffset === -1 ? text.length : breakOffset);
    nextOffset += line.length + 1;
    lineCount++;
    return line;
  }
  const isNextLineIndented = (): boolean => text[nextOffset] === ' ' || text[nextOffset] === '\t';

  /** Indentation ends the value, not nesting, so that a malformed one cannot take the next. */
  function skipRestOfValue(): void {
    while (isNextLineIndented()) {
      readLine();
    }
    if (text[nextOffset] === '}' || text[nextOffset] === ']') {
      readLine();
    }
  }

  while (nextOffset < text.length) {
    const startOffset = nextOffset;
    const line = readLine();
    const lineNumber = lineCount;
    const isIndentedValue = isNextLineIndented() && FIRST_LINE_OF_INDENTED_VALUE.test(line);
    if (isIndentedValue) {
      skipRestOfValue();
    }
    if (line.trim() !== '') {
      const endOffset = nextOffset - (text[nextOffset - 2] === '\r' ? 2 : 1);
      yield { startOffset, endOffset, lineNumber, isIndentedValue };
    }
  }
}

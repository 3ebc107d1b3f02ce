import { alignToCodePoint, ELLIPSIS } from '../../text/clipText';
import { skipWhitespace } from '../parsing/scanner';
import type { SourceRange } from '../types';

/** One line of a short, clipped view of a document. */
export type ExcerptLine = {
  lineNumber: number;
  text: string;
  mark: 'none' | 'error' | 'removed' | 'added';
};

const MAX_LINE_LENGTH = 120;
/** A focus beyond this column would start outside a phone's 40 visible columns, or at their edge. */
const MAX_FOCUS_COLUMN = 28;
const LEADING_CONTEXT_LENGTH = 16;

/**
 * Returns the first column to show, so that `focusOffset` is visible. It omits indentation alone
 * when that is enough.
 */
export function chooseFirstColumn(text: string, lineStart: number, focusOffset: number): number {
  const focusColumn = focusOffset - lineStart;
  if (focusColumn <= MAX_FOCUS_COLUMN) {
    return 0;
  }
  const indentWidth = skipWhitespace(text, lineStart) - lineStart;
  if (focusColumn - indentWidth <= MAX_FOCUS_COLUMN) {
    return Math.max(Math.min(indentWidth - 2, focusColumn), 0);
  }
  return focusColumn - LEADING_CONTEXT_LENGTH;
}

/**
 * Returns a bounded part of a line, with an ellipsis for each side that omits more than indentation.
 * A line that ends before `firstColumn` is shown from its first token.
 */
export function clipLine(text: string, line: SourceRange, firstColumn: number): string {
  const contentStart = Math.min(skipWhitespace(text, line.startOffset), line.endOffset);
  const columnOffset = line.startOffset + firstColumn;
  const start = columnOffset < line.endOffset ? alignToCodePoint(text, columnOffset) : contentStart;
  const end = alignToCodePoint(text, Math.min(start + MAX_LINE_LENGTH, line.endOffset));
  const prefix = start > contentStart ? ELLIPSIS : '';
  return prefix + text.slice(start, end) + (end < line.endOffset ? ELLIPSIS : '');
}

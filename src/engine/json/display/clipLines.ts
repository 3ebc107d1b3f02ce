import { alignToCodePoint, ELLIPSIS } from '../../text/clipText';
import { skipWhitespace } from '../parsing/scanner';
import type { SourceRange } from '../types';

/** One line of a short, clipped view of a document. */
export type ExcerptLine = {
  lineNumber: number;
  text: string;
  mark: 'none' | 'error' | 'removed' | 'added' | 'original' | 'schemaValue';
  /** The part of `text` that is at fault, when the line holds more than that. */
  faultRange?: SourceRange;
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

/** The offsets of the shown part of a line, and the ellipsis that precedes it, if any. */
type LineClip = SourceRange & { prefix: string };

/** A line that ends before `firstColumn` is shown from its first token. */
export function findLineClip(text: string, line: SourceRange, firstColumn: number): LineClip {
  const contentStart = Math.min(skipWhitespace(text, line.startOffset), line.endOffset);
  const columnOffset = line.startOffset + firstColumn;
  const startOffset =
    columnOffset < line.endOffset ? alignToCodePoint(text, columnOffset) : contentStart;
  const endOffset = alignToCodePoint(text, Math.min(startOffset + MAX_LINE_LENGTH, line.endOffset));
  return { startOffset, endOffset, prefix: startOffset > contentStart ? ELLIPSIS : '' };
}

/** Returns a bounded part of a line, with an ellipsis for each side that omits more than indentation. */
export function clipLine(text: string, line: SourceRange, firstColumn: number): string {
  const { startOffset, endOffset, prefix } = findLineClip(text, line, firstColumn);
  return prefix + text.slice(startOffset, endOffset) + (endOffset < line.endOffset ? ELLIPSIS : '');
}

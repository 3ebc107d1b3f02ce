import { countCommonPrefix } from '../../collections';
import { LINE_BREAK } from '../../text/lineIndex';
import { chooseFirstColumn, clipLine, type ExcerptLine } from './clipLines';
import { findLineChanges, type LineChange } from './findLineChanges';

/**
 * A removed line has its number in the text before; any other line has its number in the text after.
 * `omittedLineCount` counts the removed and added lines that no hunk shows.
 */
export type ChangedLines = { hunks: ExcerptLine[][]; omittedLineCount: number };

const MAX_SHOWN_CHANGE_COUNT = 10;
const MAX_LINES_PER_SIDE = 8;

function splitLines(text: string): string[] {
  const lines = text.includes('\r') ? text.split(LINE_BREAK) : text.split('\n');
  return lines[lines.length - 1] === '' ? lines.slice(0, -1) : lines;
}

function chooseHunkColumn(before: string[], after: string[], change: LineChange): number {
  const removedLine = change.beforeStart < change.beforeEnd ? before[change.beforeStart] : '';
  const addedLine = change.afterStart < change.afterEnd ? after[change.afterStart] : '';
  const line = addedLine || removedLine;
  const isSingleLine =
    change.beforeEnd - change.beforeStart === 1 && change.afterEnd - change.afterStart === 1;
  const focusOffset = isSingleLine ? countCommonPrefix(removedLine, addedLine) : line.search(/\S/);
  return chooseFirstColumn(line, 0, focusOffset);
}

function excerptChange(before: string[], after: string[], change: LineChange): ExcerptLine[] {
  const { beforeStart, beforeEnd, afterStart, afterEnd } = change;
  const firstColumn = chooseHunkColumn(before, after, change);
  const excerptLines = (
    lines: string[],
    start: number,
    end: number,
    mark: ExcerptLine['mark'],
  ): ExcerptLine[] =>
    lines.slice(start, Math.min(end, start + MAX_LINES_PER_SIDE)).map((line, index) => ({
      lineNumber: start + index + 1,
      text: clipLine(line, { startOffset: 0, endOffset: line.length }, firstColumn),
      mark,
    }));
  return [
    excerptLines(after, Math.max(afterStart - 1, 0), afterStart, 'none'),
    excerptLines(before, beforeStart, beforeEnd, 'removed'),
    excerptLines(after, afterStart, afterEnd, 'added'),
    excerptLines(after, afterEnd, afterEnd + 1, 'none'),
  ].flat();
}

/** Changes whose context lines touch or overlap share a hunk, so that no line is shown twice. */
function createHunks(before: string[], after: string[], changes: LineChange[]): ExcerptLine[][] {
  const hunks: ExcerptLine[][] = [];
  changes.forEach((change, index) => {
    const lines = excerptChange(before, after, change);
    const gapLineCount = index === 0 ? Infinity : change.afterStart - changes[index - 1].afterEnd;
    if (gapLineCount > 2) {
      hunks.push(lines);
    } else {
      hunks[hunks.length - 1].push(...(gapLineCount === 1 ? lines.slice(1) : lines));
    }
  });
  return hunks;
}

/** Returns a bounded view of the changes, each with one line of context on both sides. */
export function listChangedLines(beforeText: string, afterText: string): ChangedLines {
  const before = splitLines(beforeText);
  const after = splitLines(afterText);
  const changes = findLineChanges(before, after);
  const hunks = createHunks(before, after, changes.slice(0, MAX_SHOWN_CHANGE_COUNT));
  const changedLineCount = changes.reduce(
    (count, { beforeStart, beforeEnd, afterStart, afterEnd }) =>
      count + (beforeEnd - beforeStart) + (afterEnd - afterStart),
    0,
  );
  const shownLineCount = hunks.flat().filter(line => line.mark !== 'none').length;
  return { hunks, omittedLineCount: changedLineCount - shownLineCount };
}

import { countColumn, type Extension, type Line } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';
import { listVisibleLines } from './listVisibleLines';

/** How many columns further than its line's indentation a continuation row starts. */
const HANGING_COLUMN_COUNT = 2;
/** Deep indentation would leave no width for the text. */
const MAX_HANGING_WIDTH = '40vw';

/** A longer line is taken to be minified: it holds many values, and can fill the screen. */
const MAX_REGULAR_LINE_LENGTH = 500;

export function isMinifiedLine(line: Line): boolean {
  return line.length > MAX_REGULAR_LINE_LENGTH;
}

function createIndentDecorations(view: EditorView): DecorationSet {
  const decorations = listVisibleLines(view).map(line => {
    const indentation = /^[ \t]*/.exec(line.text)?.[0] ?? '';
    const columnCount = countColumn(indentation, view.state.tabSize) + HANGING_COLUMN_COUNT;
    // Rows of equal length let CodeMirror estimate the height of the part that it does not render.
    const wordBreak = isMinifiedLine(line) ? 'word-break: break-all' : '';
    const style = `--hanging-width: min(${columnCount}ch, ${MAX_HANGING_WIDTH}); ${wordBreak}`;
    return Decoration.line({ attributes: { style } }).range(line.from);
  });
  return Decoration.set(decorations);
}

/** Wraps lines with a hanging indent. The theme applies `--hanging-width`. */
export const hangingWrap: Extension = [
  EditorView.lineWrapping,
  EditorView.decorations.of(createIndentDecorations),
];

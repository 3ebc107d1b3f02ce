import { countColumn, type Extension } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';
import { isMinifiedLine } from './isMinifiedLine';
import { listVisibleLines } from './listVisibleLines';
import { screenRangeField } from './screenRange';

/** How many columns further than its line's indentation a continuation row starts. */
const HANGING_COLUMN_COUNT = 2;
/** Deep indentation would leave no width for the text. */
const MAX_HANGING_WIDTH = '40vw';

/** A break after the indentation would leave a first row without text. */
const UNBROKEN_INDENTATION = Decoration.mark({ attributes: { style: 'white-space: pre' } });
/** Deeper indentation has to break, or it could be wider than the screen. */
const MAX_UNBROKEN_COLUMN_COUNT = 20;

function createIndentDecorations(view: EditorView): DecorationSet {
  const decorations = listVisibleLines(view).flatMap(line => {
    const indentation = /^[ \t]*/.exec(line.text)?.[0] ?? '';
    const columnCount = countColumn(indentation, view.state.tabSize) + HANGING_COLUMN_COUNT;
    // CodeMirror estimates the unrendered height from rows of equal length, or else scrolling jumps.
    const wordBreak = isMinifiedLine(line) ? 'word-break: break-all' : '';
    const style = `--hanging-width: min(${columnCount}ch, ${MAX_HANGING_WIDTH}); ${wordBreak}`;
    const lineDecoration = Decoration.line({ attributes: { style } }).range(line.from);
    return indentation === '' || columnCount > MAX_UNBROKEN_COLUMN_COUNT
      ? [lineDecoration]
      : [lineDecoration, UNBROKEN_INDENTATION.range(line.from, line.from + indentation.length)];
  });
  return Decoration.set(decorations);
}

/** Wraps lines with a hanging indent. The theme applies `--hanging-width`. */
export const hangingWrap: Extension = [
  EditorView.lineWrapping,
  screenRangeField,
  EditorView.decorations.of(createIndentDecorations),
];

import { countColumn, type Extension } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';
import { listVisibleLines } from './listVisibleLines';
import { screenRangeField } from './screenRange';

/** How many columns further than its line's indentation a continuation row starts. */
const HANGING_COLUMN_COUNT = 2;
/** Deep indentation would leave no width for the text. */
const MAX_HANGING_WIDTH = '40vw';

function createIndentDecorations(view: EditorView): DecorationSet {
  const decorations = listVisibleLines(view).map(line => {
    const indentation = /^[ \t]*/.exec(line.text)?.[0] ?? '';
    const columnCount = countColumn(indentation, view.state.tabSize) + HANGING_COLUMN_COUNT;
    const style = `--hanging-width: min(${columnCount}ch, ${MAX_HANGING_WIDTH})`;
    return Decoration.line({ attributes: { style } }).range(line.from);
  });
  return Decoration.set(decorations);
}

/** Wraps lines with a hanging indent. The theme applies `--hanging-width`. */
export const hangingWrap: Extension = [
  EditorView.lineWrapping,
  screenRangeField,
  EditorView.decorations.of(createIndentDecorations),
];

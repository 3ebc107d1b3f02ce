import {
  EditorSelection,
  EditorState,
  type Extension,
  type Line,
  type StateCommand,
  type Text,
} from '@codemirror/state';
import { Decoration, EditorView, keymap, type DecorationSet } from '@codemirror/view';
import { listVisibleLines } from './listVisibleLines';

// CodeMirror normalizes line breaks unless it has one fixed separator. With LF as the separator,
// the document is the exact text and offsets match the engine's, but the CR of a CRLF is then the
// last character of its line. This module hides that CR and treats CRLF as one character.

const INDENT_UNIT = '  ';
const HIDDEN_TEXT = Decoration.replace({});

function endsWithCrlf(doc: Text, line: Line): boolean {
  return line.number < doc.lines && line.text.endsWith('\r');
}

function getLineEnding(doc: Text): string {
  return endsWithCrlf(doc, doc.line(1)) ? '\r\n' : '\n';
}

/** Starts a line with the current indentation, and one more level after an opening bracket. */
export const insertLineBreak: StateCommand = ({ state, dispatch }) => {
  if (state.readOnly) {
    return false;
  }
  const { from, to } = state.selection.main;
  const textBefore = state.sliceDoc(state.doc.lineAt(from).from, from);
  const lineBreak = getLineEnding(state.doc) + (/^[ \t]*/.exec(textBefore)?.[0] ?? '');
  const isAfterOpeningBracket = textBefore.endsWith('{') || textBefore.endsWith('[');
  const isInEmptyBrackets = isAfterOpeningBracket && /[}\]]/.test(state.sliceDoc(to, to + 1));
  const indentUnit = lineBreak.endsWith('\t') ? '\t' : INDENT_UNIT;
  const textBeforeCursor = isAfterOpeningBracket ? lineBreak + indentUnit : lineBreak;
  dispatch(
    state.update({
      changes: { from, to, insert: textBeforeCursor + (isInEmptyBrackets ? lineBreak : '') },
      selection: { anchor: from + textBeforeCursor.length },
      scrollIntoView: true,
      userEvent: 'input',
    }),
  );
  return true;
};

/** Pasted text keeps its own line endings only when none of the document's remain. */
export function convertPastedLineEndings(pastedText: string, state: EditorState): string {
  const { from, to } = state.selection.main;
  const replacesEveryLineBreak =
    state.doc.lineAt(from).number === 1 && state.doc.lineAt(to).number === state.doc.lines;
  return replacesEveryLineBreak
    ? pastedText
    : pastedText.replace(/\r?\n/g, getLineEnding(state.doc));
}

function isInsideCrlf(doc: Text, offset: number): boolean {
  return offset > 0 && doc.sliceString(offset - 1, offset + 1) === '\r\n';
}

const keepSelectionOutsideCrlf = EditorState.transactionFilter.of(transaction => {
  const { newDoc, newSelection } = transaction;
  const [anchor, head] = [newSelection.main.anchor, newSelection.main.head].map(offset =>
    isInsideCrlf(newDoc, offset) ? offset - 1 : offset,
  );
  if (anchor === newSelection.main.anchor && head === newSelection.main.head) {
    return transaction;
  }
  const selection = EditorSelection.range(anchor, head, newSelection.main.goalColumn);
  return [transaction, { selection: EditorSelection.create([selection]), sequential: true }];
});

const deleteWholeCrlf = EditorState.transactionFilter.of(transaction => {
  if (!transaction.isUserEvent('delete')) {
    return transaction;
  }
  const { doc } = transaction.startState;
  const changes: { from: number; to: number }[] = [];
  transaction.changes.iterChangedRanges((from, to) => {
    for (const offset of [from, to].filter(boundary => isInsideCrlf(doc, boundary))) {
      changes.push({ from: offset - 1, to: offset + 1 });
    }
  });
  return changes.length === 0 ? transaction : [transaction, { changes }];
});

/** One step to the right would end inside the CRLF, and so be moved back. */
function moveAcrossCrlf(view: EditorView, extendsSelection: boolean): boolean {
  const { anchor, head, empty } = view.state.selection.main;
  if (!isInsideCrlf(view.state.doc, head + 1) || !(empty || extendsSelection)) {
    return false;
  }
  const selection = { anchor: extendsSelection ? anchor : head + 2, head: head + 2 };
  view.dispatch({ selection, scrollIntoView: true, userEvent: 'select' });
  return true;
}

function hideCarriageReturns(view: EditorView): DecorationSet {
  const ranges = listVisibleLines(view)
    .filter(line => endsWithCrlf(view.state.doc, line))
    .map(line => HIDDEN_TEXT.range(line.to - 1, line.to));
  return Decoration.set(ranges);
}

export const lineEndings: Extension = [
  EditorState.lineSeparator.of('\n'),
  keepSelectionOutsideCrlf,
  deleteWholeCrlf,
  keymap.of([
    { key: 'Enter', run: insertLineBreak, shift: insertLineBreak },
    {
      key: 'ArrowRight',
      run: view => moveAcrossCrlf(view, false),
      shift: view => moveAcrossCrlf(view, true),
    },
  ]),
  EditorView.clipboardInputFilter.of(convertPastedLineEndings),
  EditorView.decorations.of(hideCarriageReturns),
];

import { EditorState } from '@codemirror/state';
import {
  convertPastedLineEndings,
  insertLineBreak,
  lineEndings,
} from '../../src/editor/page/lineEndings';

/** `|` marks the cursor. */
function createState(markedText) {
  return EditorState.create({
    doc: markedText.replace('|', ''),
    selection: { anchor: markedText.indexOf('|') },
    extensions: lineEndings,
  });
}

function getMarkedText(state) {
  const { head } = state.selection.main;
  return `${state.sliceDoc(0, head)}|${state.sliceDoc(head)}`;
}

test.each([
  ['uses LF in an LF document', '[\n  1,|\n]', '[\n  1,\n  |\n]'],
  ['uses CRLF in a CRLF document', '[\r\n  1,|\r\n]', '[\r\n  1,\r\n  |\r\n]'],
  ['indents between empty brackets', '{|}', '{\n  |\n}'],
  ['indents with a tab after tabs', '[\n\t[|\n', '[\n\t[\n\t\t|\n'],
])('a new line %s', (_description, markedText, expectedText) => {
  let state = createState(markedText);

  insertLineBreak({ state, dispatch: transaction => (state = transaction.state) });

  expect(getMarkedText(state)).toBe(expectedText);
});

test('the cursor cannot be placed between CR and LF', () => {
  const { state } = createState('|[\r\n]').update({ selection: { anchor: 2 } });

  expect(getMarkedText(state)).toBe('[|\r\n]');
});

test.each([
  ['takes the CRLF of the document', '[|\r\n]', '1,\n2', '1,\r\n2'],
  ['takes the LF of the document', '[|\n]', '1,\r\n2', '1,\n2'],
  ['is unchanged in a document without line breaks', '|', '[\r\n1\n]', '[\r\n1\n]'],
])('pasted text %s', (_description, markedText, pastedText, expectedText) => {
  expect(convertPastedLineEndings(pastedText, createState(markedText))).toBe(expectedText);
});

test.each([
  ['CR', 1],
  ['LF', 2],
])('deleting the %s of a CRLF deletes both characters', (_name, offset) => {
  const changes = { from: offset, to: offset + 1 };

  const { state } = createState('[|\r\n]').update({ changes, userEvent: 'delete' });

  expect(getMarkedText(state)).toBe('[|]');
});

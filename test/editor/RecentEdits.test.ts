import { EditorState } from '@codemirror/state';
import { RecentEdits } from '../../src/editor/page/RecentEdits';

const createState = doc =>
  EditorState.create({ doc, extensions: EditorState.lineSeparator.of('\n') });

/** Applies `changes` to `text`, and repeats the last `editCount` on `newText`. `|` is the cursor. */
function rebaseChanges(text, changes, newText, editCount = changes.length) {
  const recentEdits = new RecentEdits();
  let state = createState(text);
  for (const change of changes) {
    const selection = { anchor: change.from + change.insert.length };
    const transaction = state.update({ changes: change, selection });
    recentEdits.addTransaction(transaction);
    state = transaction.state;
  }
  const edit = recentEdits.rebaseEdits(editCount, newText);
  const result = edit && createState(newText).update(edit).state;
  return (
    result &&
    `${result.sliceDoc(0, result.selection.main.head)}|${result.sliceDoc(result.selection.main.head)}`
  );
}

test.each([
  ['after removed text', '[12]', 3, '[]', '[x|]'],
  ['after inserted text', '[]', 1, '[12]', '[12x|]'],
  ['before a change', '[1,2]', 1, '[1,345]', '[x|1,345]'],
  ['after an inserted CRLF', '[1]', 2, '[\r\n1]', '[\r\n1x|]'],
  ['after a replaced surrogate pair', '"😀"', 3, '"😁"', '"😁x|"'],
  ['in an unchanged text', '[1]', 2, '[1]', '[1x|]'],
])('a key typed %s keeps its position', (_title, text, from, newText, expectedText) => {
  expect(rebaseChanges(text, [{ from, insert: 'x' }], newText)).toBe(expectedText);
});

test('only the edits that the app ignored are repeated', () => {
  const changes = ['a', 'b', 'c'].map((insert, index) => ({ from: 1 + index, insert }));

  expect(rebaseChanges('[]', changes, '[]', 2)).toBe('[bc|]');
});

test('nothing is repeated when the app applied every edit', () => {
  expect(rebaseChanges('[]', [{ from: 1, insert: 'a' }], '[]', 0)).toBeNull();
});

test('an edit of the characters that the app replaced is not merged', () => {
  expect(rebaseChanges('[1]', [{ from: 0, to: 3, insert: '[\n  1\n]' }], '[2]')).toBeNull();
});

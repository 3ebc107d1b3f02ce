import { EditorState } from '@codemirror/state';
import fc from 'fast-check';
import { applyTextChanges } from '../../../src/engine/text/applyTextChanges';
import { getTextChanges } from '../../../src/editor/page/getTextChanges';
import { lineEndings } from '../../../src/editor/page/lineEndings';
import { getPropertyParameters } from '../../support/getPropertyParameters';

const textArbitrary = fc.string({ unit: fc.constantFrom('a', '\r', '\n', '\0', '\uFEFF', '😀') });

test('every change has offsets into the original text', () => {
  const changes = [
    { startOffset: 1, endOffset: 2, text: '100' },
    { startOffset: 3, endOffset: 4, text: '' },
  ];

  expect(applyTextChanges('[1,2]', changes)).toBe('[100,]');
});

test('the changes of a transaction turn the exact original text into the edited document', () => {
  const editArbitrary = fc.record({ start: fc.nat(), length: fc.nat(3), insert: textArbitrary });
  fc.assert(
    fc.property(textArbitrary, fc.array(editArbitrary), (text, edits) => {
      const changes = edits.map(({ start, length, insert }) => {
        const from = start % (text.length + 1);
        return { from, to: Math.min(from + length, text.length), insert };
      });
      const state = EditorState.create({ doc: text, extensions: lineEndings });
      const transaction = state.update({ changes });

      expect(applyTextChanges(text, getTextChanges(transaction.changes))).toBe(
        transaction.newDoc.toString(),
      );
    }),
    getPropertyParameters(200),
  );
});

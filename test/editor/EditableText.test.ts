import fc from 'fast-check';
import { EditableText } from '../../src/editor/EditableText';
import { getPropertyParameters } from '../support/getPropertyParameters';

test('edits near to and far from each other give the same text as splicing a string', () => {
  const initialText = Array.from({ length: 5000 }, (_, index) => index).join(',');
  const editArbitrary = fc.record({ start: fc.nat(), length: fc.nat(5000), text: fc.string() });
  fc.assert(
    fc.property(fc.array(editArbitrary), edits => {
      const editableText = new EditableText(initialText);
      let expectedText = initialText;

      for (const { start, length, text } of edits) {
        const startOffset = start % (expectedText.length + 1);
        const endOffset = Math.min(startOffset + length, expectedText.length);
        editableText.applyChanges([{ startOffset, endOffset, text }]);
        expectedText = expectedText.slice(0, startOffset) + text + expectedText.slice(endOffset);
      }

      expect(editableText.getText()).toBe(expectedText);
    }),
    getPropertyParameters(100),
  );
});

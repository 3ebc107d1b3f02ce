import fc from 'fast-check';
import { applyTextChanges } from '../../../src/engine/text/applyTextChanges';
import { findTextChange } from '../../../src/engine/text/findTextChange';
import { getPropertyParameters } from '../../support/getPropertyParameters';

// The first two share a high surrogate, and the last two a low one.
const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'b', '\u{1f600}', '\u{1f601}', '\u{1fa01}'),
});

test('the change covers only the range that differs in a long text', () => {
  const padding = ' '.repeat(200_003);

  const change = findTextChange(`${padding}12${padding}`, `${padding}345${padding}`);

  expect(change).toEqual({ startOffset: 200_003, endOffset: 200_005, text: '345' });
});

test('applying the change gives the new text', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, newText) => {
      expect(applyTextChanges(text, [findTextChange(text, newText)])).toBe(newText);
    }),
    getPropertyParameters(500),
  );
});

test('the change never splits a surrogate pair', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, newText) => {
      expect(findTextChange(text, newText).text.isWellFormed()).toBe(true);
    }),
    getPropertyParameters(500),
  );
});

import fc from 'fast-check';
import { getValueKey } from '../../../src/engine/recipe/valueTexts';
import { getPropertyParameters } from '../../support/getPropertyParameters';

test('an integer has the key of its spelling with a fraction', () => {
  const property = fc.property(
    fc.bigInt(-(10n ** 17n), 10n ** 17n),
    fc.nat(17),
    (integer, length) => {
      const text = String(integer).slice(0, length + 2);

      expect(getValueKey(text)).toBe(getValueKey(`${text}.0`));
    },
  );
  fc.assert(property, getPropertyParameters(200));
});

test.each([
  ['0', '-0'],
  ['"é"', '"\\u00e9"'],
  ['"a/b"', '"a\\/b"'],
])('%s and %s have the same key', (leftText, rightText) => {
  expect(getValueKey(leftText)).toBe(getValueKey(rightText));
});

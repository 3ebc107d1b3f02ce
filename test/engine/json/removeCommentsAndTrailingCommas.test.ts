import fc from 'fast-check';
import { removeCommentsAndTrailingCommas } from '../../../src/engine/json/repair/removeCommentsAndTrailingCommas';

test.each([
  ['{\r\n  // Note\r\n  "a": 1.10,\r\n}\r\n', '{\r\n  \r\n  "a": 1.10\r\n}\r\n'],
  ['[1, /* "x */ 2, # y\n]', '[1,  2 \n]'],
  ['[[1,],{"a":2,},/**/]', '[[1],{"a":2}]'],
  ['1 // Note', '1 '],
  ['{},\n', '{}\n'],
])('%j keeps every byte but its comments and trailing commas', (text, expected) => {
  expect(removeCommentsAndTrailingCommas(text)).toBe(expected);
});

test.each(['["http://a/*b*/", "\\"#,]"]', '[,]', '{,}', '[1,,]', '[1] /* open'])(
  '%j is unchanged',
  text => {
    expect(removeCommentsAndTrailingCommas(text)).toBe(text);
  },
);

test.each(['[1/**/2]', '[1/**//**/2]'])('the two numbers of %s do not become one', text => {
  expect(removeCommentsAndTrailingCommas(text)).toBe('[1 2]');
});

test('any JSON text is restored once comments and trailing commas are added to it', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      const text = JSON.stringify(value, null, 2);
      const commentedText = text.replace(/\n *[\]}]/g, ',$&').replace(/\n/g, '// "a", ]\n/* , */');

      expect(removeCommentsAndTrailingCommas(commentedText)).toBe(text);
    }),
    { seed: 1, numRuns: 300 },
  );
});

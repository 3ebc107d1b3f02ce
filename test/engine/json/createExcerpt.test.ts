import { createExcerpt } from '../../../src/engine/json/display/createExcerpt';

function createExcerptAt(text: string, token: string) {
  const startOffset = text.indexOf(token);
  return createExcerpt(text, { startOffset, endOffset: startOffset + token.length });
}

test('an excerpt has the marked line and one line on each side', () => {
  expect(createExcerptAt('[\r\n  1,\r\n  2,\r\n  3\r\n]', '2')).toEqual([
    { lineNumber: 2, text: '  1,', mark: 'none' },
    { lineNumber: 3, text: '  2,', mark: 'error' },
    { lineNumber: 4, text: '  3', mark: 'none' },
  ]);
});

test('a final line break adds no line of context', () => {
  expect(createExcerptAt('[1]\n', '[1]')).toEqual([{ lineNumber: 1, text: '[1]', mark: 'error' }]);
});

test('a long line is clipped around the offset', () => {
  const [line] = createExcerptAt(`[${'0,'.repeat(9999)}true${',0'.repeat(9999)}]`, 'true');

  expect(line.text).toBe(`…${'0,'.repeat(8)}true${',0'.repeat(50)}…`);
});

test('deep indentation is removed from all lines alike', () => {
  const text = ['[', '  true', ']'].map(line => ' '.repeat(60) + line).join('\n');

  expect(createExcerptAt(text, 'true').map(line => line.text)).toEqual(['[', '  true', ']']);
});

test('clipping never splits a surrogate pair', () => {
  const [line] = createExcerptAt(`["${'🚚'.repeat(99)}", 7,"${'🚚'.repeat(99)}"]`, '7');

  expect(line.text.isWellFormed()).toBe(true);
});

function getFaultText([{ text, faultRange }]) {
  return text.slice(faultRange.startOffset, faultRange.endOffset);
}

test.each([
  ['a short line', '{"a":1,"b":0}', '"b":0'],
  [
    'the middle of a long line',
    `{"a":"${'🚚'.repeat(999)}","b":0,"c":"${'x'.repeat(999)}"}`,
    '"b":0',
  ],
  ['a deeply indented line', `${' '.repeat(60)}[1, 0, 2]`, '0'],
])('the value itself is marked in %s', (_description, text, token) => {
  expect(getFaultText(createExcerptAt(text, token))).toBe(token);
});

test('the mark of a long value ends with the excerpt', () => {
  const value = `"${'x'.repeat(999)}"`;

  expect(getFaultText(createExcerptAt(`[${value}]`, value))).toBe(`"${'x'.repeat(118)}`);
});

test('an empty range marks the character after it', () => {
  expect(getFaultText(createExcerpt('[1 2]', { startOffset: 3, endOffset: 3 }))).toBe('2');
});

import { createPayloadPreview } from '../../../src/store/diff/createPayloadPreview';

const NUMBERS = Array.from({ length: 100 }, (_, index) => index);
const LONG_TEXT = JSON.stringify({ values: NUMBERS }, null, 2);

test('a short payload is shown whole, with the line marked', () => {
  expect(createPayloadPreview('{\n  "id": 1\n}\n', 2)).toEqual({
    lineCount: 3,
    lines: [
      { lineNumber: 1, text: '{', mark: 'none' },
      { lineNumber: 2, text: '  "id": 1', mark: 'error' },
      { lineNumber: 3, text: '}', mark: 'none' },
    ],
  });
});

test.each([
  [1, [1, 16]],
  [50, [47, 62]],
  [104, [89, 104]],
])('a long payload marked at line %i is cut to the lines %j', (markedLineNumber, expected) => {
  const { lines } = createPayloadPreview(LONG_TEXT, markedLineNumber);

  expect([lines[0].lineNumber, lines.at(-1).lineNumber]).toEqual(expected);
});

test('indentation that every line has is removed', () => {
  expect(createPayloadPreview(LONG_TEXT, 50).lines[0].text).toBe('44,');
});

import { tokenizeLineRange } from '../../src/editor/tokenizeLineRange';

test('a range in a minified line yields only the tokens that overlap it', () => {
  const lineText = `[${'"a,",'.repeat(1000)}{"id":12}]`;

  expect(tokenizeLineRange(lineText, { startOffset: 5003, endOffset: 5008 })).toEqual([
    { kind: 'key', startOffset: 5002, endOffset: 5006 },
    { kind: 'punctuation', startOffset: 5006, endOffset: 5007 },
    { kind: 'number', startOffset: 5007, endOffset: 5009 },
  ]);
});

test('a range deep inside a string yields that string', () => {
  const lineText = `["${'1,\\"'.repeat(1000)}"]`;

  expect(tokenizeLineRange(lineText, { startOffset: 3000, endOffset: 3010 })).toEqual([
    { kind: 'string', startOffset: 1, endOffset: 4003 },
  ]);
});

import { tokenizeClippedLine } from '../../../src/engine/json/display/tokenizeLine';

function listKinds(lineText: string) {
  return tokenizeClippedLine(lineText).map(token => token.kind);
}

test('a line clipped inside a string continues that string', () => {
  expect(listKinds('…0.1","a":1')).toEqual([
    'string',
    'punctuation',
    'key',
    'punctuation',
    'number',
  ]);
});

test('a line clipped between strings keeps its quotes paired', () => {
  expect(listKinds('…,"a":1')).toEqual(['invalid', 'punctuation', 'key', 'punctuation', 'number']);
});

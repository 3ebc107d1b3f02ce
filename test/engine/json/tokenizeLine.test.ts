import { tokenizeLine } from '../../../src/engine/json/display/tokenizeLine';

function describeTokens(line: string) {
  return tokenizeLine(line)
    .filter(token => token.kind !== 'punctuation')
    .map(token => `${token.kind} ${line.slice(token.startOffset, token.endOffset)}`);
}

test('tokenizeLine tells keys from strings, numbers and literals', () => {
  expect(describeTokens('  "a\\"" : ["b", -1e3, null],')).toEqual([
    'key "a\\""',
    'string "b"',
    'number -1e3',
    'literal null',
  ]);
});

test('tokenizeLine continues after invalid text', () => {
  expect(describeTokens('[nope, 1]')).toEqual(['invalid nope', 'number 1']);
});

test('an unclosed string extends to the end of the line', () => {
  expect(describeTokens('["a, 1')).toEqual(['string "a, 1']);
});

import { ExactNumber } from '../../../src/engine/json/numbers/ExactNumber';
import {
  inspectPayload,
  parseInspectedPayload,
} from '../../../src/engine/json/parsing/inspectPayload';
import { parseJson } from '../../../src/engine/json/parsing/parseJson';
import { parseValidJson } from '../../support/parseValidJson';

test.each([
  ['{"a":1,"a":2}', 1, 10, 'Duplicate key "a"'],
  ['{"id":4,"\\u0069d":4}', 1, 17, 'Duplicate key "id"'],
  ['{"__proto__":1,"__proto__":1}', 1, 26, 'Duplicate key "__proto__"'],
  ['[1,2,]', 1, 5, 'Trailing comma'],
  ['{"a":1,\r\n}', 1, 7, 'Trailing comma'],
  ['{},\n', 1, 3, 'Trailing comma'],
  ['', 1, 1, 'The text is empty'],
  [' \n', 1, 1, 'The text is empty'],
  ['\ufeff[]', 1, 1, 'Byte order mark (BOM) is not allowed'],
  ['{“a”:1}', 1, 2, 'Curly quotes are not allowed; use straight double quotes'],
  ["{'a':1}", 1, 2, 'Single quotes are not allowed; use double quotes'],
  ['[1, // one\n2]', 1, 5, 'Comments are not allowed'],
  ['[1/* one */]', 1, 3, 'Comments are not allowed'],
  ['{}\n{}', 2, 1, 'Several values; a document holds only one'],
  ['{} x', 1, 4, 'Unexpected text after the value'],
  ['[NaN]', 1, 2, 'NaN is not a JSON number'],
  ['[-Infinity]', 1, 2, 'Infinity is not a JSON number'],
  ['[007]', 1, 3, 'Leading zeros are not allowed'],
  ['[1.]', 1, 4, 'Invalid number "1."'],
  ['[+1]', 1, 2, 'Invalid number "+1"'],
  ['[True]', 1, 2, 'Expected a value, not "True"'],
  ['{"a":\u00a01}', 1, 6, 'Non-breaking space is not allowed; use an ordinary space'],
  ['[\u200b1]', 1, 2, 'Invisible character U+200B'],
  ['[1\u200b]', 1, 3, 'Invisible character U+200B'],
  ['[true“]', 1, 6, 'Curly quotes are not allowed; use straight double quotes'],
  ['"C:\\Users"', 1, 5, 'Invalid escape; write a backslash as \\\\'],
  ['["\\ud800"]', 1, 3, 'Lone surrogate: half of a character is missing'],
  ['["\udc00"]', 1, 3, 'Lone surrogate: half of a character is missing'],
  ['["a\n"]', 1, 4, 'Line break in a string; close the string or use \\n'],
  ['["a\tb"]', 1, 4, 'Tab in a string must be escaped'],
  ['["abc', 1, 6, 'String is not closed'],
  ['{a:1}', 1, 2, 'Expected a key in double quotes'],
  ['{"a":1,1e400:2}', 1, 8, 'Expected a key in double quotes'],
  ['{"a" 1}', 1, 6, 'Expected a colon after the key'],
  ['{"a":}', 1, 6, 'Expected a value'],
  ['[1', 1, 3, 'Unexpected end of text. Expected a comma or ]'],
  ['[\r\n"😀" 1]', 2, 5, 'Expected a comma or ]'],
])('%j is refused at %i:%i with "%s"', (text, line, column, message) => {
  expect(parseJson(text)).toMatchObject({ ok: false, error: { line, column, message } });
});

test('the range of a duplicate key error is the whole key', () => {
  expect(parseJson('{"a":1,"a":2}')).toMatchObject({ error: { startOffset: 7, endOffset: 10 } });
});

test('a long duplicate key is clipped in the message', () => {
  const key = 'k'.repeat(1000);

  const { parseError } = inspectPayload(`{"${key}":1,"${key}":2}`);

  expect(parseError?.message).toBe(`Duplicate key "${'k'.repeat(40)}…"`);
});

test('256 levels of nesting are accepted', () => {
  expect(parseJson('['.repeat(256) + ']'.repeat(256)).ok).toBe(true);
});

test.each([257, 100000])('%i levels of nesting are refused at level 257', depth => {
  expect(parseJson('['.repeat(depth) + ']'.repeat(depth))).toMatchObject({
    error: { column: 257, message: 'Nesting reaches 257 levels; the limit is 256' },
  });
});

test('a 5 MB string of escapes is accepted', () => {
  expect(parseJson(`["${'\\"'.repeat(2_600_000)}"]`).ok).toBe(true);
});

test('__proto__ is an ordinary member', () => {
  const value = parseValidJson('{"__proto__":1e400}');

  expect(Object.entries(value as object)).toEqual([['__proto__', new ExactNumber('1e400')]]);
});

test.each(['0.1', '1.50', '1e2', '-0', '9007199254740992', '1e308', '0e999'])(
  '%s needs no exact number',
  numberText => {
    expect(inspectPayload(`[${numberText}]`)).toEqual({ parseError: null, hasExactNumbers: false });
  },
);

test.each(['9007199254740993', '1e400', '1e-400', '0.10000000000000001', '4e-324'])(
  '%s keeps its source text in an inspected payload',
  numberText => {
    const text = `[${numberText}]`;

    expect(parseInspectedPayload(text, inspectPayload(text))).toEqual([
      new ExactNumber(numberText),
    ]);
  },
);

test('a large number inside a string stays text', () => {
  expect(parseJson('["[9007199254740993]"]')).toEqual({
    ok: true,
    value: ['[9007199254740993]'],
    hasExactNumbers: false,
  });
});

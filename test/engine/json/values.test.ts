import { areValuesEqual } from '../../../src/engine/json/values/areValuesEqual';
import { getCanonicalKey } from '../../../src/engine/json/values/getCanonicalKey';
import { getJsonType } from '../../../src/engine/json/values/getJsonType';
import { stringifyJson } from '../../../src/engine/json/values/stringifyJson';
import { countCodePoints, getUtf8Length } from '../../../src/engine/text/textLength';
import { parseValidJson } from '../../support/parseValidJson';

describe.each([
  ['{"a":1,"b":[2]}', '{"b":[2.0],"a":1}', true],
  ['0', '-0', true],
  ['1e400', '10E399', true],
  ['1e400', '-1e400', false],
  ['9007199254740993', '9007199254740992', false],
  ['1', '"1"', false],
  ['[1,2]', '[2,1]', false],
  ['[]', '{}', false],
  ['["a,b"]', '["a","b"]', false],
  ['{"__proto__":{}}', '{"a":{}}', false],
])('%s and %s', (leftText, rightText, expected) => {
  const [left, right] = [leftText, rightText].map(parseValidJson);

  test(`areValuesEqual is ${expected}`, () => {
    expect(areValuesEqual(left, right)).toBe(expected);
  });

  test(`the equality of their canonical keys is ${expected}`, () => {
    expect(getCanonicalKey(left) === getCanonicalKey(right)).toBe(expected);
  });
});

test('getJsonType names each type, and an exact number is a number', () => {
  const values = ['null', 'true', '""', '1', '1e400', '[]', '{}'].map(parseValidJson);

  expect(values.map(getJsonType).join()).toBe('null,boolean,string,number,number,array,object');
});

test('stringifyJson keeps an exact number', () => {
  expect(stringifyJson(parseValidJson('{"id": 9007199254740993}'))).toBe('{"id":9007199254740993}');
});

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('a🚚📦')).toBe(3);
});

test('getUtf8Length counts bytes', () => {
  expect(getUtf8Length('aé€🚚')).toBe(10);
});

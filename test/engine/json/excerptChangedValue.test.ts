import { excerptChangedValue } from '../../../src/engine/json/display/excerptChangedValue';
import { parseValidJson } from '../../support/parseValidJson';

const SIGNS = { none: ' ', removed: '-', added: '+' };

function formatExcerpt(before, after) {
  const { hunks } = excerptChangedValue(before, after);
  return hunks.flat().map(({ mark, text }) => SIGNS[mark] + text);
}

const STRING = { type: 'string' };

test('a removed member stands between its siblings', () => {
  const root = { properties: { id: STRING, email: STRING, name: STRING, note: STRING } };

  expect(formatExcerpt({ root, pointer: '/properties/email' }, null)).toEqual([
    '   "id": { "type": "string" }',
    '-  "email": { "type": "string" }',
    '   "name": { "type": "string" }',
  ]);
});

test('an only member stands between the brackets of its parent', () => {
  const root = { amount: { minimum: 0 } };

  expect(formatExcerpt(null, { root, pointer: '/amount/minimum' })).toEqual([
    ' "amount": {',
    '+  "minimum": 0',
    ' }',
  ]);
});

test('an item has no name', () => {
  const root = { required: ['id', 'sku'] };

  expect(formatExcerpt(null, { root, pointer: '/required/1' })).toEqual([
    '   "id"',
    '+  "sku"',
    ' ]',
  ]);
});

test('a long list shows only the values around the change', () => {
  const codes = Array.from({ length: 200 }, (_, index) => `code-${index}`);
  const before = { root: { enum: codes }, pointer: '/enum' };
  const after = { root: { enum: codes.filter(code => code !== 'code-150') }, pointer: '/enum' };

  expect(formatExcerpt(before, after)).toEqual([
    '     "code-149"',
    '-    "code-150"',
    '     "code-151"',
  ]);
});

test('a sibling omits its nested values', () => {
  const root = { owner: { type: 'object', properties: { id: STRING } }, note: true };

  expect(formatExcerpt(null, { root, pointer: '/note' })[0]).toBe(
    '   "owner": { "type": "object", "properties": {…} }',
  );
});

test('a large value is cut short, and its other lines are counted', () => {
  const root = { enum: Array.from({ length: 1000 }, (_, index) => index) };

  expect(excerptChangedValue(null, { root, pointer: '/enum' }).omittedLineCount).toBe(994);
});

test('a value that is cut short is followed by no context', () => {
  const root = { enum: Array.from({ length: 1000 }, (_, index) => index), type: 'integer' };

  expect(formatExcerpt(null, { root, pointer: '/enum' }).at(-1)).toBe('+    6');
});

test('a number keeps the digits that a double would round', () => {
  const root = parseValidJson('{"minimum":9007199254740993}');

  expect(formatExcerpt(null, { root, pointer: '/minimum' })).toContain(
    '+  "minimum": 9007199254740993',
  );
});

test('a root that is replaced has no context', () => {
  expect(formatExcerpt({ root: true, pointer: '' }, { root: false, pointer: '' })).toEqual([
    '-true',
    '+false',
  ]);
});

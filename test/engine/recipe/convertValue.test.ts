import { convertValue } from '../../../src/engine/recipe/convertValue';

test.each([
  ['"19.99"', 'number', '19.99'],
  ['"1.10"', 'number', '1.10'],
  ['1.10', 'string', '"1.10"'],
  ['"9007199254740993123"', 'integer', '9007199254740993123'],
  ['9007199254740993123', 'string', '"9007199254740993123"'],
  ['"true"', 'boolean', 'true'],
  ['false', 'string', '"false"'],
  ['"a"', 'array', '["a"]'],
  ['[ 1.0 ]', 'single', '1.0'],
] as const)('%s as %s is %s', (valueText, target, expectedText) => {
  expect(convertValue(valueText, target)).toEqual({
    kind: 'changed',
    valueText: expectedText,
    isLossy: false,
  });
});

test.each([
  ['null', 'array'],
  ['null', 'string'],
  ['"a"', 'string'],
  ['1.0', 'integer'],
  ['[1,2]', 'array'],
  ['"a"', 'single'],
] as const)('%s is left alone by a conversion to %s', (valueText, target) => {
  expect(convertValue(valueText, target)).toEqual({ kind: 'unchanged' });
});

test.each([
  ['"007"', 'integer'],
  ['"1.5"', 'integer'],
  ['1.5', 'integer'],
  ['" 1"', 'number'],
  ['"1\\n"', 'number'],
  ['"1,000"', 'number'],
  ['""', 'number'],
  ['"TRUE"', 'boolean'],
  ['1', 'boolean'],
  ['{"a":1}', 'string'],
  ['[]', 'single'],
  ['[1,2]', 'single'],
  ['[[1]]', 'single'],
  ['[null]', 'single'],
] as const)('%s as %s is undecided', (valueText, target) => {
  expect(convertValue(valueText, target).kind).toBe('undecided');
});

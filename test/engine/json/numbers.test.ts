import fc from 'fast-check';
import { compareDecimals, parseDecimal } from '../../../src/engine/json/numbers/decimal';
import { addToInteger, isDivisible } from '../../../src/engine/json/numbers/integerText';
import {
  compareNumbers,
  formatNumber,
  isIntegerNumber,
  isMultipleOf,
  parseNumber,
} from '../../../src/engine/json/numbers/numbers';
import { getPropertyParameters } from '../../support/getPropertyParameters';

const LONG_EXPONENT = `1${'0'.repeat(999)}`;
const PRECEDING_EXPONENT = '9'.repeat(999);

const DECIMALS = fc.record({
  coefficient: fc.oneof(fc.bigInt(-200n, 200n), fc.bigInt(-(10n ** 25n), 10n ** 25n)),
  exponent: fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -30, max: 30 })),
});

type TestDecimal = { coefficient: bigint; exponent: number };

function convertToNumber({ coefficient, exponent }: TestDecimal) {
  return parseNumber(`${coefficient}e${exponent}`);
}

function scaleToInteger({ coefficient, exponent }: TestDecimal) {
  return coefficient * BigInt(`1${'0'.repeat(exponent + 30)}`);
}

test.each([
  ['9007199254740993', '9007199254740992', 1],
  ['1e400', '10e399', 0],
  ['-1e400', '-1e399', -1],
  ['1e-400', '0', 1],
  ['1e999999999', '9e999999998', 1],
])('comparing %s with %s gives %i', (left, right, expected) => {
  expect(compareNumbers(parseNumber(left), parseNumber(right))).toBe(expected);
});

test('exponents of 1,000 digits are compared exactly', () => {
  const left = parseNumber(`1e${LONG_EXPONENT}`);

  expect(compareNumbers(left, parseNumber(`10e${PRECEDING_EXPONENT}`))).toBe(0);
});

test.each([
  ['1.0', true],
  ['1e400', true],
  ['1e-400', false],
  ['9007199254740992.5', false],
])('whether %s is an integer is %s', (text, expected) => {
  expect(isIntegerNumber(parseNumber(text))).toBe(expected);
});

test.each([
  ['0.07', '0.01', true],
  ['0.075', '0.01', false],
  ['0', '0.3', true],
  ['1e23', '10', true],
  ['9007199254740993', '2', false],
  ['1e999999999', '3', false],
  ['1e999999999', '1267650600228229401496703205376', true],
  ['1e99', '1267650600228229401496703205376', false],
  ['1', '1e-999999999', true],
])('whether %s is a multiple of %s is %s', (value, divisor, expected) => {
  expect(isMultipleOf(parseNumber(value), parseNumber(divisor))).toBe(expected);
});

test.each([
  ['2', true],
  ['4', false],
])('with exponents of 1,000 digits, divisibility by %s is %s', (coefficient, expected) => {
  const divisor = parseNumber(`${coefficient}e${PRECEDING_EXPONENT}`);

  expect(isMultipleOf(parseNumber(`1e${LONG_EXPONENT}`), divisor)).toBe(expected);
});

test('a number of 100,000 digits is divided exactly', () => {
  expect(isMultipleOf(parseNumber('7'.repeat(100000)), 77)).toBe(true);
});

test('parseNumber is plain exactly when the double has the same decimal value', () => {
  const numberTexts = fc.stringMatching(/^-?(0|[1-9][09]{0,22})(\.[019]{1,20})?([eE]-?\d{1,2})?$/);
  const property = fc.property(numberTexts, text => {
    const isSameDecimal =
      compareDecimals(parseDecimal(text), parseDecimal(String(Number(text)))) === 0;

    expect(typeof parseNumber(text) === 'number').toBe(isSameDecimal);
  });
  fc.assert(property, getPropertyParameters(500));
});

test('an exact number is formatted as its source text', () => {
  expect(formatNumber(parseNumber('1.50E+400'))).toBe('1.50E+400');
});

test('compareNumbers agrees with BigInt', () => {
  const property = fc.property(DECIMALS, DECIMALS, (left, right) => {
    const expected = Math.sign(Number(scaleToInteger(left) - scaleToInteger(right)));

    expect(compareNumbers(convertToNumber(left), convertToNumber(right))).toBe(expected);
  });
  fc.assert(property, getPropertyParameters(500));
});

test('isMultipleOf agrees with BigInt', () => {
  const property = fc.property(DECIMALS, DECIMALS, (value, divisor) => {
    fc.pre(divisor.coefficient > 0n);
    const expected = scaleToInteger(value) % scaleToInteger(divisor) === 0n;

    expect(isMultipleOf(convertToNumber(value), convertToNumber(divisor))).toBe(expected);
  });
  fc.assert(property, getPropertyParameters(1000));
});

test('isDivisible agrees with BigInt on long products', () => {
  const factors = fc.bigInt(1n, 10n ** 60n);
  const property = fc.property(factors, factors, fc.bigInt(0n, 2n), (quotient, divisor, addend) => {
    const dividend = quotient * divisor + addend;

    expect(isDivisible(String(dividend), String(divisor))).toBe(dividend % divisor === 0n);
  });
  fc.assert(property, getPropertyParameters(500));
});

test.each([
  ['9999999999999999999', 1, '10000000000000000000'],
  ['1000000000000000', -1, '999999999999999'],
  ['-1000000000000000000', 5, '-999999999999999995'],
  ['+007', -9, '-2'],
])('%s plus %i is %s', (integer, addend, expected) => {
  expect(addToInteger(integer, addend)).toBe(expected);
});

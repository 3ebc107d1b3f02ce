import {
  addToInteger,
  compareIntegers,
  compareTexts,
  countTrailingDigits,
  getBoundedDifference,
  isDivisible,
} from './integerText';

/**
 * The value `sign × digits × 10^exponent`. `digits` has no leading or trailing zero, so each value
 * has one representation. `exponent` is an integer of any length.
 */
export type Decimal = { sign: -1 | 0 | 1; digits: string; exponent: string };

const ZERO: Decimal = { sign: 0, digits: '', exponent: '0' };
const USUAL_FACTOR_COUNT = 20;
/** Long division takes the quotient's digits times the divisor's; this many take under a second. */
const MAX_DIGIT_PRODUCT = 200_000_000;

/** `numberText` is a valid JSON number. */
export function parseDecimal(numberText: string): Decimal {
  const [mantissa, exponent = '0'] = numberText.toLowerCase().split('e');
  const [integerPart, fraction = ''] = mantissa.split('.');
  const digits = (integerPart + fraction).replace(/^-?0*/, '');
  if (digits === '') {
    return ZERO;
  }
  const zeroCount = countTrailingDigits(digits, '0');
  return {
    sign: numberText[0] === '-' ? -1 : 1,
    digits: digits.slice(0, digits.length - zeroCount),
    exponent: addToInteger(exponent, zeroCount - fraction.length),
  };
}

export function compareDecimals(left: Decimal, right: Decimal): number {
  if (left.sign !== right.sign) {
    return left.sign < right.sign ? -1 : 1;
  }
  const magnitudeOrder =
    compareIntegers(
      addToInteger(left.exponent, left.digits.length),
      addToInteger(right.exponent, right.digits.length),
    ) || compareTexts(left.digits, right.digits);
  return magnitudeOrder === 0 ? 0 : left.sign * magnitudeOrder;
}

/** Returns an upper bound on how many times 2, or 5, divides `digits`. */
function getFactorCountBound(digits: string): number {
  const lowDigits = digits.slice(-USUAL_FACTOR_COUNT);
  const hasManyFactors = [2, 5].some(prime =>
    isDivisible(lowDigits, String(prime ** USUAL_FACTOR_COUNT)),
  );
  return hasManyFactors ? 4 * digits.length : USUAL_FACTOR_COUNT;
}

/** Returns null when the division would exceed MAX_DIGIT_PRODUCT. */
export function isDecimalMultiple(value: Decimal, divisor: Decimal): boolean | null {
  if (value.sign === 0) {
    return true;
  }
  if (divisor.sign === 0 || compareIntegers(value.exponent, divisor.exponent) < 0) {
    return false;
  }
  // A zero supplies only the factors 2 and 5, so zeros beyond the divisor's count change nothing.
  const factorCount = getFactorCountBound(divisor.digits);
  const zeroCount = getBoundedDifference(value.exponent, divisor.exponent, factorCount);
  const quotientLength = value.digits.length + zeroCount - divisor.digits.length;
  return quotientLength * divisor.digits.length > MAX_DIGIT_PRODUCT
    ? null
    : isDivisible(value.digits + '0'.repeat(zeroCount), divisor.digits);
}

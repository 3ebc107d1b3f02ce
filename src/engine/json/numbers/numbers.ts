import { compareDecimals, isDecimalMultiple, parseDecimal, type Decimal } from './decimal';
import { ExactNumber, type JsonNumber } from './ExactNumber';

/** Every decimal of up to 15 digits survives the round trip through a double. */
const SAFE_DIGIT_COUNT = 15;
const SAFE_MAGNITUDE = 10 ** SAFE_DIGIT_COUNT;

function convertToDecimal(value: JsonNumber): Decimal {
  return typeof value === 'number' ? parseDecimal(String(value)) : value.decimal;
}

function hasExponent(numberText: string): boolean {
  return numberText.includes('e') || numberText.includes('E');
}

/** `numberText` is a valid JSON number. The result is plain unless a double would round it. */
export function parseNumber(numberText: string): JsonNumber {
  const double = Number(numberText);
  if (numberText.length <= SAFE_DIGIT_COUNT && !hasExponent(numberText)) {
    return double;
  }
  const doubleText = String(double);
  const isSameDecimal =
    numberText === doubleText ||
    (Number.isFinite(double) &&
      compareDecimals(parseDecimal(numberText), parseDecimal(doubleText)) === 0);
  return isSameDecimal ? double : new ExactNumber(numberText);
}

export function isJsonNumber(value: unknown): value is JsonNumber {
  return typeof value === 'number' || value instanceof ExactNumber;
}

export function formatNumber(value: JsonNumber): string {
  return typeof value === 'number' ? String(value) : value.text;
}

/** Returns the nearest double, which can be infinite. */
export function convertToDouble(value: JsonNumber): number {
  return typeof value === 'number' ? value : value.double;
}

/** Returns -1, 0 or 1. */
export function compareNumbers(left: JsonNumber, right: JsonNumber): number {
  if (left === right) {
    return 0;
  }
  // Rounding keeps the order, so only numbers that round to the same double need their decimals.
  const leftDouble = convertToDouble(left);
  const rightDouble = convertToDouble(right);
  if (leftDouble === rightDouble) {
    return compareDecimals(convertToDecimal(left), convertToDecimal(right));
  }
  return leftDouble < rightDouble ? -1 : 1;
}

export function isIntegerNumber(value: JsonNumber): boolean {
  return typeof value === 'number' ? Number.isInteger(value) : value.decimal.exponent[0] !== '-';
}

/** Scales both numbers to integers. Returns null when those would be too large to be exact. */
function testScaledMultiple(value: number, divisor: number): boolean | null {
  for (let scale = 1; scale < SAFE_MAGNITUDE; scale *= 10) {
    const scaledDivisor = Math.round(divisor * scale);
    if (scaledDivisor / scale === divisor) {
      const scaledValue = Math.round(value * scale);
      if (Math.abs(scaledValue) >= SAFE_MAGNITUDE || Math.abs(scaledDivisor) >= SAFE_MAGNITUDE) {
        return null;
      }
      return scaledValue / scale === value && (value === 0 || scaledValue % scaledDivisor === 0);
    }
  }
  return null;
}

/**
 * Divides the decimal values, so 0.07 is a multiple of 0.01. Returns null when both numbers have so
 * many digits that the division would take too long.
 */
export function decideMultiple(value: JsonNumber, divisor: JsonNumber): boolean | null {
  const scaledResult =
    typeof value === 'number' && typeof divisor === 'number'
      ? testScaledMultiple(value, divisor)
      : null;
  return scaledResult ?? isDecimalMultiple(convertToDecimal(value), convertToDecimal(divisor));
}

/** Returns true only when `decideMultiple` proves it. */
export function isMultipleOf(value: JsonNumber, divisor: JsonNumber): boolean {
  return decideMultiple(value, divisor) === true;
}

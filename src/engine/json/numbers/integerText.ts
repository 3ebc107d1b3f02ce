// Arithmetic on integers written in decimal, without leading zeros. BigInt cannot do this work:
// Hermes limits its size, and a JSON number can have any length.

const SAFE_DIGIT_COUNT = 15;
const SAFE_MODULUS = 10 ** SAFE_DIGIT_COUNT;
const LIMB_DIGIT_COUNT = 7;
const LIMB_BASE = 10 ** LIMB_DIGIT_COUNT;

export function countTrailingDigits(digits: string, digit: string): number {
  let index = digits.length;
  while (index > 0 && digits[index - 1] === digit) {
    index--;
  }
  return digits.length - index;
}

export function compareTexts(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

export function compareIntegers(left: string, right: string): number {
  const sign = left[0] === '-' ? -1 : 1;
  if (left.startsWith('-') !== right.startsWith('-')) {
    return sign;
  }
  const magnitudeOrder = Math.sign(left.length - right.length) || compareTexts(left, right);
  return magnitudeOrder === 0 ? 0 : sign * magnitudeOrder;
}

function addCarry(digits: string, carry: number): string {
  if (carry === 0) {
    return digits;
  }
  const wrappedCount = countTrailingDigits(digits, carry > 0 ? '9' : '0');
  const index = digits.length - wrappedCount - 1;
  const changedDigit = Number(digits[index] ?? 0) + carry;
  const wrappedDigits = (carry > 0 ? '0' : '9').repeat(wrappedCount);
  return digits.slice(0, Math.max(index, 0)) + changedDigit + wrappedDigits;
}

/** `integer` may have a plus sign and leading zeros. `addend` has at most 15 digits. */
export function addToInteger(integer: string, addend: number): string {
  const digits = integer.replace(/^[-+]?0*/, '');
  const sign = integer[0] === '-' ? -1 : 1;
  if (digits.length <= SAFE_DIGIT_COUNT) {
    return String(sign * Number(digits) + addend);
  }
  const lowSum = Number(digits.slice(-SAFE_DIGIT_COUNT)) + sign * addend;
  const carry = Math.floor(lowSum / SAFE_MODULUS);
  const lowDigits = String(lowSum - carry * SAFE_MODULUS).padStart(SAFE_DIGIT_COUNT, '0');
  const sum = addCarry(digits.slice(0, -SAFE_DIGIT_COUNT), carry) + lowDigits;
  return (sign < 0 ? '-' : '') + sum.replace(/^0+/, '');
}

function getLowPart(integer: string): number {
  const magnitude = Math.abs(Number(integer.slice(-SAFE_DIGIT_COUNT)));
  return integer[0] === '-' ? -magnitude : magnitude;
}

/** Returns `larger - smaller`, or `maximum` when the difference exceeds it. */
export function getBoundedDifference(larger: string, smaller: string, maximum: number): number {
  if (compareIntegers(larger, addToInteger(smaller, maximum)) >= 0) {
    return maximum;
  }
  return (getLowPart(larger) - getLowPart(smaller) + SAFE_MODULUS) % SAFE_MODULUS;
}

/** The most significant limb comes first. */
function splitIntoLimbs(digits: string): number[] {
  const limbs: number[] = [];
  for (let end = digits.length; end > 0; end -= LIMB_DIGIT_COUNT) {
    limbs.push(Number(digits.slice(Math.max(end - LIMB_DIGIT_COUNT, 0), end)));
  }
  return limbs.reverse();
}

function approximateLimbs(limbs: number[], index: number): number {
  return limbs[index] + ((limbs[index + 1] ?? 0) + (limbs[index + 2] ?? 0) / LIMB_BASE) / LIMB_BASE;
}

/**
 * Long division of unsigned integers. Each quotient limb is rounded to the nearest, so the
 * remainder can be negative but is always smaller in magnitude than the divisor.
 */
export function isDivisible(dividendDigits: string, divisorDigits: string): boolean {
  const remainder = splitIntoLimbs(dividendDigits);
  const divisor = splitIntoLimbs(divisorDigits);
  const approximateDivisor = approximateLimbs(divisor, 0);
  for (let start = 0; start + divisor.length <= remainder.length; start++) {
    if (start > 0) {
      remainder[start] += remainder[start - 1] * LIMB_BASE;
      remainder[start - 1] = 0;
    }
    const quotient = Math.round(approximateLimbs(remainder, start) / approximateDivisor);
    let carry = 0;
    for (let index = divisor.length - 1; index > 0; index--) {
      const difference = remainder[start + index] - quotient * divisor[index] + carry;
      carry = Math.floor(difference / LIMB_BASE);
      remainder[start + index] = difference - carry * LIMB_BASE;
    }
    remainder[start] += carry - quotient * divisor[0];
  }
  return remainder.every(limb => limb === 0);
}

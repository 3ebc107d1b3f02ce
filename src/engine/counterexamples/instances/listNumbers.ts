import { parseDecimal } from '../../json/numbers/decimal';
import type { JsonNumber } from '../../json/numbers/ExactNumber';
import { addToInteger } from '../../json/numbers/integerText';
import {
  convertToDouble,
  formatNumber,
  isJsonNumber,
  parseNumber,
} from '../../json/numbers/numbers';
import { listKeywordValues } from '../../schema/query/keywordValues';
import { listNumericValues } from './constraints';
import type { ResolvedGoal } from './Search';

const BOUND_KEYWORDS = ['minimum', 'exclusiveMinimum', 'maximum', 'exclusiveMaximum'];
const MAX_BOUND_COUNT = 8;
const MAX_EXPANDED_EXPONENT = 40;
const OFFSETS = [0, 1, -1, 2, -2, 0.5, -0.5];
const SAMPLE_NUMBERS = [1, 0, -1, 2, 0.5, 0.1, 3, 7, 1000, 1234567];

/** Removes the binary rounding error of a sum or a product, as in 3 × 0.1. */
function roundResult(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(15));
}

/** Lists the bound and its neighbors in the last digit and in the one after it, without rounding. */
function listExactNeighbors(bound: JsonNumber): JsonNumber[] {
  const { sign, digits, exponent } = parseDecimal(formatNumber(bound));
  const zeroCount = Number(exponent) <= MAX_EXPANDED_EXPONENT ? Math.max(Number(exponent), 0) : 0;
  const neighbors = [zeroCount, zeroCount + 1].flatMap(shift => {
    const integer = (sign < 0 ? '-' : '') + digits + '0'.repeat(shift);
    const shiftedExponent = addToInteger(exponent, -shift);
    const suffix = shiftedExponent === '0' ? '' : `e${shiftedExponent}`;
    return [1, -1].map(delta => parseNumber(addToInteger(integer || '0', delta) + suffix));
  });
  return [bound].concat(neighbors);
}

/** Validators that divide doubles reject some exact multiples, such as 0.07 of 0.01. */
function isBinaryMultiple(value: number, divisors: number[]): boolean {
  return divisors.every(divisor => Number.isInteger(value / divisor));
}

/** Lists numbers at and around the bounds. Those that every validator reads alike come first. */
export function listNumbers({ goal, nodes }: ResolvedGoal): JsonNumber[] {
  const keywordBounds = BOUND_KEYWORDS.flatMap(keyword => listKeywordValues(nodes, keyword));
  const bounds = [goal.bound, ...keywordBounds].filter(isJsonNumber).slice(0, MAX_BOUND_COUNT);
  const variant = goal.variant ?? 0;
  const anchors = bounds
    .concat(isJsonNumber(goal.seed) ? goal.seed : [])
    .map(convertToDouble)
    .filter(anchor => Math.abs(anchor) <= Number.MAX_SAFE_INTEGER);
  const divisors = listNumericValues(nodes, 'multipleOf').slice(0, MAX_BOUND_COUNT);
  const steps = divisors.concat(divisors.length > 1 ? divisors[0] * divisors[1] : [], 1);
  const multiples = steps.flatMap(step =>
    anchors.concat(step).flatMap(anchor => {
      const factor = Math.round(anchor / step);
      return [variant, -variant].flatMap(shift =>
        OFFSETS.map(offset => (factor + offset + shift) * step),
      );
    }),
  );
  const midpoints = anchors.flatMap(left => anchors.map(right => (left + right) / 2));
  const doubles = multiples.concat(midpoints, SAMPLE_NUMBERS).map(roundResult);
  // Twice a large bound exceeds it even for a consumer that rounds both to doubles.
  const distantNumbers = bounds.map(bound => 2 * convertToDouble(bound));
  const finiteNumbers = doubles.concat(distantNumbers).filter(Number.isFinite);
  const binaryMultiples = finiteNumbers.filter(value => isBinaryMultiple(value, divisors));
  return Array.from(new Set<JsonNumber>(binaryMultiples.concat(finiteNumbers))).concat(
    bounds.flatMap(listExactNeighbors),
  );
}

import { quoteValue } from '../../diff/rows/words/phrases';
import { compareNumbers, isIntegerNumber, parseNumber } from '../../json/numbers/numbers';
import { getWordKind } from '../../json/parsing/scanner';
import {
  ALL_TYPES,
  formatTypeNames,
  getInstanceTypeMask,
  getTypeMask,
} from '../../schema/typeMasks';
import { BOUND_SIDES, type BoundSide, listMeasures, type Measure } from '../findBounds';
import { parseValues } from './compareSettings';
import type { BoundSettings, FieldSettings } from './types';

// Each function returns text for users, or null when nothing is wrong.

export function findLimitProblem(
  bounds: BoundSettings,
  measure: Measure,
  side: BoundSide,
): string | null {
  const bound = bounds[measure][side];
  if (bound === null) {
    return null;
  }
  if (getWordKind(bound.limitText) !== 'number') {
    return measure === 'number' ? 'Enter a number such as 12 or -0.5.' : 'Enter a whole number.';
  }
  const limit = parseNumber(bound.limitText);
  if (measure !== 'number' && (!isIntegerNumber(limit) || compareNumbers(limit, 0) < 0)) {
    return 'Enter a whole number, 0 or more.';
  }
  const { lower } = bounds[measure];
  if (side === 'lower' || lower === null || findLimitProblem(bounds, measure, 'lower') !== null) {
    return null;
  }
  const order = compareNumbers(parseNumber(lower.limitText), limit);
  const isEmpty = order > 0 || (order === 0 && (lower.isExclusive || bound.isExclusive));
  return isEmpty ? 'No value lies between these two.' : null;
}

export function findValuesProblem({ values, typeNames }: FieldSettings): string | null {
  if (values?.length === 0) {
    return 'Add a value, or allow any value.';
  }
  const typeMask = getTypeMask(typeNames.length > 0 ? typeNames : undefined);
  const mismatchedValue = parseValues(values ?? []).find(
    value => !(getInstanceTypeMask(value) & typeMask),
  );
  return mismatchedValue === undefined
    ? null
    : `${quoteValue(mismatchedValue)} is not ${formatTypeNames(typeNames)}. Remove it, or change the type.`;
}

export function findBoundsProblem(bounds: BoundSettings): string | null {
  const problems = listMeasures(ALL_TYPES).flatMap(measure =>
    BOUND_SIDES.flatMap(side => findLimitProblem(bounds, measure, side) ?? []),
  );
  return problems[0] ?? null;
}

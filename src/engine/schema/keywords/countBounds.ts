import type { JsonNumber } from '../../json/numbers/ExactNumber';
import { convertToDouble } from '../../json/numbers/numbers';
import type { JsonObject, JsonValue } from '../../json/types';
import { countCodePoints } from '../../text/textLength';
import {
  compareByValue,
  compareLowerBounds,
  compareUpperBounds,
} from '../comparison/compareValues';
import type { Assertion } from '../evaluation/types';
import { formatSchemaCount } from '../formatSchemaValue';
import type { Keyword } from './Keyword';
import { COUNT } from './valueForms';

// The bounds of a count of code points, items or members (Validation 2020-12, 6.3 to 6.5).

const UNITS = {
  string: { singular: 'character', plural: 'characters', isInSubset: true },
  array: { singular: 'item', plural: 'items', isInSubset: true },
  object: { singular: 'property', plural: 'properties', isInSubset: false },
};

function defineCountBound<Instance extends JsonValue>(
  relation: 'at least' | 'at most',
  instanceType: keyof typeof UNITS,
  compileCount: (count: number) => Assertion<Instance>,
): Keyword<JsonNumber> {
  const { singular, plural, isInSubset } = UNITS[instanceType];
  const isLowerBound = relation === 'at least';
  return {
    role: 'assertion',
    valueForm: COUNT,
    isInSubset,
    siblings: [],
    instanceType,
    isDefault: limit => isLowerBound && limit === 0,
    compile: limit => ({
      ...compileCount(convertToDouble(limit)),
      formatMessage: () => `must have ${relation} ${formatSchemaCount(limit, singular, plural)}`,
    }),
    compare: compareByValue(isLowerBound ? compareLowerBounds : compareUpperBounds),
  };
}

export const MIN_LENGTH = defineCountBound<string>('at least', 'string', count => {
  // A code point has at most two code units, so a longer text needs no count.
  const safeLength = 2 * (count - 1);
  return {
    isValid: text =>
      text.length > safeLength || (text.length >= count && countCodePoints(text) >= count),
  };
});

export const MAX_LENGTH = defineCountBound<string>('at most', 'string', count => ({
  // A code point has at least one code unit, so a short text needs no count.
  isValid: text => text.length <= count || countCodePoints(text) <= count,
}));

export const MIN_ITEMS = defineCountBound<JsonValue[]>('at least', 'array', count => ({
  isValid: items => items.length >= count,
}));

export const MAX_ITEMS = defineCountBound<JsonValue[]>('at most', 'array', count => ({
  isValid: items => items.length <= count,
}));

export const MIN_PROPERTIES = defineCountBound<JsonObject>('at least', 'object', count => ({
  isValid: instance => Object.keys(instance).length >= count,
}));

export const MAX_PROPERTIES = defineCountBound<JsonObject>('at most', 'object', count => ({
  isValid: instance => Object.keys(instance).length <= count,
}));

import { ExactNumber } from '../../json/numbers/ExactNumber';
import { isIntegerNumber, isJsonNumber } from '../../json/numbers/numbers';
import type { JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import { compareByValue } from '../comparison/compareValues';
import { createEffect } from '../comparison/effects';
import type { Predicate } from '../evaluation/types';
import {
  ALL_TYPES,
  formatTypeNames,
  getTypeMask,
  listTypeNames,
  type TypeValue,
} from '../typeMasks';
import type { Keyword } from './Keyword';

const TESTS_BY_TYPE_NAME: Record<string, Predicate> = {
  string: instance => typeof instance === 'string',
  object: isJsonObject,
  array: Array.isArray,
  boolean: instance => typeof instance === 'boolean',
  integer: instance =>
    Number.isInteger(instance) || (instance instanceof ExactNumber && isIntegerNumber(instance)),
  number: isJsonNumber,
  null: instance => instance === null,
};

const TYPE_NAMES = Object.keys(TESTS_BY_TYPE_NAME);

function isTypeName(value: JsonValue): boolean {
  return TYPE_NAMES.includes(value as string);
}

function disjoinPredicates(first: Predicate, second: Predicate): Predicate {
  return instance => first(instance) || second(instance);
}

/** Requires the instance to have one of the named types (Validation 2020-12, 6.1.1). */
export const TYPE: Keyword<TypeValue> = {
  role: 'assertion',
  valueForm: {
    accepts: (value): value is TypeValue =>
      Array.isArray(value) ? value.length > 0 && value.every(isTypeName) : isTypeName(value),
    reason: `Must be one of ${TYPE_NAMES.join(', ')}, or an array of them`,
  },
  isInSubset: true,
  siblings: [],
  isDefault: value => getTypeMask(value) === ALL_TYPES,
  compile: value => {
    const typeNames = listTypeNames(value);
    return {
      typeNames,
      isValid: Array.from(new Set(typeNames), name => TESTS_BY_TYPE_NAME[name]).reduce(
        disjoinPredicates,
      ),
      formatMessage: () => `must be ${formatTypeNames(typeNames)}`,
    };
  },
  compare: compareByValue((before: TypeValue, after) => {
    const beforeMask = getTypeMask(before);
    const afterMask = getTypeMask(after);
    return createEffect((beforeMask & ~afterMask) !== 0, (afterMask & ~beforeMask) !== 0);
  }),
};

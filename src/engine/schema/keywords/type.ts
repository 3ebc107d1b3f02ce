import type { JsonNumber } from '../../json/numbers/ExactNumber';
import { isIntegerNumber } from '../../json/numbers/numbers';
import type { JsonValue } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import { compareByValue } from '../comparison/compareValues';
import { createEffect } from '../comparison/effects';
import {
  ALL_TYPES,
  formatTypeNames,
  getTypeMask,
  listTypeNames,
  type TypeValue,
} from '../typeMasks';
import type { Keyword } from './Keyword';

const TYPE_NAMES = ['string', 'object', 'array', 'boolean', 'integer', 'number', 'null'];

function isTypeName(value: JsonValue): boolean {
  return TYPE_NAMES.includes(value as string);
}

function matchesType(instance: JsonValue, typeNames: string[]): boolean {
  const type = getJsonType(instance);
  return (
    typeNames.includes(type) ||
    (type === 'number' && typeNames.includes('integer') && isIntegerNumber(instance as JsonNumber))
  );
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
      acceptedTypes: typeNames,
      isValid: instance => matchesType(instance, typeNames),
      formatMessage: () => `must be ${formatTypeNames(typeNames)}`,
    };
  },
  compare: compareByValue((before: TypeValue, after) => {
    const beforeMask = getTypeMask(before);
    const afterMask = getTypeMask(after);
    return createEffect((beforeMask & ~afterMask) !== 0, (afterMask & ~beforeMask) !== 0);
  }),
};

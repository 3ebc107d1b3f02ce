import type { JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import { isComposite } from '../../json/values/isComposite';
import {
  compareAllowedValues,
  compareByValue,
  compareForEquality,
} from '../comparison/compareValues';
import { ANY } from '../document/keywordSyntax';
import { formatAllowedValues, formatSchemaValue } from '../formatSchemaValue';
import type { Keyword } from './Keyword';
import { ARRAY } from './valueForms';

/** Requires the instance to equal the value (Validation 2020-12, 6.1.3). */
export const CONST: Keyword = {
  role: 'assertion',
  valueForm: ANY,
  isInSubset: true,
  siblings: [],
  compile: value => ({
    isValid: instance => instance === value || areValuesEqual(value, instance),
    formatMessage: () => `must be ${formatSchemaValue(value)}`,
  }),
  compare: compareByValue(compareForEquality),
};

/** Requires the instance to equal one of the values (Validation 2020-12, 6.1.2). */
export const ENUM: Keyword<JsonValue[]> = {
  role: 'assertion',
  valueForm: ARRAY,
  isInSubset: true,
  siblings: [],
  compile: values => {
    const primitives = new Set(values);
    const canonicalKeys = new Set(values.filter(isComposite).map(getCanonicalKey));
    return {
      isValid: instance =>
        primitives.has(instance) ||
        (canonicalKeys.size > 0 &&
          isComposite(instance) &&
          canonicalKeys.has(getCanonicalKey(instance))),
      formatMessage: () =>
        values.length === 0 ? 'is not allowed' : `must be ${formatAllowedValues(values)}`,
    };
  },
  compare: compareByValue(compareAllowedValues),
};

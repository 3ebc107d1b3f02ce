import { compareByValue, compareForEquality } from '../comparison/compareValues';
import { createPatternTest } from '../evaluation/createPatternTest';
import type { Assertion } from '../evaluation/types';
import { formatPattern } from '../formatSchemaValue';
import type { Keyword } from './Keyword';
import { STRING } from './valueForms';

/** Requires a string to contain a match of `source` (Validation 2020-12, 6.3.3). */
export const PATTERN: Keyword<string> = {
  role: 'assertion',
  valueForm: { ...STRING, listPatterns: source => [source] },
  isInSubset: true,
  siblings: [],
  instanceType: 'string',
  compile: (source, context): Assertion<string> => ({
    isValid: createPatternTest(source, 'pattern', context),
    formatMessage: () => `must match the pattern ${formatPattern(source)}`,
  }),
  compare: compareByValue(compareForEquality),
};

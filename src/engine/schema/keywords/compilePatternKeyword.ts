import { createPatternTest } from '../evaluation/createPatternTest';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { formatPattern } from '../formatSchemaValue';

/** Requires a string to contain a match of `source` (Validation 2020-12, 6.3.3). */
export function compilePatternKeyword(source: string, context: KeywordContext): Assertion<string> {
  return {
    instanceType: 'string',
    isValid: createPatternTest(source, 'pattern', context),
    formatMessage: () => `must match the pattern ${formatPattern(source)}`,
  };
}

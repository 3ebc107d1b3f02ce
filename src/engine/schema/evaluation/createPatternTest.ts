import { PatternLimitError } from '../../pattern/compilePattern';
import { getKeywordPointer } from '../document/SchemaNode';
import { formatPattern } from '../formatSchemaValue';
import { EvaluationLimitError } from './EvaluationLimitError';
import type { KeywordContext } from './types';

/** The test throws EvaluationLimitError when the pattern would take too long. */
export function createPatternTest(
  source: string,
  keyword: string,
  { compilePattern, node }: KeywordContext,
): (text: string) => boolean {
  const pattern = compilePattern(source);
  if (!pattern.ok) {
    throw new Error(`source was not checked before compilation: ${source}`);
  }
  const { test } = pattern;
  return text => {
    try {
      return test(text);
    } catch (error) {
      if (!(error instanceof PatternLimitError)) {
        throw error;
      }
      const message = `could not be checked: the pattern ${formatPattern(source)} takes too long`;
      throw new EvaluationLimitError(getKeywordPointer(node, keyword), keyword, message);
    }
  };
}

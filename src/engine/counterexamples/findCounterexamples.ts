import { compareSchemas } from '../diff/compareSchemas';
import type { SchemaPair } from '../schema/types';
import { createCounterexampleFinder } from './createCounterexampleFinder';
import { parseCorpus } from './listAttempts';
import type { Counterexample } from './types';

const MAX_TOTAL_STEP_COUNT = 2_000_000;
const MAX_TOTAL_TEXT_LENGTH = 50_000_000;

/**
 * Returns at most one payload for each diff entry. `corpusTexts` are starting points and may be
 * empty. An entry without a result is not proven safe.
 */
export function findCounterexamples(schemas: SchemaPair, corpusTexts: string[]): Counterexample[] {
  const comparison = compareSchemas(schemas);
  const findCounterexample = createCounterexampleFinder(comparison);
  const corpus = parseCorpus(corpusTexts);
  const counterexamples: Counterexample[] = [];
  let totalStepCount = 0;
  let totalTextLength = 0;
  for (let entryIndex = 0; entryIndex < comparison.diff.entries.length; entryIndex++) {
    const { counterexample, stepCount } = findCounterexample(entryIndex, corpus);
    totalStepCount += stepCount;
    if (counterexample !== null) {
      counterexamples.push(counterexample);
      totalTextLength += counterexample.payloadText.length;
    }
    if (totalStepCount > MAX_TOTAL_STEP_COUNT || totalTextLength > MAX_TOTAL_TEXT_LENGTH) {
      break;
    }
  }
  return counterexamples;
}

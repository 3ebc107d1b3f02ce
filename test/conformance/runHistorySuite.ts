import { findCounterexamples } from '../../src/engine/counterexamples/findCounterexamples';
import { diffSchemas } from '../../src/engine/diff/diffSchemas';
import { markUnknownKeywords } from '../support/markUnknownKeywords';
import type { TestData } from '../support/testData';
import { compileWithAjv } from './compileWithAjv';
import { runSuites } from './suiteCases';

const MIN_DIRECTION_RATIO = 0.9;
const MIN_EXAMPLE_RATIO = 0.92;

type Revision = { fileName: string; baselineText: string; candidateText: string };

/** Counts the rows, those with a direction, and those whose example Ajv confirms or refutes. */
function measureRevision({ fileName, baselineText, candidateText }: Revision) {
  const options = markUnknownKeywords([baselineText, candidateText]);
  const schemas = { ...options, baselineText, candidateText };
  const { entries } = diffSchemas(schemas);
  const examples = findCounterexamples(schemas, []).filter(
    ({ entryIndex }) => entries[entryIndex].direction !== 'change',
  );
  const validators = examples.length > 0 ? [baselineText, candidateText].map(compileWithAjv) : [];
  const confirmedCount = examples.filter(({ entryIndex, payloadText }) => {
    const [passesBaseline, passesCandidate] = validators.map(validate =>
      validate(JSON.parse(payloadText)),
    );
    const isTightened = entries[entryIndex].direction === 'tighten';
    return passesBaseline === isTightened && passesCandidate === !isTightened;
  }).length;
  return {
    fileName,
    rowCount: entries.length,
    directedCount: entries.filter(({ direction }) => direction !== 'change').length,
    confirmedCount,
    refutedCount: examples.length - confirmedCount,
  };
}

/** A revision without rows to count has no ratio, so it does not raise the average. */
function createAverageCase(label: string, allRatios: number[], minRatio: number) {
  const ratios = allRatios.filter(ratio => !Number.isNaN(ratio));
  const average = ratios.reduce((sum, ratio) => sum + ratio, 0) / ratios.length;
  const name = `schema history, ${(100 * average).toFixed(1)}% ${label}, over ${ratios.length} revisions`;
  const findFailure = () => (average >= minRatio ? null : `is below ${100 * minRatio}%`);
  return { [name]: [{ name: 'the average', findFailure }] };
}

/** Measures the diffs of real revisions, from the optional `schema-history.jsonl`. */
export function runHistorySuite(testData: TestData) {
  const lines = testData['schema-history.jsonl']?.trim().split('\n');
  if (lines === undefined) {
    return [];
  }
  const results = lines.map(line => measureRevision(JSON.parse(line)));
  return runSuites({
    'schema history, revisions without a refuted example': results.map(result => ({
      name: result.fileName,
      findFailure: () =>
        result.refutedCount === 0 ? null : `Ajv refutes ${result.refutedCount} of its examples`,
    })),
    ...createAverageCase(
      'of rows have a direction',
      results.map(result => result.directedCount / result.rowCount),
      MIN_DIRECTION_RATIO,
    ),
    ...createAverageCase(
      'of those have an example that Ajv confirms',
      results.map(result => result.confirmedCount / result.directedCount),
      MIN_EXAMPLE_RATIO,
    ),
  });
}

import type { TestData } from '../support/testData';
import { runCorpusSuite } from './runCorpusSuite';
import { runDiffSuite } from './runDiffSuite';
import { runParserSuite } from './runParserSuite';
import { runPatchSuite } from './runPatchSuite';
import { runSchemaSuite } from './runSchemaSuite';
import { runValidationEdgeCases } from './runValidationEdgeCases';

const SUITES = [
  runParserSuite,
  runPatchSuite,
  runSchemaSuite,
  runCorpusSuite,
  runValidationEdgeCases,
  runDiffSuite,
];

/** The suites that need nothing but the engine, and so run on Hermes too. */
export function runEngineSuites(testData: TestData) {
  return SUITES.flatMap(runSuite => runSuite(testData));
}

import { existsSync } from 'node:fs';
import { runCorpusSuite } from './runCorpusSuite';
import { runCounterexampleSuite } from './runCounterexampleSuite';
import { runDiffSuite } from './runDiffSuite';
import { runParserSuite } from './runParserSuite';
import { runPatchSuite } from './runPatchSuite';
import { runReviewSuite } from './runReviewSuite';
import { runSchemaSuite } from './runSchemaSuite';
import { runValidationEdgeCases } from './runValidationEdgeCases';

const SUITES = [
  runParserSuite,
  runPatchSuite,
  runSchemaSuite,
  runCorpusSuite,
  runValidationEdgeCases,
  runDiffSuite,
  runCounterexampleSuite,
  runReviewSuite,
];

const directory = process.argv[2];
if (directory === undefined || !existsSync(directory)) {
  console.error('Usage: npm run test:conformance -- DIRECTORY, where DIRECTORY holds the suites');
  process.exit(2);
}

async function runConformance() {
  let totalPassedCount = 0;
  let totalFailedCount = 0;
  for (const runSuite of SUITES) {
    for (const { name, passedCount, failures } of await runSuite(directory)) {
      console.log(`${name}: ${passedCount} of ${passedCount + failures.length}`);
      failures.forEach(failure => console.log(`  FAILED ${failure}`));
      totalPassedCount += passedCount;
      totalFailedCount += failures.length;
    }
  }
  console.log(`${totalPassedCount} passed, ${totalFailedCount} failed`);
  process.exitCode = totalFailedCount === 0 ? 0 : 1;
}

runConformance();

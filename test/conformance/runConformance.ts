import { existsSync } from 'node:fs';
import { readTestData } from '../support/readTestData';
import { runApiChangeSuite } from './runApiChangeSuite';
import { runCounterexampleSuite } from './runCounterexampleSuite';
import { runEngineSuites } from './runEngineSuites';
import { runHistorySuite } from './runHistorySuite';
import { runIdentitySuite } from './runIdentitySuite';
import { runReviewSuite } from './runReviewSuite';
import { runScanSuite } from './runScanSuite';
import { runStripeSuite } from './runStripeSuite';
import { printResults } from './suiteCases';

const directory = process.argv[2];
if (directory === undefined || !existsSync(directory)) {
  console.error('Usage: npm run test:conformance -- DIRECTORY, where DIRECTORY holds the suites');
  process.exit(2);
}

async function runConformance() {
  const testData = readTestData(directory);
  const results = [
    ...runEngineSuites(testData),
    ...runCounterexampleSuite(testData),
    ...runHistorySuite(testData),
    ...runIdentitySuite(testData, directory),
    ...(await runReviewSuite(testData)),
    ...(await runStripeSuite(directory)),
    ...(await runScanSuite(directory)),
    ...(await runApiChangeSuite(directory)),
  ];
  process.exitCode = printResults(results, console.log) ? 0 : 1;
}

runConformance();

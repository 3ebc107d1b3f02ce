import { join } from 'node:path';
import { runOnHermes } from '../../bench/harness/runOnHermes';
import { readTestData } from '../support/readTestData';

// Without a directory of conformance suites, only the limit cases run.
const directory = process.argv[2];
const testData = directory === undefined ? null : readTestData(directory);

runOnHermes(join(__dirname, 'hermesScript.ts'), testData).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});

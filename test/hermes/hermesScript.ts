import { runEngineSuites } from '../conformance/runEngineSuites';
import { printResults, runSuites } from '../conformance/suiteCases';
import type { TestData } from '../support/testData';
import { LIMIT_CASES } from './limitCases';

declare const scriptInput: TestData | null;
declare function print(line: string): void;

/** Hermes 0.12 lacks `\p{…}`, which a device's has. A pattern with one must fail closed here. */
const UNICODE_PROPERTY_REFUSAL = /\\p\{.*is not a valid regular expression/;

const results = runSuites({ limits: LIMIT_CASES })
  .concat(scriptInput ? runEngineSuites(scriptInput) : [])
  .map(result => {
    const failures = result.failures.filter(failure => !UNICODE_PROPERTY_REFUSAL.test(failure));
    const skippedCount = result.failures.length - failures.length;
    const name =
      skippedCount === 0 ? result.name : `${result.name}, without ${skippedCount} that need \\p`;
    return { ...result, name, failures };
  });
if (!printResults(results, print)) {
  throw new Error('Some cases failed on Hermes');
}

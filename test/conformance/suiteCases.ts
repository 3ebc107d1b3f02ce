import type { TestData } from '../support/testData';

/** `findFailure` returns why the case fails, or null when it passes. */
export type SuiteCase = { name: string; findFailure: () => string | null };

/** Reads the cases of one kind from the optional file beside the test data directory. */
export function readEdgeCases<EdgeCase>(testData: TestData, kind: string): EdgeCase[] {
  const edgeCases = JSON.parse(testData['../edge-cases.json'] ?? '[]');
  return edgeCases.filter((edgeCase: { kind: string }) => edgeCase.kind === kind);
}

/** Returns one result for each suite that has cases. */
export function runSuites(suites: Record<string, SuiteCase[]>) {
  return Object.entries(suites)
    .filter(([, cases]) => cases.length > 0)
    .map(([name, cases]) => {
      const failures = cases.flatMap(suiteCase => {
        const failure = suiteCase.findFailure();
        return failure === null ? [] : [`${suiteCase.name}: ${failure}`];
      });
      return { name, passedCount: cases.length - failures.length, failures };
    });
}

/** Prints a line for each suite and each failure, then the totals. Returns whether all passed. */
export function printResults(
  results: ReturnType<typeof runSuites>,
  printLine: (line: string) => void,
) {
  for (const { name, passedCount, failures } of results) {
    printLine(`${name}: ${passedCount} of ${passedCount + failures.length}`);
    failures.forEach(failure => printLine(`  FAILED ${failure}`));
  }
  const passedCount = results.reduce((sum, result) => sum + result.passedCount, 0);
  const failedCount = results.flatMap(result => result.failures).length;
  printLine(`${passedCount} passed, ${failedCount} failed`);
  return failedCount === 0;
}

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** `findFailure` returns why the case fails, or null when it passes. */
export type SuiteCase = { name: string; findFailure: () => string | null };

export function readJsonFile(path: string) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Reads the cases of one kind from the optional file beside the test data directory. */
export function readEdgeCases<EdgeCase>(directory: string, kind: string): EdgeCase[] {
  const path = join(directory, '..', 'edge-cases.json');
  const edgeCases = existsSync(path) ? readJsonFile(path) : [];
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

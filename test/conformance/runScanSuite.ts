import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { runReview } from '../../dev/review/runReview';
import { countVerdicts } from '../../src/models/replay';
import { runSuites } from './suiteCases';

const LINE_COUNT = 50_000;

function readExpected(directory: string) {
  return JSON.parse(readFileSync(join(directory, 'expected.json'), 'utf8'));
}

/** Scans with the review script, between the two schemas in `directory`. */
async function createScanCase(name: string, directory: string, scanPath: string, verdicts) {
  const schemaPaths = {
    baseline: join(directory, 'baseline.json'),
    candidate: join(directory, 'candidate.json'),
  };
  const { reportText } = await runReview({ source: { schemaPaths }, payloadPaths: [], scanPath });
  const { scan } = JSON.parse(reportText);
  const counts = { ...scan?.counts, unmatched: scan?.unmatchedCount };
  const expectedCounts = countVerdicts(verdicts);
  return {
    name,
    findFailure: () =>
      isDeepStrictEqual(counts, expectedCounts)
        ? null
        : `the counts are ${JSON.stringify(counts)}, not ${JSON.stringify(expectedCounts)}`,
  };
}

async function scanRevision(name: string, directory: string) {
  const texts = readFileSync(join(directory, 'instances.jsonl'), 'utf8').split('\n');
  const { lines } = readExpected(directory);
  const repeatedLines = Array.from(
    { length: LINE_COUNT },
    (_, index) => lines[index % lines.length],
  );
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'schemaproof-scan-'));
  try {
    const scanPath = join(temporaryDirectory, 'instances.jsonl');
    writeFileSync(scanPath, repeatedLines.map(({ line }) => texts[line - 1]).join('\n'));
    const verdicts = repeatedLines.map(({ verdict }) => verdict);
    return await createScanCase(name, directory, scanPath, verdicts);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

/** Scans each revision's payloads, repeated to LINE_COUNT lines, and the optional Stripe traffic. */
export async function runScanSuite(testDataDirectory: string) {
  const cases = [];
  for (const name of readdirSync(join(testDataDirectory, 'revisions'))) {
    cases.push(await scanRevision(name, join(testDataDirectory, 'revisions', name)));
  }
  const stripeDirectory = join(testDataDirectory, 'stripe');
  if (existsSync(stripeDirectory)) {
    const verdicts = Object.values(readExpected(stripeDirectory).verdicts);
    const scanPath = join(stripeDirectory, 'traffic.har');
    cases.push(await createScanCase('stripe', stripeDirectory, scanPath, verdicts));
  }
  return runSuites({ 'Scan counts': cases });
}

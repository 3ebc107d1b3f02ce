import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listRows, matchRows } from '../engine/diff/identity/matchRows';
import { markUnknownKeywords } from '../support/markUnknownKeywords';
import { reorderDocument } from '../support/reorderDocument';
import type { TestData } from '../support/testData';
import { runSuites } from './suiteCases';

/** Equally similar branches can pair differently once they are reordered, which gives other rows. */
const MIN_SURVIVAL_RATIO = 0.97;

type Revision = { fileName: string; baselineText: string; candidateText: string };

function listRevisions(testData: TestData, directory: string): Revision[] {
  const lines = testData['schema-history.jsonl']?.trim().split('\n') ?? [];
  const stripeDirectory = join(directory, 'stripe');
  const readStripe = (side: string) => readFileSync(join(stripeDirectory, `${side}.json`), 'utf8');
  const revisions = lines.map(line => JSON.parse(line));
  return existsSync(stripeDirectory)
    ? [
        ...revisions,
        {
          fileName: 'stripe',
          baselineText: readStripe('baseline'),
          candidateText: readStripe('candidate'),
        },
      ]
    : revisions;
}

function measureRevision({ fileName, baselineText, candidateText }: Revision) {
  const options = fileName === 'stripe' ? {} : markUnknownKeywords([baselineText, candidateText]);
  const rows = listRows(baselineText, candidateText, options);
  const nextRows = listRows(reorderDocument(baselineText), reorderDocument(candidateText), options);
  return {
    fileName,
    rowCount: rows.length,
    identityCount: new Set(rows.map(row => row.identity)).size,
    survivorCount: matchRows(rows, nextRows).filter(status => status === 'accepted').length,
  };
}

/** Accepts every change of real revisions, and then reformats and reorders both sides. */
export function runIdentitySuite(testData: TestData, directory: string) {
  const results = listRevisions(testData, directory).map(measureRevision);
  if (results.length === 0) {
    return [];
  }
  const [rowCount, survivorCount] = ['rowCount', 'survivorCount'].map(key =>
    results.reduce((sum, result) => sum + result[key], 0),
  );
  const isSurvivalSufficient = survivorCount >= MIN_SURVIVAL_RATIO * rowCount;
  return runSuites({
    'acceptances, revisions whose rows all have their own identity': results.map(result => ({
      name: result.fileName,
      findFailure: () => (result.identityCount === result.rowCount ? null : 'two rows share one'),
    })),
    [`acceptances, ${survivorCount} of ${rowCount} survive a reordering`]: [
      {
        name: 'the ratio',
        findFailure: () => (isSurvivalSufficient ? null : `is below ${MIN_SURVIVAL_RATIO}`),
      },
    ],
  });
}

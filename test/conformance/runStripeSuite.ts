import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runReview } from '../../dev/review/runReview';
import { runSuites } from './suiteCases';

/** Replays the optional `stripe/traffic.har` against two revisions of Stripe's description. */
export async function runStripeSuite(testDataDirectory: string) {
  const getPath = (fileName: string) => join(testDataDirectory, 'stripe', fileName);
  if (!existsSync(getPath('expected.json'))) {
    return [];
  }
  const { verdicts } = JSON.parse(readFileSync(getPath('expected.json'), 'utf8'));
  const schemaPaths = { baseline: getPath('baseline.json'), candidate: getPath('candidate.json') };
  const { reportText } = await runReview({
    source: { schemaPaths },
    payloadPaths: [getPath('traffic.har')],
  });
  const { results } = JSON.parse(reportText);
  return runSuites({
    'Stripe verdicts': Object.entries(verdicts).map(([operation, expected]) => ({
      name: operation,
      findFailure() {
        const verdict = results.find(result => result.operation === operation)?.verdict;
        return verdict === expected ? null : `the verdict is ${verdict}, not ${expected}`;
      },
    })),
  });
}

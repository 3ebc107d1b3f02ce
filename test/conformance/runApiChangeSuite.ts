import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readReviewReport } from './readReviewReport';
import { runSuites } from './suiteCases';

/** oasdiff's policy differs from ours in places (docs/api-changes.md), so these are shares. */
const THRESHOLDS = [
  { level: 'error', severities: ['breaking', 'review'], minPercent: 95, maxPercent: 100 },
  { level: 'error', severities: ['breaking'], minPercent: 80, maxPercent: 100 },
  { level: 'info', severities: ['breaking'], minPercent: 0, maxPercent: 10 },
];

async function listSeverities({ baselineText, candidateText }) {
  const report = await readReviewReport({
    baseline: { fileName: 'baseline.yaml', text: baselineText },
    candidate: { fileName: 'candidate.yaml', text: candidateText },
    payloads: [],
  });
  return report.changes.map(change => change.severity);
}

function checkThreshold(results, { level, severities, minPercent, maxPercent }) {
  const cases = results.filter(result => result.level === level);
  const isMatch = result => result.severities.some(severity => severities.includes(severity));
  const matchCount = cases.filter(isMatch).length;
  const percent = (100 * matchCount) / cases.length;
  const name = `oasdiff's ${level} cases that are ${severities.join(' or ')}, ${matchCount} of ${cases.length}`;
  function findFailure() {
    const misses = cases.filter(result => isMatch(result) === percent > maxPercent);
    return percent >= minPercent && percent <= maxPercent
      ? null
      : `${percent.toFixed(1)}%, because of ${misses.map(({ id }) => id).join(', ')}`;
  }
  return [name, [{ name: `${minPercent}% to ${maxPercent}%`, findFailure }]];
}

/** Runs the optional `api-changes/cases.jsonl` through the review script. */
export async function runApiChangeSuite(testDataDirectory: string) {
  const path = join(testDataDirectory, 'api-changes', 'cases.jsonl');
  if (!existsSync(path)) {
    return [];
  }
  const results = [];
  for (const line of readFileSync(path, 'utf8').trim().split('\n')) {
    const changeCase = JSON.parse(line);
    results.push({ ...changeCase, severities: await listSeverities(changeCase) });
  }
  return runSuites(
    Object.fromEntries(THRESHOLDS.map(threshold => checkThreshold(results, threshold))),
  );
}

import { isDeepStrictEqual } from 'node:util';
import type { TestData } from '../support/testData';
import { readReviewReport } from './readReviewReport';
import { runSuites, type SuiteCase } from './suiteCases';

/** The other areas of the file describe features that the app does not have. */
const SUPPORTED_AREAS = ['report', 'dialect', 'api', 'recipe'];

function selectMembers(object, expected) {
  return Object.fromEntries(Object.keys(expected).map(name => [name, object?.[name]]));
}

/** Reads from a report the value that each member of a case's `expected` is compared with. */
const READERS = {
  outcome: report => report.outcome,
  counts: (report, expected) => selectMembers(report.counts, expected),
  unmatchedCount: report => report.unmatchedCount,
  firstError: (report, expected) =>
    selectMembers(
      report.results[0].errors.find(error => error.side === 'candidate'),
      expected,
    ),
  directions: report =>
    Array.from(new Set(report.changes.map(change => change.direction)))
      .filter(direction => direction !== null)
      .sort(),
  changePayloadCount: report => Math.max(0, ...report.changes.map(change => change.payloadCount)),
  output: report => report.output,
  absentText: (report, expected) => expected.filter(text => !JSON.stringify(report).includes(text)),
};

function findFailure(report, expectations) {
  const mismatches = Object.entries(expectations).flatMap(([name, expected]) => {
    const actual = READERS[name](report, expected);
    return isDeepStrictEqual(actual, expected) ? [] : `${name} is ${JSON.stringify(actual)}`;
  });
  return mismatches.join('; ') || null;
}

/** Runs the optional `review-cases.json` beside the test data directory through the review script. */
export async function runReviewSuite(testData: TestData) {
  const reviewCases = JSON.parse(testData['../review-cases.json'] ?? '[]');
  const suites: Record<string, SuiteCase[]> = {};
  for (const reviewCase of reviewCases.filter(({ area }) => SUPPORTED_AREAS.includes(area))) {
    const report = await readReviewReport(reviewCase);
    (suites[`review cases, ${reviewCase.area}`] ??= []).push({
      name: reviewCase.id,
      findFailure: () => findFailure(report, reviewCase.expected),
    });
  }
  return runSuites(suites);
}

import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { runReview } from '../../dev/review/runReview';
import type { TestData } from '../support/testData';
import { runSuites, type SuiteCase } from './suiteCases';

/** The other areas of the file describe features that the app does not have. */
const SUPPORTED_AREAS = ['report', 'dialect'];

function selectMembers(object, expected) {
  return Object.fromEntries(Object.keys(expected).map(name => [name, object?.[name]]));
}

/** Reads from a report the value that each member of a case's `expected` is compared with. */
const READERS = {
  outcome: report => report.outcome,
  counts: (report, expected) => selectMembers(report.counts, expected),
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
  absentText: (report, expected) => expected.filter(text => !JSON.stringify(report).includes(text)),
};

async function readReport(reviewCase) {
  const directory = mkdtempSync(join(tmpdir(), 'schemaproof-case-'));
  function writeInputFile({ fileName, text }) {
    const path = join(mkdtempSync(join(directory, 'input-')), fileName);
    writeFileSync(path, text);
    return path;
  }
  try {
    const baseline = writeInputFile(reviewCase.baseline);
    const candidate = writeInputFile(reviewCase.candidate);
    const { reportText } = await runReview({
      source: { schemaPaths: { baseline, candidate } },
      payloadPaths: reviewCase.payloads.map(writeInputFile),
    });
    return JSON.parse(reportText);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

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
    const report = await readReport(reviewCase);
    (suites[`review cases, ${reviewCase.area}`] ??= []).push({
      name: reviewCase.id,
      findFailure: () => findFailure(report, reviewCase.expected),
    });
  }
  return runSuites(suites);
}

import {
  AMOUNT_ERROR,
  BASELINE_SHA,
  CANDIDATE_SHA,
  createReport,
  createResult,
  PAYLOAD_SHA,
} from './createReport';

test('a JSON report has the documented members', () => {
  const counts = {
    stable: 0,
    regression: 1,
    recovered: 0,
    stillFailing: 0,
    parseError: 0,
  };
  const cause = { instancePattern: '/amount', keyword: 'minimum', message: 'm', payloadCount: 1 };

  expect(JSON.parse(createReport('json', { causes: [cause] }))).toEqual({
    formatVersion: 1,
    projectName: 'Orders',
    generatedAt: '2026-03-01T10:05:00.000Z',
    disclaimer: 'Replay verdicts are informational only and do not replace release testing.',
    outcome: 'breaking',
    outcomeMessage: '1 payload would break.',
    acceptedCount: 0,
    note: '',
    changes: [],
    hasOmittedCauses: false,
    replayedAt: '2026-03-01T10:00:00.000Z',
    stale: false,
    profile: 'subset',
    annotationKeywords: [],
    checksFormats: false,
    uncheckedFormats: [],
    baseline: { sha256: BASELINE_SHA, source: null, failsClosed: false, unsupported: [] },
    candidate: { sha256: CANDIDATE_SHA, source: null, failsClosed: false, unsupported: [] },
    counts,
    unmatchedCount: 0,
    scope: { kind: 'all', counts, unmatchedCount: 0 },
    role: 'incoming',
    operationCounts: null,
    operations: [],
    causeCount: 1,
    causes: [{ ...cause, route: null }],
    scan: null,
    results: [
      {
        fileName: 'zero.json',
        payloadSha: PAYLOAD_SHA,
        operation: null,
        messageKind: null,
        status: null,
        role: 'incoming',
        failsClosed: false,
        verdict: 'regression',
        baselineValid: true,
        candidateValid: false,
        parseError: null,
        errors: [AMOUNT_ERROR],
        omittedErrorCounts: { baseline: 0, candidate: 0 },
      },
    ],
  });
});

test.each([0, 1, 3])('a report of %i chunks is one JSON document', resultCount => {
  const results = Array.from({ length: resultCount }, () => createResult());

  expect(JSON.parse(createReport('json', { results })).results).toHaveLength(resultCount);
});

test('a side that fails closed is marked, with its keywords', () => {
  const keyword = { pointer: '/if', keyword: 'if', reason: 'It is not supported.' };
  const run = { unsupported: { baseline: [keyword], candidate: [] } };

  expect(JSON.parse(createReport('json', { run })).baseline).toEqual({
    sha256: BASELINE_SHA,
    source: null,
    failsClosed: true,
    unsupported: [keyword],
  });
});

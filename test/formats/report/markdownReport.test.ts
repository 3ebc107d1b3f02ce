import {
  BASELINE_SHA,
  CANDIDATE_SHA,
  createReport,
  createResult,
  PAYLOAD_SHA,
} from './createReport';

const STABLE_RESULT = createResult({ fileName: 'five.json', verdict: 'stable', errors: [] });
const AMOUNT_CAUSE = { instancePattern: '/amount', message: 'must be > 0', payloadCount: 1 };
const UNSUPPORTED_KEYWORD = { pointer: '/if', keyword: 'if', reason: 'It is not supported.' };

test('a report has the counts, then the causes, then the evidence, then the run', () => {
  const report = createReport('markdown', {
    results: [createResult(), STABLE_RESULT],
    causes: [AMOUNT_CAUSE],
  });

  expect(report).toBe(`# Replay report: Orders

**1 payload would break.**

| Verdict | Payloads |
| --- | ---: |
| Regression | 1 |
| Still failing | 0 |
| Recovered | 0 |
| Stable | 1 |
| Parse error | 0 |

Scope: all verdicts

## Causes

- **1 payload:** \`/amount\` must be > 0

## Evidence

Not listed: 1 stable payload.

### Regression (1)

- **\`zero.json\`** · SHA-256 \`${PAYLOAD_SHA}\`
  - Candidate: \`/amount\` must be > 0 (\`exclusiveMinimum\` at \`/properties/amount/exclusiveMinimum\`)

## Run

- Replayed: 2026-03-01T10:00:00.000Z (up to date)
- Baseline SHA-256: \`${BASELINE_SHA}\`
- Candidate SHA-256: \`${CANDIDATE_SHA}\`
- Role: Incoming
- Keyword profile: Strict subset
- Keywords marked as annotations: none
- Formats: not checked
- Exported from Schemaproof: 2026-03-01T10:05:00.000Z

_Replay verdicts are informational only and do not replace release testing._
`);
});

test.each(['baseline', 'candidate'])('a %s that fails closed is reported first', side => {
  const unsupported = { baseline: [], candidate: [], [side]: [UNSUPPORTED_KEYWORD] };

  const lines = createReport('markdown', { run: { unsupported } }).split('\n');

  expect(lines[2]).toContain(`> **Warning: the ${side} schema fails closed.**`);
  expect(lines[4]).toBe('> - `/if`: It is not supported.');
});

test('a baseline that fails closed never reads as having no regressions', () => {
  const report = createReport('markdown', {
    results: [createResult({ verdict: 'recovered' })],
    run: { unsupported: { baseline: [UNSUPPORTED_KEYWORD], candidate: [] } },
  });

  expect(report).not.toMatch(/(no|0) regressions/i);
  expect(report).toContain('**Not checked: the baseline fails closed.**');
  expect(report).not.toContain('| Regression |');
});

test('a corpus of parse errors never reads as having no regressions', () => {
  const results = [createResult({ verdict: 'parse_error', errors: [] })];

  expect(createReport('markdown', { results })).toContain('**No payload is valid JSON.**');
});

test('a stale run is reported before the counts', () => {
  expect(createReport('markdown', { isStale: true }).split('\n')[2]).toContain('This run is stale');
});

test('a filtered report counts the whole run and its own scope', () => {
  const counts = { regression: 1, stillFailing: 0, recovered: 0, stable: 1999, parseError: 0 };

  const report = createReport('markdown', {
    run: { counts },
    scope: { kind: 'verdict', verdict: 'regression' },
  });

  expect(report).toContain('| Stable | 1,999 | 0 |');
});

test('a verdict that spans chunks has one heading', () => {
  const report = createReport('markdown', { results: [createResult(), createResult()] });

  expect(report.match(/^### .*/gm)).toEqual(['### Regression (2)']);
});

test('a parse error is listed with its position', () => {
  const parseError = { line: 1, column: 10, message: 'Duplicate key "a"' };
  const results = [createResult({ verdict: 'parse_error', errors: [], parseError })];

  expect(createReport('markdown', { results })).toContain('Line 1, column 10: Duplicate key `"a"`');
});

test('errors that were not stored are counted', () => {
  const results = [createResult({ omittedErrorCounts: { baseline: 0, candidate: 1300 } })];

  expect(createReport('markdown', { results })).toContain('- Candidate: 1,300 more errors');
});

test('causes that are not listed are counted', () => {
  const report = createReport('markdown', { causes: [AMOUNT_CAUSE], causeCount: 120 });

  expect(report).toContain('\n- and 119 more\n');
});

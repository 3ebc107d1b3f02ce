import { createMigrationTally } from '../../src/models/fileMigration';
import { describeMigration } from '../../src/pages/patches/file/describeMigration';

const SCHEMA_PAIR_KEY = 'current';
const PASSING_SENTENCE = 'Every payload in the output passes the candidate.';

/** Without `changes`, a whole file of 5 payloads was migrated, and all of them pass. */
function describeResult({ counts = {}, skipGroups = [], ...changes } = {}) {
  const emptyTally = createMigrationTally();
  const migration = {
    completeness: { status: 'complete' },
    schemaPairKey: SCHEMA_PAIR_KEY,
    tally: { ...emptyTally, counts: { ...emptyTally.counts, migrated: 5, ...counts }, skipGroups },
    ...changes,
  };
  return describeMigration(migration, SCHEMA_PAIR_KEY);
}

test('a whole file whose payloads all pass is a success', () => {
  expect(describeResult()).toMatchObject({
    tone: 'success',
    title: '5 of 5 migrated',
    message: PASSING_SENTENCE,
  });
});

test.each([
  ['was stopped', { status: 'stopped' }],
  ['ended early', { status: 'failed', failure: { code: 'fileUnreadable', fileName: 'a.jsonl' } }],
])('the title of a run that %s says that it covers a part', (_title, completeness) => {
  expect(describeResult({ completeness })).toMatchObject({
    tone: 'warning',
    title: '5 of the first 5 migrated',
  });
});

test('a run that changed no payload is no success', () => {
  expect(describeResult({ counts: { migrated: 0, unaffected: 5 } })).toMatchObject({
    tone: 'warning',
    title: '0 of 5 migrated',
  });
});

test.each([
  [
    'an undecided payload',
    { counts: { undecided: 1 } },
    `1 payload could not be migrated, and is in the output unchanged. ${PASSING_SENTENCE}`,
  ],
  [
    'payloads on which a step failed',
    { counts: { failed: 2 } },
    `2 payloads could not be migrated, and are in the output unchanged. ${PASSING_SENTENCE}`,
  ],
  [
    'payloads that fail the candidate',
    { counts: { failing: 2, newlyFailing: 1 } },
    '2 payloads in the output fail the candidate, and 1 passed it before.',
  ],
  [
    'an unchecked payload',
    { counts: { unchecked: 1 } },
    '1 payload could not be checked against the candidate.',
  ],
  [
    'a skipped record',
    { skipGroups: [{ reason: 'malformed', count: 1, items: [] }] },
    `${PASSING_SENTENCE} 1 record of the file is not in the output.`,
  ],
  [
    'earlier schemas',
    { schemaPairKey: 'earlier' },
    'The schemas or their options have changed since, and the output was not checked against them.',
  ],
])('a run with %s warns of that', (_title, changes, message) => {
  expect(describeResult(changes)).toMatchObject({ tone: 'warning', message });
});

test('discarded values are counted', () => {
  expect(describeResult({ counts: { discarded: 3 } }).message).toContain(
    '3 values are discarded, and kept only in the inverses.',
  );
});

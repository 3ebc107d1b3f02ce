// Version 3 records which content may have no reference, so that cleanup examines only that:
// content that lost a reference, and content that was inserted since the previous cleanup.
// A later column that refers to Content needs both triggers and a condition in the view.

/** The likeliest reference comes first, because the view stops at the first one that it finds. */
const CONTENT_REFERENCES = [
  ['Payload', 'sha256'],
  ['ReplayResult', 'payloadSha'],
  ['SnapshotPayload', 'sha256'],
  ['PatchTarget', 'patchSha'],
  ['PatchTarget', 'inverseSha'],
  ['PatchTarget', 'operationsSha'],
  ['PatchRun', 'patchSha'],
  ['Schema', 'sha256'],
  ['ReplayRun', 'baselineSha'],
  ['ReplayRun', 'candidateSha'],
  ['Snapshot', 'baselineSha'],
  ['Snapshot', 'candidateSha'],
];

/** `sha256` is an SQL expression on the `old` row, and may be NULL. */
function buildTrigger(name: string, event: string, sha256: string): string {
  return `CREATE TRIGGER ${name} AFTER ${event} BEGIN
    INSERT INTO CleanupCandidate SELECT ${sha256} WHERE ${sha256} IS NOT NULL ON CONFLICT DO NOTHING;
  END`;
}

const IS_UNREFERENCED = CONTENT_REFERENCES.map(
  ([table, column]) => `NOT EXISTS (SELECT 1 FROM ${table} WHERE ${column} = candidate.sha256)`,
).join(' AND ');

export const CLEANUP_CANDIDATES = [
  'CREATE TABLE CleanupCandidate (sha256 TEXT PRIMARY KEY NOT NULL) STRICT, WITHOUT ROWID',
  // One row. A trigger on insertion would serve too, but triples the time of each insertion.
  'CREATE TABLE CleanupCursor (lastContentRowid INTEGER NOT NULL) STRICT',
  'INSERT INTO CleanupCursor VALUES (0)',
  `CREATE VIEW UnexaminedContent AS SELECT sha256 FROM CleanupCandidate UNION ALL
    SELECT sha256 FROM Content WHERE rowid > (SELECT lastContentRowid FROM CleanupCursor)`,
  `CREATE VIEW UnreferencedContent AS
    SELECT sha256 FROM UnexaminedContent AS candidate WHERE ${IS_UNREFERENCED}`,
  ...CONTENT_REFERENCES.flatMap(([table, column]) => [
    buildTrigger(`${table}_${column}_delete`, `DELETE ON ${table}`, `old.${column}`),
    buildTrigger(
      `${table}_${column}_update`,
      `UPDATE OF ${column} ON ${table}`,
      `nullif(old.${column}, new.${column})`,
    ),
  ]),
];

/** Version 8 keeps the runs before the latest one, and a snapshot's outcome and review. */
export const RUN_HISTORY = [
  // The fingerprints do not refer to Content, so a past run keeps no text in the database.
  `CREATE TABLE PastRun (
    projectId TEXT NOT NULL REFERENCES Project ON DELETE CASCADE,
    id TEXT NOT NULL,
    finishedAt TEXT NOT NULL,
    baselineSha TEXT NOT NULL,
    candidateSha TEXT NOT NULL,
    schemaOptions TEXT NOT NULL, -- JSON
    outcome TEXT NOT NULL, -- JSON
    verdicts TEXT NOT NULL, -- JSON
    breakingChanges TEXT NOT NULL, -- JSON
    PRIMARY KEY (projectId, id)
  ) STRICT`,
  `ALTER TABLE Snapshot ADD COLUMN outcome TEXT NOT NULL DEFAULT 'null' /* JSON */`,
  `ALTER TABLE Snapshot ADD COLUMN review TEXT NOT NULL
    DEFAULT '{"acceptances":[],"note":""}' /* JSON */`,
];

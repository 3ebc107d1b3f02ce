// Columns marked JSON hold JSON text, because the device's driver truncates plain text at NUL.
// A row with isVisible = 0 is being staged or has been superseded; cleanup deletes it.

const PROJECT_ID = 'projectId TEXT NOT NULL REFERENCES Project ON DELETE CASCADE';

const TABLES = [
  `CREATE TABLE Content (sha256 TEXT PRIMARY KEY NOT NULL, bytes BLOB NOT NULL) STRICT`,

  `CREATE TABLE Setting (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL /* JSON */) STRICT`,

  `CREATE TABLE Project (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    schemaOptions TEXT NOT NULL, -- JSON
    replayStale INTEGER NOT NULL DEFAULT 0,
    inputRevision INTEGER NOT NULL DEFAULT 0,
    isVisible INTEGER NOT NULL DEFAULT 0
  ) STRICT`,

  `CREATE TABLE Payload (
    ${PROJECT_ID},
    id TEXT NOT NULL,
    fileName TEXT NOT NULL,
    sha256 TEXT NOT NULL REFERENCES Content,
    sizeBytes INTEGER NOT NULL,
    inspection TEXT NOT NULL, -- JSON
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (projectId, id)
  ) STRICT`,

  `CREATE TABLE Schema (
    ${PROJECT_ID},
    side TEXT NOT NULL CHECK (side IN ('baseline', 'candidate')),
    sha256 TEXT NOT NULL REFERENCES Content,
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (projectId, side)
  ) STRICT`,

  `CREATE TABLE Draft (
    ${PROJECT_ID},
    draftKey TEXT NOT NULL,
    text TEXT NOT NULL, -- JSON
    PRIMARY KEY (projectId, draftKey)
  ) STRICT`,

  `CREATE TABLE ReplayRun (
    ${PROJECT_ID},
    id TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    finishedAt TEXT,
    baselineSha TEXT NOT NULL REFERENCES Content,
    candidateSha TEXT NOT NULL REFERENCES Content,
    schemaOptions TEXT NOT NULL, -- JSON
    counts TEXT, -- JSON
    isVisible INTEGER NOT NULL DEFAULT 0,
    unsupported TEXT NOT NULL, -- JSON
    PRIMARY KEY (projectId, id)
  ) STRICT`,

  `CREATE TABLE ReplayResult (
    projectId TEXT NOT NULL,
    runId TEXT NOT NULL,
    payloadId TEXT NOT NULL,
    fileName TEXT NOT NULL,
    payloadSha TEXT NOT NULL REFERENCES Content,
    baselineValid INTEGER,
    candidateValid INTEGER,
    verdict TEXT NOT NULL,
    evidence TEXT NOT NULL, -- JSON
    PRIMARY KEY (projectId, runId, payloadId),
    FOREIGN KEY (projectId, runId) REFERENCES ReplayRun ON DELETE CASCADE
  ) STRICT`,

  `CREATE TABLE ReplayCause (
    projectId TEXT NOT NULL,
    runId TEXT NOT NULL,
    cause TEXT NOT NULL, -- JSON
    payloadId TEXT NOT NULL,
    PRIMARY KEY (projectId, runId, cause, payloadId),
    FOREIGN KEY (projectId, runId) REFERENCES ReplayRun ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE Snapshot (
    ${PROJECT_ID},
    id TEXT NOT NULL,
    label TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    baselineSha TEXT NOT NULL REFERENCES Content,
    candidateSha TEXT NOT NULL REFERENCES Content,
    corpusSha TEXT NOT NULL,
    schemaOptions TEXT NOT NULL, -- JSON
    payloadCount INTEGER NOT NULL,
    PRIMARY KEY (projectId, id)
  ) STRICT`,

  `CREATE TABLE SnapshotPayload (
    projectId TEXT NOT NULL,
    snapshotId TEXT NOT NULL,
    id TEXT NOT NULL,
    fileName TEXT NOT NULL,
    sha256 TEXT NOT NULL REFERENCES Content,
    sizeBytes INTEGER NOT NULL,
    inspection TEXT NOT NULL, -- JSON
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (projectId, snapshotId, id),
    FOREIGN KEY (projectId, snapshotId) REFERENCES Snapshot ON DELETE CASCADE
  ) STRICT`,

  `CREATE TABLE PatchRun (
    ${PROJECT_ID},
    id TEXT NOT NULL,
    patchSha TEXT NOT NULL REFERENCES Content,
    expandsWildcards INTEGER NOT NULL,
    appliedAt TEXT NOT NULL,
    isVisible INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (projectId, id)
  ) STRICT`,

  `CREATE TABLE PatchTarget (
    projectId TEXT NOT NULL,
    runId TEXT NOT NULL,
    payloadId TEXT NOT NULL,
    fileName TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('applied', 'failed', 'reverted')),
    beforeSha TEXT NOT NULL,
    afterSha TEXT,
    patchSha TEXT REFERENCES Content,
    inverseSha TEXT REFERENCES Content,
    operationsSha TEXT REFERENCES Content,
    failedIndex INTEGER,
    message TEXT, -- JSON
    PRIMARY KEY (projectId, runId, payloadId),
    FOREIGN KEY (projectId, runId) REFERENCES PatchRun ON DELETE CASCADE
  ) STRICT`,
];

// Without these, deleting one Content row would scan each table that refers to it.
const INDEXES = [
  'CREATE INDEX PayloadBySha ON Payload (sha256)',
  'CREATE INDEX ReplayResultByPayloadSha ON ReplayResult (payloadSha)',
  'CREATE INDEX SnapshotPayloadBySha ON SnapshotPayload (sha256)',
  'CREATE INDEX PatchTargetByPatchSha ON PatchTarget (patchSha)',
  'CREATE INDEX PatchTargetByInverseSha ON PatchTarget (inverseSha)',
  'CREATE INDEX PatchTargetByOperationsSha ON PatchTarget (operationsSha)',
];

export const INITIAL_TABLES = [...TABLES, ...INDEXES];

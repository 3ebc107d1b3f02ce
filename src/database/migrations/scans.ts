/** Version 9 keeps a project's latest scan. Its fingerprints do not refer to Content. */
export const SCANS = [
  `CREATE TABLE Scan (
    projectId TEXT PRIMARY KEY NOT NULL REFERENCES Project ON DELETE CASCADE,
    scan TEXT NOT NULL -- JSON
  ) STRICT`,
];

/** Version 8 stores a project's accepted changes and its note. An empty review has no row. */
export const REVIEWS = [
  `CREATE TABLE Review (
    projectId TEXT PRIMARY KEY NOT NULL REFERENCES Project ON DELETE CASCADE,
    review TEXT NOT NULL -- JSON
  ) STRICT`,
  `ALTER TABLE ReplayResult ADD COLUMN isAttributed INTEGER NOT NULL DEFAULT 0`,
];

/** Version 5 remembers the file and the roots that each side was imported from. */
export const SCHEMA_ORIGINS = [
  `ALTER TABLE Schema ADD COLUMN origin TEXT NOT NULL DEFAULT 'null' /* JSON */`,
  `ALTER TABLE Snapshot ADD COLUMN schemaOrigins TEXT NOT NULL
    DEFAULT '{"baseline":null,"candidate":null}' /* JSON */`,
];

/** Version 6 adds the role of a project's schemas, and the exchange and assignment of a payload. */
export const API_PROJECTS = [
  ...['Project', 'Snapshot', 'ReplayRun'].map(
    table => `UPDATE ${table} SET schemaOptions = json_set(schemaOptions, '$.role', 'incoming')`,
  ),
  ...['Payload', 'SnapshotPayload'].flatMap(table => [
    `ALTER TABLE ${table} ADD COLUMN exchange TEXT /* JSON */`,
    `ALTER TABLE ${table} ADD COLUMN assignment TEXT /* JSON */`,
  ]),
];

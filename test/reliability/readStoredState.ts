import { computeSha256, type FakeServices } from '../fakes/createFakeServices';

function runQuery(services: FakeServices, sql: string) {
  return services.sqlDriver.runQuery({ sql });
}

/** Lists content that does not match its fingerprint or its recorded size, or is missing. */
export async function listIntegrityProblems(services: FakeServices) {
  const contents = await runQuery(services, 'SELECT sha256, bytes FROM Content');
  const wrongSizes = await runQuery(
    services,
    `SELECT id FROM (
        SELECT id, sha256, sizeBytes FROM Payload
        UNION ALL SELECT id, sha256, sizeBytes FROM SnapshotPayload
      ) JOIN Content USING (sha256) WHERE sizeBytes != length(bytes)`,
  );
  return [
    ...contents.filter(row => computeSha256(row.bytes) !== row.sha256).map(row => row.sha256),
    ...wrongSizes,
    ...(await runQuery(services, 'PRAGMA foreign_key_check')),
  ];
}

/** Every row of every table, staged ones included. Content is listed by its actual SHA-256. */
export async function readStoredState(services: FakeServices) {
  const tables = await runQuery(services, `SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const lines: string[] = [];
  for (const { name } of tables) {
    for (const row of await runQuery(services, `SELECT * FROM ${name}`)) {
      const values = Object.values(row).map(value =>
        value instanceof Uint8Array ? computeSha256(value) : value,
      );
      // A retry generates other IDs than the first attempt.
      lines.push(`${name} ${values.join(' ')}`.replace(/generated-\d+/g, 'generated'));
    }
  }
  return lines.sort();
}

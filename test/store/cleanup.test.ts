import { buildInsertContent } from '../../src/database/contentRepository';
import { TABLES } from '../../src/database/tables';
import { createTextContent } from '../../src/store/content/createContent';
import { deletePayloads } from '../../src/store/payloads/deletePayloads';
import { renamePayload } from '../../src/store/payloads/renamePayload';
import { savePayload } from '../../src/store/payloads/savePayload';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { deleteAllData } from '../../src/store/settings/deleteAllData';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { deleteSnapshot } from '../../src/store/snapshots/deleteSnapshot';
import {
  getPayloadId,
  readSnapshots,
  startStore,
  startStoreWithProject,
  waitUntilIdle,
} from '../support/startStore';

async function startIdleProject() {
  const app = await startStoreWithProject({
    candidate: '"SCHEMA"',
    payloads: { 'a.json': '"PAYLOAD"' },
  });
  await waitUntilIdle(app.store);
  return { ...app, payloadId: getPayloadId(app.store, 'a.json') };
}

async function isInDatabaseFile({ store, services }, text: string) {
  await waitUntilIdle(store);
  return Buffer.from(services.sqlDriver.exportFile()).includes(text);
}

test('a rename runs no cleanup batch', async () => {
  const { store, services, projectId, payloadId } = await startIdleProject();
  const runBatch = jest.spyOn(services.sqlDriver, 'runBatch');

  await store.dispatch(renamePayload({ projectId, payloadId, fileName: 'b.json' })).unwrap();

  await waitUntilIdle(store);
  expect(runBatch.mock.calls.flat(2).filter(({ sql }) => sql.startsWith('DELETE'))).toEqual([]);
});

test.each([
  ['a replaced payload', 'PAYLOAD', address => savePayload({ ...address, text: '1' })],
  [
    'a deleted payload',
    'PAYLOAD',
    ({ projectId, payloadId }) => deletePayloads({ projectId, payloadIds: [payloadId] }),
  ],
  [
    'a replaced schema',
    'SCHEMA',
    ({ projectId }) => saveSchema({ projectId, side: 'candidate', text: '{}' }),
  ],
])('the text of %s leaves the database file', async (_title, text, createAction) => {
  const app = await startIdleProject();
  const { projectId, payloadId } = app;
  expect(await isInDatabaseFile(app, text)).toBe(true);

  await app.store.dispatch(createAction({ projectId, payloadId })).unwrap();

  expect(await isInDatabaseFile(app, text)).toBe(false);
});

test('text that only a snapshot had leaves the database file with it', async () => {
  const app = await startIdleProject();
  const { store, projectId, payloadId } = app;
  await store.dispatch(createSnapshot({ projectId, label: 'v1' })).unwrap();
  await store.dispatch(savePayload({ projectId, payloadId, text: '1' })).unwrap();
  const [{ id: snapshotId }] = await readSnapshots(store);
  expect(await isInDatabaseFile(app, 'PAYLOAD')).toBe(true);

  await store.dispatch(deleteSnapshot({ projectId, snapshotId })).unwrap();

  expect(await isInDatabaseFile(app, 'PAYLOAD')).toBe(false);
});

test('text that a failed write staged after Delete all data leaves the database file', async () => {
  const app = await startIdleProject();
  await app.store.dispatch(deleteAllData()).unwrap();

  await app.store.dispatch((_dispatch, _getState, extra) =>
    extra.cleanupLock.holdWhile(() =>
      extra.database.runBatch([buildInsertContent(createTextContent(extra, 'STAGED'))]),
    ),
  );

  expect(await isInDatabaseFile(app, 'STAGED')).toBe(false);
});

test('every column that refers to Content has both triggers and is in the view', async () => {
  const { services } = await startStore();

  const columns = await services.sqlDriver.runQuery({
    sql: `SELECT
        (SELECT count(*) FROM sqlite_schema WHERE name GLOB owner.name || '_' || "from" || '_*') AS triggerCount,
        (SELECT sql LIKE '%FROM ' || owner.name || ' WHERE ' || "from" || ' = %'
          FROM sqlite_schema WHERE name = 'UnreferencedContent') AS isInView
      FROM sqlite_schema AS owner, pragma_foreign_key_list(owner.name) WHERE "table" = 'Content'`,
  });

  expect(columns).toEqual(Array(12).fill({ triggerCount: 2, isInView: 1 }));
});

test('TABLES names every table, so that no write goes unnoticed', async () => {
  const { services } = await startStore();

  const rows = await services.sqlDriver.runQuery({
    sql: `SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`,
  });

  expect(rows.map(row => row.name)).toEqual(TABLES);
});

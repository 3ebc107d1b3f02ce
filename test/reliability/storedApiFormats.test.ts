// The app wrote these files, which hold one API project. Users keep such files, so never regenerate
// them: a new format version gets new fixtures beside them.
import { applyInverse } from '../../src/store/patches/applyInverse';
import { duplicateProject } from '../../src/store/projects/duplicateProject';
import { runReplay } from '../../src/store/replay/runReplay';
import { reportPreviewQuery } from '../../src/store/reports/reportPreviewQuery';
import { restoreSnapshot } from '../../src/store/snapshots/restoreSnapshot';
import {
  getWorkspace,
  readPatchRuns,
  readPayloadTexts,
  readQuery,
  readSnapshots,
} from '../support/startStore';
import { openDatabaseFixture, openPackageFixture } from './openFixture';
import { listIntegrityProblems } from './readStoredState';

const VERDICT_COUNTS = { regression: 1, stable: 2, unmatched: 1 };

async function restoreLabel({ store, projectId }, label: string) {
  const { id: snapshotId } = (await readSnapshots(store)).find(item => item.label === label);
  await store.dispatch(restoreSnapshot({ projectId, snapshotId })).unwrap();
  return getWorkspace(store);
}

describe.each([
  ['version 6 database', () => openDatabaseFixture('version6.sqlite')],
  ['version 3 package', () => openPackageFixture('version3.jsonforge')],
])('a %s', (_format, openFixture) => {
  test('has content that matches every fingerprint', async () => {
    expect(await listIntegrityProblems((await openFixture()).services)).toEqual([]);
  });

  test('gives the exchange of a payload', async () => {
    const { store } = await openFixture();

    expect(getWorkspace(store).payloads[0].exchange).toEqual({
      method: 'POST',
      host: 'api.example.com',
      path: '/orders',
      status: 201,
      mediaType: 'application/json',
      messageKind: 'request',
      queryNames: ['expand'],
    });
  });

  test('gives the assignment of a payload', async () => {
    const { store } = await openFixture();

    expect(getWorkspace(store).payloads[3].assignment).toEqual({
      kind: 'operation',
      operationKey: 'POST /orders',
      label: 'POST /orders',
      status: '201',
    });
  });

  test('replays with the verdicts that it had', async () => {
    const { store, projectId } = await openFixture();

    expect(await store.dispatch(runReplay({ projectId })).unwrap()).toMatchObject(VERDICT_COUNTS);
  });

  test('restores the assignment of a snapshot', async () => {
    const { payloads } = await restoreLabel(await openFixture(), 'Component');

    expect(payloads[3].assignment).toEqual({
      kind: 'component',
      name: 'Order',
      messageKind: 'response',
    });
  });

  test('restores the role of a snapshot', async () => {
    const { project } = await restoreLabel(await openFixture(), 'Plain');

    expect(project.schemaOptions.role).toBe('outgoing');
  });

  test('has an inverse that restores the original bytes', async () => {
    const { store, projectId } = await openFixture();
    const runId = (await readPatchRuns(store))[0].id;

    await store.dispatch(applyInverse({ projectId, runId })).unwrap();

    expect((await readPayloadTexts(store))['order.json']).toBe('{"id":2}');
  });
});

describe('the run of a version 6 database', () => {
  test('is current, and gives its outcome', async () => {
    const { store } = await openDatabaseFixture('version6.sqlite');

    expect(getWorkspace(store).project).toMatchObject({
      replayStale: false,
      verdictCounts: VERDICT_COUNTS,
      outcome: { kind: 'breaking' },
    });
  });

  test('gives its changes and routes to a report', async () => {
    const { store, projectId } = await openDatabaseFixture('version6.sqlite');

    const request = { projectId, format: 'json', filter: { kind: 'all' } };
    const report = JSON.parse((await readQuery(store, reportPreviewQuery, request)).text);

    expect(report.changes).toMatchObject([
      { severity: 'breaking', field: 'NewOrder.amount', operations: ['POST /orders'] },
    ]);
    expect(report.results[0]).toMatchObject({ verdict: 'regression', operation: 'POST /orders' });
  });
});

test.each(['Payload', 'SnapshotPayload', 'ReplayRun', 'ReplayResult'])(
  'a duplicate of the API project has every column of %s',
  async table => {
    const { store, services, projectId } = await openDatabaseFixture('version6.sqlite');
    async function readRows(id: string) {
      const sql = `SELECT * FROM ${table} WHERE projectId = ? ORDER BY rowid`;
      const rows = await services.sqlDriver.runQuery({ sql, params: [id] });
      return rows.map(row => ({ ...row, projectId: null }));
    }

    const copy = await store.dispatch(duplicateProject({ projectId })).unwrap();

    expect(await readRows(copy.projectId)).toEqual(await readRows(projectId));
  },
);

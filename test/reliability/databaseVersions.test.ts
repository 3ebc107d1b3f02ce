// The app wrote these files. Users keep such files, so never regenerate them.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readSchemaOrigins } from '../../src/database/schemaRepository';
import { describeStaleness } from '../../src/pages/shared/replay/describeStaleness';
import { reportPreviewQuery } from '../../src/store/reports/reportPreviewQuery';
import { openProject } from '../../src/store/workspace/openProject';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  getProjects,
  getWorkspace,
  readPayloadTexts,
  readQuery,
  readSnapshots,
  startStore,
} from '../support/startStore';
import initSqlJs from 'sql.js';

/** `sql` brings the copy in memory into another state that its version could store. */
async function openFixture(fileName: string, sql = '') {
  const database = new (await initSqlJs()).Database(
    readFileSync(join(__dirname, '../fixtures/storedFormats', fileName)),
  );
  database.exec(sql);
  const services = await createFakeServices({ databaseBytes: database.export() });
  const { store } = await startStore({ ...services, idGenerator: { generateId: randomUUID } });
  const [{ id: projectId }] = getProjects(store);
  await store.dispatch(openProject({ projectId })).unwrap();
  return { store, services, projectId, workspace: getWorkspace(store) };
}

describe('a run from version 1', () => {
  test('is stale, because it did not compare the schemas', async () => {
    const { workspace } = await openFixture(
      'version1.sqlite',
      'UPDATE Project SET replayStale = 0',
    );

    expect(describeStaleness(workspace)).toBe(
      'An earlier version of Schemaproof ran the last replay.',
    );
  });

  test('with a regression is breaking', async () => {
    const { workspace } = await openFixture('version1.sqlite');

    expect(workspace.project.outcome).toMatchObject({
      kind: 'breaking',
      headline: '1 payload would break',
    });
  });

  test('without a regression is not called compatible', async () => {
    const { workspace } = await openFixture(
      'version1.sqlite',
      `UPDATE ReplayRun SET counts = json_set(counts, '$.regression', 0, '$.stable', 1)`,
    );

    expect(workspace.project.outcome.kind).toBe('needs_review');
  });

  test.each([
    [
      'Not checked: the baseline fails closed',
      `UPDATE ReplayRun SET unsupported = '{"baseline":[{"pointer":"/if"}],"candidate":[]}'`,
    ],
    [
      'Not checked: the candidate is empty',
      `INSERT INTO Content VALUES ('empty', CAST('{}' || char(10) AS BLOB));
        UPDATE ReplayRun SET candidateSha = 'empty'`,
    ],
  ])('can be "%s"', async (headline, sql) => {
    const { workspace } = await openFixture('version1.sqlite', sql);

    expect(workspace.project.outcome.headline).toBe(headline);
  });

  test('takes the name of a payload that was renamed', async () => {
    const { workspace } = await openFixture(
      'version1.sqlite',
      `UPDATE Payload SET fileName = 'renamed.json' WHERE fileName = 'refund.json'`,
    );

    expect(workspace.replay.results[0].fileName).toBe('renamed.json');
  });

  test('can be reported', async () => {
    const { store, projectId } = await openFixture('version1.sqlite');

    const { text } = await readQuery(store, reportPreviewQuery, {
      projectId,
      format: 'json',
      filter: { kind: 'all' },
    });

    expect(JSON.parse(text)).toMatchObject({ outcome: 'breaking', stale: true, causeCount: 1 });
  });
});

describe('a run from version 2', () => {
  test('gives its outcome', async () => {
    const { workspace } = await openFixture('version2.sqlite');

    expect(workspace.project.outcome).toEqual({
      kind: 'breaking',
      headline: '1 payload would break',
      details: [
        { topic: 'changes', sentence: '2 breaking changes.' },
        { topic: 'changes', sentence: 'No payload exercises 1 of them.' },
        {
          topic: 'coverage',
          sentence:
            '1 payload fails the baseline, so it could not show a regression. Of those, 1 has new errors.',
        },
      ],
    });
  });

  test('gives the changes of each result', async () => {
    const { workspace } = await openFixture('version2.sqlite');

    expect(workspace.replay.results).toMatchObject([
      { fileName: 'free.json', entryIndexes: [0] },
      { fileName: 'draft.json', entryIndexes: [0] },
      { fileName: 'paid.json', entryIndexes: [] },
    ]);
  });
});

test('text that version 2 left without a reference is deleted', async () => {
  const { services } = await openFixture(
    'version2.sqlite',
    `INSERT INTO Content VALUES ('orphan', CAST('SECRET' AS BLOB))`,
  );

  expect(Buffer.from(services.sqlDriver.exportFile()).includes('SECRET')).toBe(false);
});

describe('a version 3 database whose process ended before a cleanup', () => {
  test('keeps its payloads', async () => {
    const { store } = await openFixture('version3.sqlite');

    expect(await readPayloadTexts(store)).toEqual({ 'paid.json': '{"amount":1.50}' });
  });

  test('loses the text of its deleted payload', async () => {
    const { services } = await openFixture('version3.sqlite');

    expect(Buffer.from(services.sqlDriver.exportFile()).includes('DELETED')).toBe(false);
  });
});

describe('a project from before format checks', () => {
  const selectProfile = (profile: string) => `
    UPDATE Project SET replayStale = 0, schemaOptions = json_set(schemaOptions, '$.profile', '${profile}');
    UPDATE ReplayRun SET schemaOptions = (SELECT schemaOptions FROM Project)`;

  test('checks formats, which its last run did not', async () => {
    const { workspace } = await openFixture('version2.sqlite', selectProfile('full'));

    expect(workspace.project.schemaOptions.checksFormats).toBe(true);
    expect(workspace.replay.run.schemaOptions.checksFormats).toBe(false);
  });
});

test.each(['version2.sqlite', 'version5.sqlite'])('a project of %s is incoming', async fileName => {
  const { workspace } = await openFixture(fileName);

  expect(workspace.project.schemaOptions.role).toBe('incoming');
});

test('a run from before roles is stale', async () => {
  const { workspace } = await openFixture('version2.sqlite', 'UPDATE Project SET replayStale = 0');

  expect(workspace.project.replayStale).toBe(true);
});

test('a version 4 project keeps format checks turned off', async () => {
  const { workspace } = await openFixture('version4.sqlite');

  expect(workspace.project.schemaOptions).toMatchObject({ profile: 'full', checksFormats: false });
});

describe('the origins of the schemas', () => {
  async function readFixtureOrigins(fileName: string) {
    const { store, projectId } = await openFixture(fileName);
    const origins = await store.dispatch((_dispatch, _getState, { database }) =>
      readSchemaOrigins(database, projectId),
    );
    return [origins, (await readSnapshots(store))[0].schemaOrigins];
  }

  test('are unknown in a project and a snapshot of version 1', async () => {
    const origins = { baseline: null, candidate: null };

    expect(await readFixtureOrigins('version1.sqlite')).toEqual([origins, origins]);
  });

  test('are kept in a project and a snapshot of version 5', async () => {
    const candidate = { fileName: 'events.zip', rootNames: ['closed.json', 'opened.json'] };
    const origins = { baseline: null, candidate };

    expect(await readFixtureOrigins('version5.sqlite')).toEqual([origins, origins]);
  });
});

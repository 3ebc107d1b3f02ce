// The app wrote these files, which hold one project. Users keep such files, so never regenerate
// them: a new format version gets new fixtures beside them.
import { readEvidence } from '../../src/database/replayResultRepository';
import { applyInverse } from '../../src/store/patches/applyInverse';
import { patchRunQuery, targetOperationsQuery } from '../../src/store/patches/patchQueries';
import { runReplay } from '../../src/store/replay/runReplay';
import { restoreSnapshot } from '../../src/store/snapshots/restoreSnapshot';
import { selectDrafts } from '../../src/store/state/draftsSlice';
import { selectEditorFontSize } from '../../src/store/state/settingsSlice';
import { savePackageBytes, unzipTexts } from '../store/packages/packageHarness';
import {
  getPayloadId,
  getWorkspace,
  readPatchRuns,
  readPayloadTexts,
  readQuery,
  readSnapshots,
  readText,
} from '../support/startStore';
import { openDatabaseFixture, openPackageFixture, readFixture } from './openFixture';
import { listIntegrityProblems } from './readStoredState';

const ORIGINAL_TEXTS = {
  'free.json': '{\r\n\t"amount": 0,\r\n\t"id": 9007199254740993\r\n}\r\n',
  'paid.json': '{"id":"é😀", "\\u0061mount" : 1.50}',
};
const UNPATCHED_TEXTS = {
  'broken.json': '{"amount":1,}',
  'refund.json': '{"amount":0,"total":0,"id":3}',
};
const VERDICT_COUNTS = {
  stable: 0,
  regression: 1,
  recovered: 1,
  stillFailing: 1,
  parseError: 1,
  unmatched: 0,
};

describe.each([
  ['version 1 database', () => openDatabaseFixture('version1.sqlite')],
  ['version 1 package', () => openPackageFixture('version1.jsonforge')],
  ['version 2 package', () => openPackageFixture('version2.jsonforge')],
])('a %s', (_format, openFixture) => {
  test('has content that matches every fingerprint', async () => {
    expect(await listIntegrityProblems((await openFixture()).services)).toEqual([]);
  });

  test('gives the project with its profile and its schemas', async () => {
    const { store } = await openFixture();

    const { project, schemas } = getWorkspace(store);
    expect(project).toMatchObject({
      name: 'Café orders',
      schemaOptions: { profile: 'full', annotationKeywords: ['x-owner'], checksFormats: true },
    });
    expect(await readText(store, schemas.baseline.sha256)).toBe('{"required":["amount"]}');
    expect(await readText(store, schemas.candidate.sha256)).toBe(
      '{"x-owner":"billing","properties":{"total":{"minimum":1}},"dependentRequired":{"total":["id"]}}',
    );
  });

  test('gives every payload byte for byte', async () => {
    const { store } = await openFixture();

    expect(await readPayloadTexts(store)).toEqual({
      'free.json': '{\r\n\t"total": 0,\r\n\t"id": 9007199254740993\r\n}\r\n',
      'paid.json': '{"id":"é😀", "total" : 1.50}',
      ...UNPATCHED_TEXTS,
    });
  });

  test('replays with the verdicts that it had', async () => {
    const { store, projectId } = await openFixture();

    expect(await store.dispatch(runReplay({ projectId })).unwrap()).toEqual(VERDICT_COUNTS);
  });

  test('gives the record of its patch run', async () => {
    const { store, projectId } = await openFixture();
    const runId = (await readPatchRuns(store))[0].id;

    const { entries } = await readQuery(store, patchRunQuery, { projectId, runId });
    const { records } = await readQuery(store, targetOperationsQuery, entries[0].target);

    expect(entries.map(entry => entry.state)).toEqual(['applied', 'applied', 'failed']);
    expect(records).toMatchObject([{ op: 'move', from: '/amount', path: '/total' }]);
  });

  test('has inverses that restore the original bytes', async () => {
    const { store, projectId } = await openFixture();
    const runId = (await readPatchRuns(store))[0].id;

    await store.dispatch(applyInverse({ projectId, runId })).unwrap();

    expect(await readPayloadTexts(store)).toEqual({ ...ORIGINAL_TEXTS, ...UNPATCHED_TEXTS });
  });

  test.each([
    ['Subset', 'subset', ORIGINAL_TEXTS],
    ['Before patch', 'full', { ...ORIGINAL_TEXTS, 'broken.json': '{"amount":1,}' }],
  ])('restores the snapshot "%s"', async (label, profile, texts) => {
    const { store, projectId } = await openFixture();
    const { id: snapshotId } = (await readSnapshots(store)).find(item => item.label === label);

    await store.dispatch(restoreSnapshot({ projectId, snapshotId })).unwrap();

    expect(getWorkspace(store).project.schemaOptions.profile).toBe(profile);
    expect(await readPayloadTexts(store)).toEqual(texts);
  });
});

test.each(['version1.jsonforge', 'version2.jsonforge'])(
  'the short history of %s is saved with the entries of version 1',
  async fileName => {
    const savedBytes = await savePackageBytes(await openPackageFixture(fileName));

    // `checksFormats` is an optional member, which a reader of version 1 ignores.
    const savedTexts = Object.entries(unzipTexts(savedBytes)).map(([name, text]) => [
      name,
      text.replace(/,\s*"checksFormats": true/g, ''),
    ]);

    expect(Object.fromEntries(savedTexts)).toEqual(unzipTexts(readFixture('version1.jsonforge')));
  },
);

describe('a version 1 database also', () => {
  test('gives its replay with causes and evidence', async () => {
    const { store, projectId } = await openDatabaseFixture('version1.sqlite');
    const { run, causes } = getWorkspace(store).replay;

    const { errors } = await store.dispatch((_dispatch, _getState, { database }) =>
      readEvidence(database, { projectId, runId: run.id }, getPayloadId(store, 'refund.json')),
    );

    expect(run.counts).toEqual(VERDICT_COUNTS);
    expect(causes).toMatchObject([{ instancePattern: '/total', payloadCount: 1 }]);
    expect(errors).toMatchObject([
      { side: 'candidate', schemaPointer: '/properties/total/minimum' },
    ]);
  });

  test('gives its drafts', async () => {
    const { store } = await openDatabaseFixture('version1.sqlite');

    const drafts = selectDrafts(store.getState()).map(({ draftKey, text }) => [draftKey, text]);

    expect(Object.fromEntries(drafts)).toEqual({
      'schema:candidate': '{"type": \u0000',
      patch: '[{"op":',
    });
  });

  test('gives its settings', async () => {
    const { store } = await openDatabaseFixture('version1.sqlite');

    expect(selectEditorFontSize(store.getState())).toBe(16);
  });
});

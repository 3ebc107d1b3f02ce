import { DEFAULT_CAPTURE_OPTIONS } from '../../../src/formats/capture/defaultCaptureOptions';
import { LIMITS } from '../../../src/models/limits';
import { importCapture } from '../../../src/store/imports/importCapture';
import { assignPayloads } from '../../../src/store/payloads/assignPayloads';
import { duplicateProject } from '../../../src/store/projects/duplicateProject';
import { saveSchema } from '../../../src/store/schemas/saveSchema';
import { updateSchemaOptions } from '../../../src/store/schemas/updateSchemaOptions';
import { createSnapshot } from '../../../src/store/snapshots/createSnapshot';
import { restoreSnapshot } from '../../../src/store/snapshots/restoreSnapshot';
import { openProject } from '../../../src/store/workspace/openProject';
import { computeSha256 } from '../../fakes/createFakeServices';
import { createHar, createHarEntry } from '../../support/harFixtures';
import {
  getWorkspace,
  readSnapshots,
  startStore,
  startStoreWithProject,
} from '../../support/startStore';
import {
  MINIMAL_FILES,
  openPackageBytes,
  readPackagedState,
  savePackageBytes,
  unzipTexts,
  zipFiles,
} from './packageHarness';

const DESCRIPTION = '{"openapi":"3.1.0","paths":{}}';
const PADDING = 'x'.repeat(LIMITS.documentBytes);
const LARGE_DESCRIPTION = `{"x-padding":"${PADDING}","openapi":"3.1.0","paths":{}}`;

async function saveManifest(app) {
  return JSON.parse(unzipTexts(await savePackageBytes(app))['manifest.json']);
}

async function addAssignedCall({ store, services, projectId }) {
  const content = createHar([createHarEntry()]);
  const files = [services.fileService.copyFile({ name: 'a.har', content })];
  const options = DEFAULT_CAPTURE_OPTIONS;
  await store.dispatch(importCapture({ projectId, files, options })).unwrap();
  const payloadIds = getWorkspace(store).payloads.map(payload => payload.id);
  const assignment = { kind: 'component', name: 'Order', messageKind: 'response' } as const;
  await store.dispatch(assignPayloads({ projectId, payloadIds, assignment })).unwrap();
}

async function expectRoundTrip(source) {
  const target = await startStore();
  const opened = await openPackageBytes(target, await savePackageBytes(source));
  expect(await readPackagedState(target.store, opened.projectId)).toEqual(
    await readPackagedState(source.store, source.projectId),
  );
}

describe('the format version', () => {
  test.each([
    ['incoming', 1],
    ['outgoing', 3],
    ['both', 3],
  ] as const)('with the role %s is %i', async (role, formatVersion) => {
    const app = await startStoreWithProject();
    await app.store.dispatch(updateSchemaOptions({ projectId: app.projectId, role })).unwrap();

    expect(await saveManifest(app)).toMatchObject({ formatVersion });
  });

  test.each([
    [DESCRIPTION, 3],
    ['{"swagger":"2.0"}', 3],
    ['{"properties":{"openapi":{"type":"string"}}}', 1],
    ['{"openapi":', 1],
  ])('with the candidate %s is %i', async (candidate, formatVersion) => {
    const app = await startStoreWithProject({ candidate });

    expect(await saveManifest(app)).toMatchObject({ formatVersion });
  });

  test('is 3 when only a snapshot has a description', async () => {
    const app = await startStoreWithProject({ candidate: DESCRIPTION });
    const { store, projectId } = app;
    await store.dispatch(createSnapshot({ projectId, label: 'API' })).unwrap();
    await store.dispatch(saveSchema({ projectId, side: 'candidate', text: '{}' })).unwrap();

    expect(await saveManifest(app)).toMatchObject({ formatVersion: 3 });
  });

  test('is 1 when exchanges and assignments affect no result', async () => {
    const app = await startStoreWithProject();
    await addAssignedCall(app);

    expect(await saveManifest(app)).toMatchObject({ formatVersion: 1 });
  });
});

test.each([
  ['a plain project', '{}'],
  ['an API project', DESCRIPTION],
])('%s keeps its exchanges and assignments in a round trip', async (_kind, text) => {
  const app = await startStoreWithProject({ baseline: text, candidate: text });
  await addAssignedCall(app);
  await app.store.dispatch(createSnapshot({ projectId: app.projectId, label: 'First' })).unwrap();

  await expectRoundTrip(app);
});

test('a malformed exchange is refused with its pointer', async () => {
  const app = await startStoreWithProject();
  await addAssignedCall(app);
  const files = unzipTexts(await savePackageBytes(app));
  const manifest = files['manifest.json'].replace('"status": 200', '"status": "OK"');

  await expect(
    openPackageBytes(app, zipFiles({ ...files, 'manifest.json': manifest })),
  ).rejects.toMatchObject({
    reason: '“manifest.json” has an unexpected value at /payloads/0/exchange/status.',
  });
});

describe('a description above 5 MB', () => {
  /** Only a snapshot has the large description afterwards. */
  async function startProjectWithSnapshot() {
    const app = await startStore();
    const files = { ...MINIMAL_FILES, 'candidate.json': LARGE_DESCRIPTION };
    const { projectId } = await openPackageBytes(app, zipFiles(files));
    await app.store.dispatch(createSnapshot({ projectId, label: 'Large' })).unwrap();
    await app.store.dispatch(saveSchema({ projectId, side: 'candidate', text: '{}' })).unwrap();
    return { ...app, projectId };
  }

  test('is restored from the snapshot of a duplicate', async () => {
    const { store, projectId: sourceId } = await startProjectWithSnapshot();
    const { projectId } = await store.dispatch(duplicateProject({ projectId: sourceId })).unwrap();
    await store.dispatch(openProject({ projectId })).unwrap();
    const [{ id: snapshotId }] = await readSnapshots(store);

    await store.dispatch(restoreSnapshot({ projectId, snapshotId })).unwrap();

    expect(getWorkspace(store).schemas.candidate).toMatchObject({
      sha256: computeSha256(LARGE_DESCRIPTION),
      sizeBytes: LARGE_DESCRIPTION.length,
    });
  });

  test('in a snapshot survives a round trip', async () => {
    await expectRoundTrip(await startProjectWithSnapshot());
  });

  test('is refused as a payload of a snapshot', async () => {
    const app = await startStore();
    const sha256 = computeSha256(LARGE_DESCRIPTION);
    const createdAt = '2026-03-01T10:00:00Z';
    const record = { label: 'A', createdAt, baselineSha: sha256, candidateSha: sha256 };
    const bytes = zipFiles({
      ...MINIMAL_FILES,
      'candidate.json': LARGE_DESCRIPTION,
      'snapshots.json': JSON.stringify([{ ...record, corpusEntry: 'snapshots/1.json' }]),
      'snapshots/1.json': JSON.stringify([
        { id: 'a', fileName: 'a.json', sha256, updatedAt: createdAt },
      ]),
    });

    await expect(openPackageBytes(app, bytes)).rejects.toMatchObject({
      reason: '“a.json” is 5,242,925 bytes. The limit is 5 MB (5,242,880 bytes).',
    });
  });
});

test('a plain schema above 5 MB is refused', async () => {
  const bytes = zipFiles({ ...MINIMAL_FILES, 'baseline.json': `{"title":"${PADDING}"}` });

  await expect(openPackageBytes(await startStore(), bytes)).rejects.toMatchObject({
    reason: '“baseline.json” is 5,242,892 bytes. The limit is 5 MB (5,242,880 bytes).',
  });
});

import { savePayload } from '../../../src/store/payloads/savePayload';
import { saveSchema } from '../../../src/store/schemas/saveSchema';
import { createSnapshot } from '../../../src/store/snapshots/createSnapshot';
import { patchCorpus } from '../../reliability/entryRoutes';
import { findLargestTransfer } from '../../reliability/findLargestTransfer';
import {
  getPayloadId,
  seedProject,
  startStore,
  startStoreWithProject,
} from '../../support/startStore';
import {
  openPackageBytes,
  readPackagedState,
  savePackageBytes,
  saveVersion2Bytes,
  saveWithEntryLimit,
  unzipTexts,
  zipFiles,
} from './packageHarness';

const MEGABYTE = 1024 * 1024;

function takeSnapshot({ store, projectId }) {
  return store.dispatch(createSnapshot({ projectId, label: 'Step' })).unwrap();
}

async function snapshotPayloadTexts(app, texts) {
  const { store, projectId } = app;
  for (const text of texts) {
    const payloadId = getPayloadId(store, 'a.json');
    await store.dispatch(savePayload({ projectId, payloadId, text })).unwrap();
    await takeSnapshot(app);
  }
}

/** Each step is a snapshot and then a patch run that changes both payloads. */
async function startProjectWithSteps(stepCount) {
  const app = await startStoreWithProject({
    payloads: { 'a.json': '{"step":"a"}', 'b.json': '{"step":"é", "b":1}' },
  });
  for (let step = 0; step < stepCount; step += 1) {
    await takeSnapshot(app);
    await patchCorpus(app, `[{"op":"replace","path":"/step","value":${step}}]`);
  }
  return app;
}

async function expectRoundTrip(source, bytes) {
  const target = await startStore();
  const { projectId } = await openPackageBytes(target, bytes);
  expect(await readPackagedState(target.store, projectId)).toEqual(
    await readPackagedState(source.store, source.projectId),
  );
}

test.each([
  ['at the entry limit is version 1', 0, 1],
  ['one entry past the limit is version 2', 1, 2],
])('a package %s', async (_title, excessCount, expectedVersion) => {
  const app = await startProjectWithSteps(3);
  const entryCount = Object.keys(unzipTexts(await savePackageBytes(app))).length;

  const files = unzipTexts(await saveWithEntryLimit(app, entryCount - excessCount));

  expect(JSON.parse(files['manifest.json']).formatVersion).toBe(expectedVersion);
});

test('a history with more records than the entry limit saves and opens', async () => {
  const app = await startProjectWithSteps(12);

  await expectRoundTrip(app, await saveWithEntryLimit(app, 9));
});

test('a version 2 package has the documented entries', async () => {
  const files = unzipTexts(await saveVersion2Bytes(await startProjectWithSteps(3)));

  expect(Object.keys(files)).toEqual([
    'manifest.json',
    'corpus/0001-a.json',
    'corpus/0002-b.json',
    'baseline.json',
    'candidate.json',
    'snapshots/1.part',
    'snapshots.json',
    'patchruns/1.part',
    'patchruns.json',
  ]);
});

describe('text that returns in a later snapshot', () => {
  async function startProjectWithRepeatedText() {
    const app = await startStoreWithProject({ payloads: { 'a.json': '' }, baseline: '["x"]' });
    await snapshotPayloadTexts(app, ['["y"]', '[1]', '["y"]', '[2]', '["x"]', '[3]']);
    const { store, projectId } = app;
    await store.dispatch(saveSchema({ projectId, side: 'baseline', text: '["y"]' })).unwrap();
    await takeSnapshot(app);
    await store.dispatch(saveSchema({ projectId, side: 'baseline', text: '{}' })).unwrap();
    return app;
  }

  test('is written once', async () => {
    const files = unzipTexts(await saveVersion2Bytes(await startProjectWithRepeatedText()));

    expect(files['snapshots/1.part'].match(/\["[xy]"\]/g)).toEqual(['["x"]', '["y"]']);
  });

  test('is found on opening', async () => {
    const app = await startProjectWithRepeatedText();

    await expectRoundTrip(app, await saveVersion2Bytes(app));
  });
});

test('text is written although an older snapshot of another project has it', async () => {
  const other = await startStoreWithProject({ payloads: { 'a.json': '' } });
  await snapshotPayloadTexts(other, ['[1]']);
  const projectId = await seedProject(other.store, { name: 'Next', payloads: { 'a.json': '' } });
  const app = { ...other, projectId };
  await snapshotPayloadTexts(app, ['[1]', '[2]']);

  await expectRoundTrip(app, await saveVersion2Bytes(app));
});

test('snapshots with equal timestamps keep their order and their text', async () => {
  const app = await startStoreWithProject({ payloads: { 'a.json': '' } });
  app.services.clock.getIsoTimestamp = () => '2027-01-01T10:00:00.000Z';
  await snapshotPayloadTexts(app, ['[1]', '[2]', '[1]', '[3]']);

  await expectRoundTrip(app, await saveVersion2Bytes(app));
});

describe('a history of several parts', () => {
  function startLargeProject() {
    return startStoreWithProject({ payloads: { 'a.json': '' } });
  }

  test('opens with a text that spans three parts', async () => {
    const app = await startLargeProject();
    await snapshotPayloadTexts(app, [`"${'注'.repeat(0.8 * MEGABYTE)}"`, '1', '2']);

    await expectRoundTrip(app, await saveVersion2Bytes(app));
  });

  test('opens with a record that spans two parts', async () => {
    const app = await startLargeProject();
    await snapshotPayloadTexts(app, ['0'.padEnd(MEGABYTE - 800), '1', '2']);
    const bytes = await saveVersion2Bytes(app);

    expect(unzipTexts(bytes)['snapshots/2.part']).toMatch(/^[^{].*"textSizes"/);
    await expectRoundTrip(app, bytes);
  });

  test('is saved and opened in transfers of less than 2 MB', async () => {
    const app = await startLargeProject();
    await snapshotPayloadTexts(
      app,
      Array.from({ length: 12 }, (_value, index) => `${index}`.padEnd(MEGABYTE / 2)),
    );

    const { sizeBytes } = await findLargestTransfer(app.services, async () =>
      openPackageBytes(app, await saveVersion2Bytes(app)),
    );

    expect(sizeBytes).toBeLessThan(2 * MEGABYTE);
  });
});

test.each([
  ['snapshots/1.part', () => undefined, '“snapshots/1.part” is missing.'],
  ['snapshots/1.part', text => text.slice(0, -1), '“snapshots/1.part” ends too early.'],
  ['patchruns/1.part', text => text.slice(0, 20), '“patchruns/1.part” ends too early.'],
  ['snapshots/1.part', text => text + text, '“snapshots.json” uses the same ID more than once.'],
  ['patchruns/1.part', text => text + text, '“patchruns.json” uses the same ID more than once.'],
  [
    'snapshots/1.part',
    text => text.replace('{"step":"a"}', '{"step":"b"}'),
    'The text of “a.json” in the snapshot “Step” is missing or was changed.',
  ],
  [
    'patchruns/1.part',
    text => text.replace('"value":0', '"value":9'),
    'A patch or an inverse of “patchruns/1.part” is missing or was changed.',
  ],
  [
    'snapshots/1.part',
    text => text.replace('"textSizes":[', '"textSizes":[52428801,'),
    '“snapshots/1.part” has an unexpected value at /textSizes/0.',
  ],
])('a damaged %s is refused (%#)', async (name, editText, reason) => {
  const app = await startProjectWithSteps(3);
  const files = unzipTexts(await saveVersion2Bytes(app));

  const opening = openPackageBytes(app, zipFiles({ ...files, [name]: editText(files[name]) }));

  await expect(opening).rejects.toEqual({ code: 'invalidPackage', reason });
});

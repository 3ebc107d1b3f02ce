import { cancelJob } from '../../../src/store/jobs/cancelJob';
import { openPackage } from '../../../src/store/packages/openPackage';
import { selectForegroundJob } from '../../../src/store/state/jobsSlice';
import { openProject } from '../../../src/store/workspace/openProject';
import { computeSha256 } from '../../fakes/createFakeServices';
import {
  getProjects,
  readPayloadTexts,
  readText,
  readWorkspaceWithHistory,
  startStore,
  waitUntilIdle,
} from '../../support/startStore';
import { MINIMAL_FILES, openPackageBytes, readPackagedState, zipFiles } from './packageHarness';

const INLINE_SNAPSHOT = {
  id: 's1',
  projectId: 'p1',
  label: 'Release 1',
  createdAt: '2026-03-01T11:00:00Z',
  baselineText: '{}',
  candidateText: 'true',
  corpus: [{ fileName: 'a.json', text: '[1]', sha256: 'not checked' }],
  corpusSha: 'not checked',
};

const INLINE_PATCH_RUN = {
  id: 'r1',
  patchText: '[{"op":"add","path":"/amount","value":5}]',
  targetIds: ['p1'],
  appliedAt: '2026-03-01T11:00:00Z',
  operations: [{ index: 0, op: 'add', path: '/amount', from: null, preState: 'absent' }],
  inversePatchText: '[{"op":"remove","path":"/amount"}]',
  status: 'applied',
};

let app;

beforeEach(async () => {
  app = await startStore();
});

async function openFiles(files) {
  const { projectId } = await openPackageBytes(app, zipFiles(files));
  await app.store.dispatch(openProject({ projectId })).unwrap();
  return readWorkspaceWithHistory(app.store);
}

async function countStoredRows() {
  await waitUntilIdle(app.store);
  return app.services.sqlDriver.countRows('Project') + app.services.sqlDriver.countRows('Content');
}

test('a package without an index gives its project and its payloads', async () => {
  const { project } = await openFiles(MINIMAL_FILES);

  expect(project).toMatchObject({ name: 'Orders', createdAt: '2026-03-01T08:00:00.000Z' });
  expect(await readPayloadTexts(app.store)).toEqual({ 'a.json': '{"amount":5}' });
});

test('a package that Finder compressed with its directory opens', async () => {
  const nestedFiles = Object.entries(MINIMAL_FILES).map(([name, text]) => [`Orders/${name}`, text]);

  await openFiles({
    ...Object.fromEntries(nestedFiles),
    'Orders/corpus/.DS_Store': Uint8Array.of(0xff),
    '__MACOSX/Orders/._manifest.json': Uint8Array.of(0xff),
  });

  expect(await readPayloadTexts(app.store)).toEqual({ 'a.json': '{"amount":5}' });
});

test('a payload that does not parse is imported with its parse error', async () => {
  const { payloads } = await openFiles({ ...MINIMAL_FILES, 'corpus/a.json': '{"a":1,"a":2}' });

  expect(payloads[0].inspection.parseError).toMatchObject({ line: 1, column: 10 });
});

test('a payload of exactly 5 MB is imported', async () => {
  const text = `"${'a'.repeat(5 * 1024 * 1024 - 2)}"`;

  const { payloads } = await openFiles({ ...MINIMAL_FILES, 'corpus/a.json': text });

  expect(payloads[0].sha256).toBe(computeSha256(text));
});

test('an inline snapshot is imported with recomputed fingerprints', async () => {
  const files = { ...MINIMAL_FILES, 'snapshots.json': JSON.stringify([INLINE_SNAPSHOT]) };

  const { snapshots } = await openFiles(files);

  expect(snapshots).toMatchObject([
    {
      label: 'Release 1',
      candidateSha: computeSha256('true'),
      corpusSha: computeSha256(computeSha256('[1]')),
    },
  ]);
});

test('an inline patch run is imported with its inverse', async () => {
  const files = { ...MINIMAL_FILES, 'patchruns.json': JSON.stringify([INLINE_PATCH_RUN]) };

  const { project } = await openFiles(files);

  const [[target]] = (await readPackagedState(app.store, project.id)).patchTargets;
  expect(await readText(app.store, target.inverseSha)).toBe('[{"op":"remove","path":"/amount"}]');
});

test('name clashes are numbered', async () => {
  await openFiles(MINIMAL_FILES);
  await openFiles(MINIMAL_FILES);
  await openFiles(MINIMAL_FILES);

  const names = getProjects(app.store).map(project => project.name);
  expect(names).toEqual(['Orders (3)', 'Orders (2)', 'Orders']);
});

test('a file from another app is opened and then deleted', async () => {
  const { fileService } = app.services;
  const file = fileService.copyFile({ name: 'a.jsonforge', content: zipFiles(MINIMAL_FILES) });

  const { projectName } = await app.store.dispatch(openPackage({ file })).unwrap();

  expect(projectName).toBe('Orders');
  expect(fileService.countTemporaryFiles()).toBe(0);
});

test('a file that is not a zip archive is refused and deleted', async () => {
  await expect(openPackageBytes(app, '{}')).rejects.toEqual({
    code: 'invalidPackage',
    reason: 'The file is not a zip archive.',
  });
  expect(app.services.fileService.countTemporaryFiles()).toBe(0);
});

test.each(
  [
    [{ 'manifest.json': undefined }, '“manifest.json” is missing.'],
    [{ 'candidate.json': undefined }, '“candidate.json” is missing.'],
    [{ 'manifest.json': '{' }, '“manifest.json” is not valid JSON.'],
    [
      { 'manifest.json': '{"formatVersion":7}' },
      'The package has format version 7. This version of Schemaproof opens versions 1, 2, 3, 4, 5 and 6.',
    ],
    [{ 'manifest.json': '{"formatVersion":1}' }, '“manifest.json” is missing a value at /name.'],
    [{ 'corpus/a.json': Uint8Array.of(0xff, 0xfe) }, '“corpus/a.json” is not UTF-8 text.'],
    [
      { 'corpus/a.json': new Uint8Array(5 * 1024 * 1024 + 1) },
      '“corpus/a.json” is 5,242,881 bytes. The limit is 5 MB (5,242,880 bytes).',
    ],
    [
      Object.fromEntries(Array.from({ length: 2000 }, (_, index) => [`corpus/${index}.json`, '1'])),
      '“corpus/” has 2,001 payloads. The limit is 2,000.',
    ],
    [
      { 'snapshots.json': JSON.stringify([INLINE_SNAPSHOT, INLINE_SNAPSHOT]) },
      '“snapshots.json” uses the same ID more than once.',
    ],
    [
      { 'snapshots.json': JSON.stringify([{ ...INLINE_SNAPSHOT, baselineText: '\ud800' }]) },
      '“snapshots.json” has an unexpected value at /0/baselineText.',
    ],
    [
      { 'patchruns.json': JSON.stringify([{ ...INLINE_PATCH_RUN, appliedAt: '2026-13-45' }]) },
      '“patchruns.json” has an unexpected value at /0/appliedAt.',
    ],
  ].map(([files, reason]) => ({ files, reason })),
)('nothing is imported when: $reason', async ({ files, reason }) => {
  const failure = await openFiles({ ...MINIMAL_FILES, ...files }).catch(error => error);

  expect(failure).toEqual({ code: 'invalidPackage', reason });
  expect(await countStoredRows()).toBe(0);
});

test('cancelling after content was staged imports nothing', async () => {
  const pausedTask = app.services.engineWorker.pauseNextTask('parsePackagePatchRuns');
  const opening = openPackageBytes(app, zipFiles(MINIMAL_FILES));
  await pausedTask.started;

  app.store.dispatch(cancelJob(selectForegroundJob(app.store.getState()).id));

  await expect(opening).rejects.toEqual({ code: 'cancelled' });
  pausedTask.resume();
  expect(await countStoredRows()).toBe(0);
});

test('a full disk imports nothing', async () => {
  app.services.sqlDriver.limitFreePages(2);

  const opening = openFiles({ ...MINIMAL_FILES, 'corpus/b.json': ' '.repeat(100_000) });

  await expect(opening).rejects.toEqual({ code: 'storageFull' });
  expect(await countStoredRows()).toBe(0);
});

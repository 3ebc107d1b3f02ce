import { createThunkContext } from '../../../src/store/core/createThunkContext';
import { recognizeFile } from '../../../src/store/openedFiles/recognizeFile';
import { createSnapshot } from '../../../src/store/snapshots/createSnapshot';
import { computeSha256 } from '../../fakes/createFakeServices';
import { startStoreWithProject } from '../../support/startStore';
import {
  MINIMAL_FILES,
  openPackageBytes,
  readPackagedState,
  savePackageBytes,
  unzipTexts,
  zipFiles,
} from './packageHarness';

const PAYLOADS = { 'Café.json': '[1]', 'ガイド.json': '[2]', '주문.json': '[2]' };

let app;
let files;
let expectedState;

beforeEach(async () => {
  app = await startStoreWithProject({ payloads: PAYLOADS });
  files = unzipTexts(await savePackageBytes(app));
  expectedState = await readPackagedState(app.store, app.projectId);
});

function renameEntries(entries, rename) {
  return Object.fromEntries(Object.entries(entries).map(([name, text]) => [rename(name), text]));
}

function renameCorpusFiles(entries, rename) {
  return renameEntries(entries, name => name.replace(/(?<=^corpus\/).*/, rename));
}

async function openFiles(entries) {
  const { projectId } = await openPackageBytes(app, zipFiles(entries));
  return readPackagedState(app.store, projectId);
}

const RESPELLINGS = [
  ['decomposed, as by macOS', name => name.normalize('NFD')],
  ['in upper case', name => name.toUpperCase()],
  ['decomposed and in lower case', name => name.normalize('NFD').toLowerCase()],
];

test.each([
  ...RESPELLINGS,
  ['decoded as Latin-1', name => Buffer.from(name).toString('latin1')],
  ['replaced', name => `${computeSha256(name)}.txt`],
])('payloads keep their IDs and names when the file names are %s', async (_title, rename) => {
  expect(await openFiles(renameCorpusFiles(files, rename))).toEqual(expectedState);
});

test.each(RESPELLINGS)('an edited payload keeps its ID when its name is %s', async (_, rename) => {
  const editedFiles = { ...files, 'corpus/0002-ガイド.json': '[3]' };

  const { payloads } = await openFiles(renameCorpusFiles(editedFiles, rename));

  expect(payloads.map(({ id, sha256 }) => [id, sha256])).toEqual([
    [expectedState.payloads[0].id, computeSha256('[1]')],
    [expectedState.payloads[1].id, computeSha256('[3]')],
    [expectedState.payloads[2].id, computeSha256('[2]')],
  ]);
});

test('an added payload gets the composed form of its name', async () => {
  const { payloads } = await openFiles({ ...files, 'corpus/the\u0301.json': '[4]' });

  expect(payloads[3].fileName).toBe('th\u00e9.json');
});

test('a removed payload is missing although another payload has its text', async () => {
  await expect(openFiles({ ...files, 'corpus/0002-ガイド.json': undefined })).rejects.toEqual({
    code: 'invalidPackage',
    reason: '“corpus/0002-ガイド.json” is missing.',
  });
});

test('snapshot text is found under another name', async () => {
  await app.store.dispatch(createSnapshot({ projectId: app.projectId, label: 'A' })).unwrap();
  const entries = unzipTexts(await savePackageBytes(app));

  const { snapshots } = await openFiles(
    renameEntries(entries, name => name.replace(/[0-9a-f]{64}/, sha256 => sha256.toUpperCase())),
  );

  expect(snapshots).toMatchObject([{ baselineSha: computeSha256('{}') }]);
});

test.each(['Cafe\u0301 orders', 'corpus'])(
  'a package opens inside the directory "%s"',
  async directory => {
    const entries = renameEntries(files, name => `${directory}/${name.normalize('NFD')}`);

    expect(await openFiles(entries)).toEqual(expectedState);
  },
);

test('a zip from another app is recognized as a package inside a directory', async () => {
  const content = zipFiles(renameEntries(files, name => `Orders/${name}`));
  const file = app.services.fileService.copyFile({ name: 'Orders.zip', content });

  const { kind } = await recognizeFile(createThunkContext(app.services), file);

  expect(kind).toBe('package');
});

test('a payload named manifest.json is not taken for the manifest', async () => {
  const entries = {
    ...MINIMAL_FILES,
    'manifest.json': undefined,
    'corpus/manifest.json': '{}',
  };

  await expect(openFiles(entries)).rejects.toMatchObject({ reason: '“manifest.json” is missing.' });
});

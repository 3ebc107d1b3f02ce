import { subscribeToOpenedFiles } from '../../src/store/openedFiles/subscribeToOpenedFiles';
import { selectNextOpenedFile } from '../../src/store/state/openedFilesSlice';
import type { FakeFile } from '../fakes/createFakeFileService';
import { startStore } from '../support/startStore';
import { MINIMAL_FILES, zipFiles } from './packages/packageHarness';

const PACKAGE_BYTES = zipFiles(MINIMAL_FILES);
const HAR_TEXT = '{"log":{"version":"1.2","entries":[]}}';
const LONG_TEXT = JSON.stringify({ log: { note: '注'.repeat(50_000) } });

async function receiveFile(file: FakeFile) {
  const { store, services } = await startStore();
  store.dispatch(subscribeToOpenedFiles());
  await new Promise<void>(resolve => {
    store.subscribe(() => selectNextOpenedFile(store.getState()) && resolve());
    services.fileService.openFromAnotherApp(file);
  });
  return { openedFile: selectNextOpenedFile(store.getState()), services };
}

test.each([
  ['Orders.JSONFORGE', 'package', 'Orders.JSONFORGE', 'damaged'],
  ['Orders.zip', 'package', 'Orders.zip', PACKAGE_BYTES],
  ['1042', 'package', '1042.zip', PACKAGE_BYTES],
  ['1042', 'archive', '1042.zip', zipFiles({ 'manifest.json': '{}' })],
  ['broken.json', 'json', 'broken.json', 'not JSON'],
  ['1042', 'json', '1042', '\uFEFF\r\n{\r\n  "a": [1]\r\n}\r\n'],
  ['a.json', 'recipe', 'a.json', '{\n  "format": "schemaproof-recipe"\n}'],
  ['long', 'json', 'long', LONG_TEXT],
  ['calls.NDJSON', 'capture', 'calls.NDJSON', '1\n2'],
  ['calls', 'capture', 'calls', '{"a":1}\r\n{"a":2}'],
  ['calls.json', 'capture', 'calls.json', HAR_TEXT],
  ['dump.json', 'capture', 'dump.json', '{\n  "a": 1\n}\n{\n  "a": 2\n}'],
  ['app.log', 'capture', 'app.log', '1}\n{"a":2}\n{"a":3}'],
  ['a.jsonc', 'json', 'a.jsonc', '// Note\n{}'],
  ['order.yml', 'yaml', 'order.yml', 'type: object'],
  ['api.yml', 'description', 'api.yml', 'openapi: 3.1.0'],
  ['api-docs', 'description', 'api-docs', 'swagger: "2.0"'],
  ['api.json', 'description', 'api.json', `{"info":${LONG_TEXT},"openapi":"3.0.0"}`],
])('%s is recognized as %s and named %s', async (name, kind, expectedName, content) => {
  const { openedFile } = await receiveFile({ name, content });

  expect(openedFile).toMatchObject({ kind, files: [{ name: expectedName }] });
});

test.each([
  [{ name: 'empty.json', content: '' }, { reason: 'It is empty.' }],
  [{ name: 'photo', content: Uint8Array.of(0xff, 0xd8, 0x20) }, { code: 'invalidFile' }],
  [{ name: 'cut', content: PACKAGE_BYTES.slice(0, 99) }, { code: 'invalidFile' }],
  [{ name: 'a.json', content: '1', isUnreadable: true }, { code: 'fileUnreadable' }],
])('unusable file %# is refused and its copy is deleted', async (file, failure) => {
  const { openedFile, services } = await receiveFile(file);

  expect(openedFile).toMatchObject({ kind: 'unusable', failure });
  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

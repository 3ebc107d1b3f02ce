import { strToU8, zipSync } from 'fflate';
import { cancelJob } from '../../../src/store/jobs/cancelJob';
import { importedSchemaQuery } from '../../../src/store/schemaImport/importedSchemaQuery';
import { readSchemaFiles } from '../../../src/store/schemaImport/readSchemaFiles';
import { selectForegroundJob } from '../../../src/store/state/jobsSlice';
import { createHar, createHarEntry } from '../../support/harFixtures';
import { readQuery, startStoreWithProject } from '../../support/startStore';

const ORDER = { name: 'order.json', content: '{"properties":{"total":{"$ref":"money.json"}}}' };
const MONEY = { name: 'money.json', content: '{"type":"number"}' };
const UTF16 = { name: 'utf16.json', content: new Uint8Array([0xff, 0xfe, 0x7b, 0, 0x7d, 0]) };
const OVERSIZED = { name: 'large.json', content: new Uint8Array(5_242_881) };
const API = {
  name: 'api.yaml',
  content: 'openapi: 3.0.3\ncomponents:\n  schemas:\n    Note: {type: string, nullable: true}\n',
};

function createZip(files) {
  const entries = files.map(({ name, content }) => [name, strToU8(content)]);
  return { name: 'SCHEMAS.ZIP', content: zipSync(Object.fromEntries(entries)) };
}

async function startImporter() {
  const { store, services, projectId } = await startStoreWithProject();
  return {
    store,
    services,
    readFiles(files, baseImport = undefined) {
      services.fileService.pickNext(files);
      return store.dispatch(readSchemaFiles({ projectId, baseImport })).unwrap();
    },
    buildSchema: ({ importId }, name) =>
      readQuery(store, importedSchemaQuery, { importId, names: [name] }),
  };
}

test.each([
  ['CRLF and its number spelling', '{\r\n"minimum": 1.0\r\n}'],
  ['a BOM', '\uFEFF{}'],
  ['a parse error', '{"type":"object",}'],
  ['no text', ''],
])('a single file with %s keeps its exact text', async (_name, text) => {
  const { readFiles } = await startImporter();

  const outcome = await readFiles([{ name: 'a.json', content: text }]);

  expect(outcome).toEqual({ kind: 'document', fileName: 'a.json', text });
});

test.each([
  ['not UTF-8', [UTF16], { code: 'notUtf8', fileName: 'utf16.json' }],
  [
    'over the limit',
    [OVERSIZED],
    { code: 'limitExceeded', fileName: 'large.json', actualValue: 5_242_881 },
  ],
  [
    'unreadable',
    [ORDER, { ...MONEY, isUnreadable: true }],
    { code: 'fileUnreadable', fileName: 'money.json' },
  ],
  ['picked twice under one name', [MONEY, MONEY], { code: 'invalidFile', fileName: 'money.json' }],
  ['empty YAML', [{ name: 'a.yml', content: '# Note' }], { reason: 'The YAML has no content.' }],
  [
    'a YAML stream',
    [{ name: 'a.yml', content: 'type: object\n---\ntype: array' }],
    { code: 'invalidFile', fileName: 'a.yml' },
  ],
  [
    'Swagger 1.2',
    [{ name: 'a.json', content: '{"swagger":"1.2"}' }],
    { code: 'invalidFile', fileName: 'a.json' },
  ],
  ['a damaged zip', [{ name: 'a.zip', content: 'PK' }], { code: 'invalidFile', fileName: 'a.zip' }],
  [
    'a zip without schemas',
    [createZip([{ name: 'a.md', content: '' }])],
    { reason: 'It contains no JSON or YAML files.' },
  ],
])('a file that is %s is refused and its copy is deleted', async (_name, files, failure) => {
  const { readFiles, services } = await startImporter();

  await expect(readFiles(files)).rejects.toMatchObject(failure);

  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test.each([
  ['a.yml', 'maximum: 9007199254740993 # 2^53 + 1', '{\n  "maximum": 9007199254740993\n}\n'],
  ['a.jsonc', '{"type": "array", /* list */}', '{"type": "array" }'],
  ['a.json', '{"type": "array", /* list */}', '{"type": "array", /* list */}'],
])('the extension of %s decides whether it is converted', async (name, content, text) => {
  const { readFiles } = await startImporter();

  expect(await readFiles([{ name, content }])).toMatchObject({ kind: 'document', text });
});

test('YAML and JSONC files of a zip are bundled under their own names', async () => {
  const { readFiles, buildSchema } = await startImporter();
  const order = { name: 'order.yaml', content: 'items: {$ref: money.jsonc}' };
  const money = { name: 'money.jsonc', content: '{"type": "number",}' };

  const schema = await buildSchema(await readFiles([createZip([order, money])]), 'order.yaml');

  expect(Object.values(JSON.parse(schema.text).$defs)).toEqual([{ type: 'number' }]);
});

test('files over 50 MB in total are refused', async () => {
  const { readFiles } = await startImporter();
  const content = new Uint8Array(5_242_880);
  const files = Array.from({ length: 11 }, (_, index) => ({ name: `${index}.json`, content }));

  await expect(readFiles(files)).rejects.toEqual({
    code: 'invalidInput',
    reason: 'These files are 55 MB uncompressed. The limit for one import is 50 MB.',
  });
});

test('unusable files among several are skipped and listed', async () => {
  const { readFiles } = await startImporter();

  expect(await readFiles([MONEY, UTF16, OVERSIZED])).toMatchObject({
    kind: 'files',
    names: ['money.json'],
    skippedFiles: [{ fileName: 'large.json' }, { fileName: 'utf16.json' }],
  });
});

test("a zip's schemas are listed with the likeliest root first", async () => {
  const { readFiles } = await startImporter();

  const outcome = await readFiles([createZip([MONEY, { name: 'README.md', content: '' }, ORDER])]);

  expect(outcome.names).toEqual(['order.json', 'money.json']);
});

test('the copies are deleted while the import waits for a choice', async () => {
  const { readFiles, services } = await startImporter();

  await readFiles([ORDER, MONEY]);

  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test('an added file replaces the earlier file of its name', async () => {
  const { readFiles, buildSchema } = await startImporter();
  const firstImport = await readFiles([ORDER, { ...MONEY, content: '{,}' }]);

  const schema = await buildSchema(await readFiles([MONEY], firstImport), 'order.json');

  expect(JSON.parse(schema.text).$defs).toEqual({ money: { type: 'number' } });
});

test('failed additions leave the import as it was', async () => {
  const { readFiles, buildSchema } = await startImporter();
  const firstImport = await readFiles([ORDER]);
  const files = [MONEY, { name: 'tax.json', content: '{}', isUnreadable: true }];

  await Promise.allSettled([readFiles(files, firstImport)]);
  await Promise.allSettled([readFiles(files, firstImport)]);

  expect((await buildSchema(firstImport, 'order.json')).problems).toEqual([
    'order.json refers to money.json, which is not among the files. Add that file.',
  ]);
});

test('an OpenAPI description among several files is not taken for a schema', async () => {
  const { readFiles, buildSchema } = await startImporter();

  expect(await buildSchema(await readFiles([API, MONEY]), 'api.yaml')).toMatchObject({
    description: { summary: { version: '3.0' } },
  });
});

test('cancelling ends the import without waiting for the worker, and deletes the copies', async () => {
  const { readFiles, store, services } = await startImporter();
  const task = services.engineWorker.pauseNextTask('inspectSchemaImport');
  const reading = readFiles([API]);
  await task.started;

  store.dispatch(cancelJob(selectForegroundJob(store.getState()).id));

  await expect(reading).rejects.toEqual({ code: 'cancelled' });
  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test.each([
  ['traffic.har', createHar([createHarEntry()])],
  ['entries.json', JSON.stringify([createHarEntry()])],
])('the HAR in %s is refused with a pointer to the capture import', async (name, content) => {
  const { readFiles } = await startImporter();

  await expect(readFiles([{ name, content }])).rejects.toEqual({
    code: 'invalidFile',
    fileName: name,
    reason: expect.stringContaining('Import a capture'),
  });
});

test('a HAR among schemas is skipped, and cannot be the root', async () => {
  const { readFiles } = await startImporter();
  const har = { name: 'traffic.json', content: createHar([createHarEntry()]) };

  expect(await readFiles([createZip([MONEY, har])])).toMatchObject({
    names: ['money.json'],
    skippedFiles: [{ code: 'invalidFile', fileName: 'traffic.json' }],
  });
});

test('a schema with a HAR entry as its example is imported', async () => {
  const { readFiles } = await startImporter();
  const text = JSON.stringify({ type: 'object', examples: [createHarEntry()] });

  expect(await readFiles([{ name: 'entry.json', content: text }])).toMatchObject({ text });
});

import { strToU8, zipSync } from 'fflate';
import { createHar, createHarEntry, createJsonBody } from '../../support/harFixtures';
import { readPayloadTexts } from '../../support/startStore';
import { startImportHarness } from './importHarness';

const HAR_TEXT = createHar([createHarEntry()]);
const LARGE_ENTRY = createHarEntry({ content: createJsonBody(`"${'é'.repeat(1_400_000)}"`) });
const PLAIN_FILE = { name: 'a.json', content: '{}' };

test.each([
  ['a HAR file', HAR_TEXT],
  ['a HAR file with a byte order mark', `\uFEFF${HAR_TEXT}`],
  ['a HAR file over the payload limit', createHar([LARGE_ENTRY, LARGE_ENTRY])],
  ['indented values', '{\n  "a": 1\n}\n{\n  "a": 2\n}\n'],
])('Import files leaves %s named .json to the preview', async (_description, content) => {
  const { store, services, runFileImport } = await startImportHarness();

  const result = await runFileImport([PLAIN_FILE, { name: 'traffic.json', content }]);

  expect(result).toEqual({ status: 'needsPreview' });
  expect(await readPayloadTexts(store)).toEqual({});
  expect(services.fileService.countTemporaryFiles()).toBe(2);
});

test('a capture in a later chunk leaves no content of the earlier files', async () => {
  const { services, runFileImport } = await startImportHarness();
  const files = Array(150).fill({ name: 'a.json', content: '[1]' });

  await runFileImport([...files, { name: 'traffic.json', content: HAR_TEXT }]);

  // The one content is the empty schema.
  expect(['Payload', 'Content'].map(services.sqlDriver.countRows)).toEqual([0, 1]);
});

test('a malformed payload of several lines is stored whole as one parse error', async () => {
  const { store, runFileImport } = await startImportHarness();
  const content = '[\n{"a":1}\n{"a":2}\n]\n';

  const result = await runFileImport([{ name: 'a.json', content }]);

  expect(result).toMatchObject({ payloadCount: 1, parseErrorCount: 1 });
  expect(await readPayloadTexts(store)).toEqual({ 'a.json': content });
});

test.each(['traffic.json', 'traffic.jsonl'])(
  'a HAR named %s in a zip gives its bodies',
  async name => {
    const { store, runCaptureImport } = await startImportHarness();
    const content = zipSync({ [name]: strToU8(`\uFEFF${HAR_TEXT}`) });

    await runCaptureImport({ name: 'a.zip', content });

    expect(await readPayloadTexts(store)).toEqual({ 'GET /orders (response 1)': '{}' });
  },
);

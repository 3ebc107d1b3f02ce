import { exportPayloads } from '../../src/store/payloads/exportPayloads';
import { unzipTexts } from './packages/packageHarness';
import { startPatchHarness } from './patches/patchHarness';

const PAYLOADS = {
  z: '{\r\n\t"id": 9007199254740993,\r\n\t"price": 1.50e0\r\n}\r\n',
  broken: '{,}',
  a: '[ "a  b\\u00e9\\/", { } ]',
};

async function exportFile(options) {
  const { store, services, projectId } = await startPatchHarness({ payloads: PAYLOADS });
  const result = await store.dispatch(exportPayloads({ projectId, ...options })).unwrap();
  const { bytes } = services.fileService.savedFiles[0];
  return { ...result, bytes, text: Buffer.from(bytes).toString() };
}

test('JSON Lines has one line per payload in corpus order, with numbers and escapes as written', async () => {
  const { text } = await exportFile({ format: 'jsonl', payloadIds: ['a', 'z'] });

  expect(text).toBe('{"id":9007199254740993,"price":1.50e0}\n["a  b\\u00e9\\/",{}]\n');
});

test('JSON Lines counts the payloads that it leaves out', async () => {
  expect(await exportFile({ format: 'jsonl' })).toMatchObject({
    fileName: 'Orders-payloads.jsonl',
    skippedCount: 1,
  });
});

test('a zip has the exact bytes of every payload', async () => {
  const { bytes } = await exportFile({ format: 'zip' });

  expect(unzipTexts(bytes)).toEqual({
    '0001-z.json': PAYLOADS.z,
    '0002-broken.json': PAYLOADS.broken,
    '0003-a.json': PAYLOADS.a,
  });
});

test('a zip of a selection has only those payloads', async () => {
  const { bytes } = await exportFile({ format: 'zip', payloadIds: ['a'] });

  expect(unzipTexts(bytes)).toEqual({ '0003-a.json': PAYLOADS.a });
});

import { gzipSync } from 'node:zlib';
import { DEFAULT_CAPTURE_OPTIONS } from '../../src/formats/capture/defaultCaptureOptions';
import { readChunkRecords } from '../../src/formats/scan/readChunkRecords';
import type { ScanChunk } from '../../src/formats/scan/types';
import { LIMITS } from '../../src/models/limits';
import { createThunkContext } from '../../src/store/core/createThunkContext';
import { pickScanFile } from '../../src/store/scans/pickScanFile';
import { readScanChunks } from '../../src/store/scans/readScanChunks';
import { scanPreviewQuery } from '../../src/store/scans/scanPreviewQuery';
import { createFakeServices } from '../fakes/createFakeServices';
import { createHar, createHarEntry } from '../support/harFixtures';
import { readQuery, startStore } from '../support/startStore';

const LINE = `{"note":"${'a'.repeat(1012)}"}\n`;

async function openFile(name: string, content: string | Uint8Array, chunkBytes?: number) {
  const services = await createFakeServices();
  const file = services.fileService.copyFile({ name, content });
  const context = createThunkContext(services);
  const chunks = readScanChunks(context, file, DEFAULT_CAPTURE_OPTIONS, chunkBytes);
  return { services, file, chunks };
}

async function collectChunks(chunks: AsyncIterable<ScanChunk>) {
  const allChunks: ScanChunk[] = [];
  for await (const chunk of chunks) {
    allChunks.push(chunk);
  }
  return allChunks;
}

async function previewFile(name: string, content: string | Uint8Array, options = {}) {
  const { store, services } = await startStore();
  const file = services.fileService.copyFile({ name, content });
  return readQuery(store, scanPreviewQuery, {
    file,
    options: { ...DEFAULT_CAPTURE_OPTIONS, ...options },
  });
}

describe('readScanChunks', () => {
  test.each([
    ['a.jsonl', '1\r\n\r\n"é"\r\n'],
    ['a.jsonl.gz', gzipSync('1\r\n\r\n"é"\r\n')],
  ])('gives the records of %s with their names and positions', async (name, content) => {
    const chunks = await collectChunks((await openFile(name, content, 1)).chunks);

    const records = chunks.flatMap(chunk => [...readChunkRecords(chunk, DEFAULT_CAPTURE_OPTIONS)]);

    expect(records).toEqual([
      { name: 'a-line-1.json', text: '1', position: { unit: 'line', number: 1 } },
      { name: 'a-line-3.json', text: '"é"', position: { unit: 'line', number: 3 } },
    ]);
  });

  test('reports progress that rises to the size of the file', async () => {
    const { file, chunks } = await openFile('a.jsonl', LINE.repeat(4000));

    const offsets = (await collectChunks(chunks)).map(chunk => chunk.readBytes);

    expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    expect(offsets.at(-1)).toBe(file.sizeBytes);
  });

  test('reads no further than a few slices beyond a consumer that stops', async () => {
    const { services, chunks } = await openFile('a.jsonl', LINE.repeat(20_000));
    const readFile = jest.spyOn(services.fileService, 'readFile');

    await chunks.next();
    await chunks.return(undefined);

    expect(Math.max(...readFile.mock.calls.map(([, range]) => range.offset))).toBeLessThan(4e6);
  });

  test('fails when the file is shorter than its size says', async () => {
    const { services, chunks } = await openFile('a.jsonl', '1\n2\n');
    services.fileService.readFile = async () => new Uint8Array(2);

    await expect(collectChunks(chunks)).rejects.toMatchObject({
      failure: { code: 'fileUnreadable' },
    });
  });

  test('fails for an empty file', async () => {
    const { chunks } = await openFile('a.json', '');

    await expect(collectChunks(chunks)).rejects.toMatchObject({
      failure: { code: 'invalidFile', fileName: 'a.json', reason: 'It is empty.' },
    });
  });
});

describe('scanPreviewQuery', () => {
  test('counts only the first records of a long file', async () => {
    const preview = await previewFile('a.gz', gzipSync(LINE.repeat(20_000)));

    expect(preview).toMatchObject({ format: 'lines', isGzipped: true, isWholeFile: false });
    expect(preview.recordCount).toBeLessThan(2000);
    expect(preview.samples[0].name).toBe('a-line-1.json');
  });

  test('lists the calls of a HAR file', async () => {
    const preview = await previewFile('a.har', createHar([createHarEntry({ status: 201 })]));

    expect(preview).toMatchObject({
      isWholeFile: true,
      statuses: [{ value: '201', count: 1 }],
      endpoints: [{ method: 'GET', pathTemplate: '/orders', count: 1 }],
    });
  });

  test('offers the arrays of an object that is too large to be a payload', async () => {
    const preview = await previewFile('a.json', `{"data":[${`${LINE},`.repeat(6000)}1]}`);

    expect(preview).toMatchObject({
      arrayPointers: ['/data'],
      problem: 'It is one JSON object of more than 5 MB, and no array in it is chosen.',
    });
  });

  test('fails for a file that no option makes scannable', async () => {
    await expect(previewFile('a.yaml', 'a: 1')).rejects.toMatchObject({ code: 'invalidFile' });
  });
});

describe('pickScanFile', () => {
  async function pickFileOfSize(sizeBytes: number) {
    const { store, services } = await startStore();
    const copy = { name: 'a.jsonl', path: '/copy', sizeBytes };
    const file = { ...copy, createCopy: async () => copy, discard: async () => {} };
    services.fileService.pickFiles = async () => [file];
    return store.dispatch(pickScanFile()).unwrap();
  }

  test('copies a file of 2 GiB', async () => {
    await expect(pickFileOfSize(2 ** 31)).resolves.toMatchObject({ path: '/copy' });
  });

  test('refuses a larger file with its size', async () => {
    await expect(pickFileOfSize(LIMITS.scanBytes + 1)).rejects.toEqual({
      code: 'limitExceeded',
      limitName: 'scanBytes',
      actualValue: 2 ** 31 + 1,
      fileName: 'a.jsonl',
    });
  });
});

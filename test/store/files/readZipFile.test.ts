import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { LIMITS } from '../../../src/models/limits';
import { findLargestTransfer } from '../../reliability/findLargestTransfer';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createZipHarness } from './zipHarness';

const MEGABYTE = 1024 * 1024;

const FIXTURE_TEXTS = {
  'captures/a.json': '{"a":1}',
  'captures/café.json': JSON.stringify(Array(100).fill('é')),
};

let harness;

beforeEach(async () => {
  harness = await createZipHarness();
});

function readFixture(name) {
  return new Uint8Array(readFileSync(join(__dirname, '../../fixtures/zip', `${name}.zip`)));
}

function readRefusalReason(archive) {
  return harness.readTexts(archive).then(
    () => null,
    error => error.failure.reason,
  );
}

/** An archive whose one entry has `deflatedBytes` as its data and `sizeBytes` as declared size. */
function createDeflatedArchive(deflatedBytes, sizeBytes) {
  const archive = Buffer.from(zipSync({ 'a.json': new Uint8Array(deflatedBytes) }, { level: 0 }));
  const headerOffset = archive.lastIndexOf('PK\x01\x02');
  archive.writeUInt16LE(8, headerOffset + 10);
  archive.writeUInt32LE(sizeBytes, headerOffset + 24);
  return archive;
}

// The infoZip fixtures come from `zip` 3.0 and the others from Python's zipfile. finderLayout has
// Finder's data descriptors and metadata; windowsLayout has backslashes and code page 437.
test.each([
  'infoZip',
  'infoZipStreamed',
  'infoZipZip64',
  'infoZipComment',
  'python',
  'finderLayout',
  'windowsLayout',
])('the %s archive gives its files and nothing else', async name => {
  expect(await harness.readTexts(readFixture(name))).toEqual(FIXTURE_TEXTS);
});

test('an archive without entries has no files', async () => {
  expect(await harness.readTexts(zipSync({}))).toEqual({});
});

test.each([0, 6])('an empty entry at compression level %i is read', async level => {
  const archive = zipSync({ 'a.json': new Uint8Array(0) }, { level });

  expect(await harness.readTexts(archive)).toEqual({ 'a.json': '' });
});

test.each([
  ['an empty file', new Uint8Array(0), 'The file is not a zip archive.'],
  ['JSON text', strToU8('{"a":1}'.repeat(9)), 'The file is not a zip archive.'],
  [
    'a truncated archive',
    readFixture('python').slice(0, -30),
    'The zip archive is incomplete or damaged: its list of files is missing.',
  ],
  [
    'an encrypted entry',
    readFixture('encrypted'),
    '“captures/a.json” is encrypted. Create the zip again without a password.',
  ],
  ['a bzip2 entry', readFixture('bzip2'), expect.stringContaining('uses compression method 12')],
])('%s is refused with its reason', async (_title, archive, expectedReason) => {
  expect(await readRefusalReason(archive)).toEqual(expectedReason);
});

test('a duplicate entry is refused', async () => {
  const file = { name: 'a.json', bytes: strToU8('1') };

  expect(await readRefusalReason(await harness.writeArchive([file, file]))).toBe(
    'The zip archive contains “a.json” more than once.',
  );
});

test('an entry whose content does not match its checksum is refused', async () => {
  const archive = Buffer.from(zipSync({ 'a.json': strToU8('{"amount":5}') }, { level: 0 }));
  archive.write('6', archive.indexOf('5}'));

  expect(await readRefusalReason(archive)).toBe(
    '“a.json” is damaged: its checksum does not match.',
  );
});

test('entries that share their data are refused', async () => {
  const archive = Buffer.from(zipSync({ 'a.json': strToU8('1'), 'b.json': strToU8('1') }));
  archive.writeUInt32LE(0, archive.lastIndexOf('PK\x01\x02') + 42);

  expect(await readRefusalReason(archive)).toBe('The zip archive’s list of files is damaged.');
});

test('an entry that inflates beyond its declared size is refused', async () => {
  const archive = createDeflatedArchive(deflateRawSync(Buffer.alloc(64 * MEGABYTE)), 100);

  expect(await readRefusalReason(archive)).toBe(
    '“a.json” is damaged: it expands beyond its declared size.',
  );
});

test('an entry that declares more than 50 MB is refused', async () => {
  const archive = createDeflatedArchive(deflateRawSync('1'), 4_000_000_000);

  expect(await readRefusalReason(archive)).toBe(
    '“a.json” is 4,000,000,000 bytes. The limit is 50 MB (52,428,800 bytes).',
  );
});

test('an entry with megabytes of data after its last block is refused', async () => {
  const deflatedBytes = Buffer.concat([deflateRawSync('1'), Buffer.alloc(3 * MEGABYTE)]);

  expect(await readRefusalReason(createDeflatedArchive(deflatedBytes, 1))).toBe(
    '“a.json” is damaged: it cannot be decompressed.',
  );
});

test.each([0, 1])('a 10 MB entry at level %i crosses the worker in small slices', async level => {
  const content = Buffer.alloc(10 * MEGABYTE, '{"sku":"A-1"}\n');
  const runTask = jest.spyOn(harness.services.engineWorker, 'runTask');

  const [[file]] = await harness.readChunks(zipSync({ 'a.ndjson': content }, { level }));

  const outputs = await Promise.all(runTask.mock.results.slice(1).map(result => result.value));
  expect(content.equals(file.bytes)).toBe(true);
  expect(Math.max(...outputs.map(output => output.value.bytes.length))).toBeLessThan(9 * MEGABYTE);
});

test('small entries are read in chunks of 250', async () => {
  const files = Array.from({ length: 600 }, (_, i) => ({ name: `${i}`, bytes: strToU8('1') }));

  const chunks = await harness.readChunks(await harness.writeArchive(files));

  expect(chunks.map(chunk => chunk.length)).toEqual([250, 250, 100]);
});

test('a directory of 20,000 files crosses the worker in slices', async () => {
  const files = Array.from({ length: 20_000 }, (_, i) => ({
    name: `${i}`.padStart(86, 'a'),
    bytes: new Uint8Array(0),
  }));
  const archive = await harness.writeArchive(files);

  const { sizeBytes } = await findLargestTransfer(harness.services, () =>
    harness.readChunks(archive),
  );

  expect(sizeBytes).toBeLessThan(MEGABYTE);
});

describe('with a limit of two files', () => {
  beforeEach(() => jest.replaceProperty(LIMITS, 'packageEntryCount', 2));
  afterEach(() => jest.restoreAllMocks());

  test('directories and metadata do not count', async () => {
    expect(await harness.readTexts(readFixture('finderLayout'))).toEqual(FIXTURE_TEXTS);
  });

  test('a third file is refused', async () => {
    const archive = zipSync({ a: strToU8('1'), b: strToU8('2'), c: strToU8('3') });

    expect(await readRefusalReason(archive)).toBe('The zip archive has 3 files. The limit is 2.');
  });
});

test('a cancelled job stops the reading', async () => {
  const job = {
    throwIfCancelled() {
      throw new Error('cancelled');
    },
  };

  await expect(harness.readChunks(readFixture('python'), job)).rejects.toThrow('cancelled');
});

test('a mutated archive gives unchanged files or a reason', async () => {
  const fixtureName = fc.constantFrom('infoZipZip64', 'infoZipStreamed', 'python');
  const mutations = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(fixtureName, mutations, async (name, changes) => {
      const archive = readFixture(name);
      changes.forEach(([offset, value]) => (archive[offset % archive.length] = value));
      const outcome = await harness.readTexts(archive).catch(error => error.failure.code);
      expect([FIXTURE_TEXTS, 'invalidFile']).toContainEqual(outcome);
    }),
    getPropertyParameters(500),
  );
});

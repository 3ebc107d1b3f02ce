import { constants, deflateRawSync } from 'node:zlib';
import { createThunkContext } from '../../src/store/core/createThunkContext';
import { createZipWriter } from '../../src/store/files/createZipWriter';
import { openPackage } from '../../src/store/packages/openPackage';
import { createFakeServices } from '../fakes/createFakeServices';
import { createNumberLines, startImportHarness } from '../store/imports/importHarness';
import { MINIMAL_FILES, openPackageBytes, zipFiles } from '../store/packages/packageHarness';
import { getWorkspace } from '../support/startStore';
import { ENTRY_ROUTES, openPackageFiles } from './entryRoutes';
import { findLargestTransfer } from './findLargestTransfer';

const MEGABYTE = 1024 * 1024;

describe('2,000 payloads', () => {
  function createCorpusFiles(payloadCount: number) {
    return Object.fromEntries(
      Array.from({ length: payloadCount }, (_value, index) => [`corpus/${index}.json`, '1']),
    );
  }

  test.each([
    ['file', { skipGroups: [{ reason: 'projectFull', count: 1 }] }],
    ['paste', { code: 'limitExceeded', limitName: 'payloadCount', actualValue: 2001 }],
    ['capture', { payloadCount: 0 }],
  ])('the last payload is stored and the next is not: %s', async (routeName, expectedOutcome) => {
    const app = await startImportHarness();
    await app.runCaptureImport({ name: 'a.jsonl', content: createNumberLines(1999) });
    await ENTRY_ROUTES[routeName](app, '{}');

    const outcome = await ENTRY_ROUTES[routeName](app, '{}').catch(error => error);

    expect(outcome).toMatchObject(expectedOutcome);
    expect(getWorkspace(app.store).payloads).toHaveLength(2000);
  });

  test('two concurrent imports do not pass the limit together', async () => {
    const app = await startImportHarness();
    const content = createNumberLines(1001);

    await Promise.all(['a.jsonl', 'b.jsonl'].map(name => app.runCaptureImport({ name, content })));

    expect(getWorkspace(app.store).payloads).toHaveLength(2000);
  });

  test('a package at the limit opens', async () => {
    const app = await startImportHarness();

    await openPackageFiles(app, createCorpusFiles(2000));

    expect(getWorkspace(app.store).payloads).toHaveLength(2000);
  });

  test('a package with one more is refused', async () => {
    await expect(
      openPackageFiles(await startImportHarness(), createCorpusFiles(2001)),
    ).rejects.toEqual({
      code: 'invalidPackage',
      reason: '“corpus/” has 2,001 payloads. The limit is 2,000.',
    });
  });
});

test.each([
  [52_428_800, { payloadCount: 1, skipGroups: [] }],
  [
    52_428_801,
    {
      payloadCount: 0,
      skipGroups: [{ reason: 'captureTooLarge', items: [{ detail: '52,428,801 bytes' }] }],
    },
  ],
])('a capture of %i bytes is read only within 50 MB', async (sizeBytes, expectedOutcome) => {
  const app = await startImportHarness();

  const outcome = await app.runCaptureImport({
    name: 'a.jsonl',
    content: '{}\n'.padEnd(sizeBytes),
  });

  expect(outcome).toMatchObject(expectedOutcome);
});

describe('an archive that expands far beyond its size', () => {
  /** Adds `entryCount` deflated entries of 64 MB each, all of which declare `declaredBytes`. */
  function createExpandingArchive(entryCount: number, declaredBytes: number) {
    // A full flush ends the block on a byte boundary without ending the stream, so it can repeat.
    const block = deflateRawSync(Buffer.alloc(MEGABYTE, ' '), {
      finishFlush: constants.Z_FULL_FLUSH,
    });
    const stream = new Uint8Array(Buffer.concat([...Array(64).fill(block), deflateRawSync('')]));
    const entries = Array.from({ length: entryCount }, (_value, index) => [
      `corpus/large-${index}.json`,
      [stream, { level: 0 }],
    ]);
    const archive = Buffer.from(zipFiles({ ...MINIMAL_FILES, ...Object.fromEntries(entries) }));
    // APPNOTE 4.3.12: the method is at offset 10, the size at 24 and the name at 46.
    for (const [name] of entries) {
      const headerOffset = archive.lastIndexOf(name) - 46;
      archive.writeUInt16LE(8, headerOffset + 10);
      archive.writeUInt32LE(declaredBytes, headerOffset + 24);
    }
    return archive;
  }

  test.each([
    ['its true size', 64 * MEGABYTE, 'The limit is 5 MB'],
    ['a small size', 100, 'expands beyond its declared size'],
  ])('is refused as a package when an entry declares %s', async (_title, declaredBytes, reason) => {
    const app = await startImportHarness();

    const { sizeBytes } = await findLargestTransfer(app.services, () =>
      expect(openPackageBytes(app, createExpandingArchive(3, declaredBytes))).rejects.toEqual({
        code: 'invalidPackage',
        reason: expect.stringContaining(reason),
      }),
    );

    expect(sizeBytes).toBeLessThan(6 * MEGABYTE);
  });

  test('is refused as a capture when an entry declares a small size', async () => {
    const app = await startImportHarness();

    const importing = app.runCaptureImport({
      name: 'a.zip',
      content: createExpandingArchive(1, 100),
    });

    await expect(importing).rejects.toMatchObject({
      reason: expect.stringContaining('expands beyond its declared size'),
    });
  });

  test('is refused as a package when its entries declare 2 GB together', async () => {
    const opening = openPackageBytes(
      await startImportHarness(),
      createExpandingArchive(410, 5 * MEGABYTE),
    );

    await expect(opening).rejects.toMatchObject({
      reason: expect.stringMatching(/expands to 2,149,5.*The limit is 2 GB/),
    });
  });
});

describe('the size of a package', () => {
  /** The worker reports each entry as `entrySizeBytes` long, so that no test needs gigabytes. */
  async function createWriter(entrySizeBytes: number) {
    const services = await createFakeServices();
    services.engineWorker.runTask = async () => ({
      entryBytes: { length: entrySizeBytes },
      directoryBytes: { length: 0 },
    });
    return createZipWriter(createThunkContext(services), async () => {});
  }

  const FILE = { name: 'a', bytes: new Uint8Array(0) };
  const END_RECORD_BYTES = 22;

  test('saving stops at the first byte that Android could not read', async () => {
    const writerAtLimit = await createWriter(2 ** 31 - 1 - END_RECORD_BYTES);
    const writerPastLimit = await createWriter(2 ** 31 - END_RECORD_BYTES);

    await expect(writerAtLimit.addFiles([FILE])).resolves.toBeUndefined();
    await expect(writerPastLimit.addFiles([FILE])).rejects.toMatchObject({
      failure: { limitName: 'packageBytes', actualValue: 2_147_483_648 },
    });
  });

  test('saving stops at entry 65,536', async () => {
    const writer = await createWriter(1);
    await writer.addFiles(Array(65_535).fill(FILE));

    await expect(writer.addFiles([FILE])).rejects.toMatchObject({
      failure: { limitName: 'packageEntryCount', actualValue: 65_536 },
    });
  });

  test('a file of 2 GiB is refused without being read', async () => {
    const { store } = await startImportHarness();
    const file = { name: 'a.jsonforge', path: '/unreadable', sizeBytes: 2 ** 31 };

    await expect(store.dispatch(openPackage({ file })).unwrap()).rejects.toEqual({
      code: 'invalidPackage',
      reason: 'The zip archive is 2,147,483,648 bytes. The limit is 2 GB.',
    });
  });
});

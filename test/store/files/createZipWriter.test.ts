import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createZipHarness } from './zipHarness';

const filesArbitrary = fc
  .array(fc.tuple(fc.string({ unit: fc.constantFrom('a', 'é', '注', '😀') }), fc.uint8Array()))
  .map(items => items.map(([name, bytes], index) => ({ name: `${index}-${name}`, bytes })));

function createEmptyFiles(count) {
  return Array.from({ length: count }, (_, i) => ({ name: `${i}`, bytes: new Uint8Array(0) }));
}

test('the reader returns the files that were written', async () => {
  const { readChunks, writeArchive } = await createZipHarness();

  await fc.assert(
    fc.asyncProperty(filesArbitrary, async files => {
      expect((await readChunks(await writeArchive(files))).flat()).toEqual(files);
    }),
    getPropertyParameters(50),
  );
});

test('fflate returns the files that were written', async () => {
  const { writeArchive } = await createZipHarness();

  await fc.assert(
    fc.asyncProperty(filesArbitrary, async files => {
      const entries = Object.entries(unzipSync(await writeArchive(files)));
      expect(entries.map(([name, bytes]) => ({ name, bytes }))).toEqual(files);
    }),
    getPropertyParameters(50),
  );
});

test('an archive of 65,535 entries is written and read', async () => {
  const { readChunks, writeArchive } = await createZipHarness();

  const chunks = await readChunks(await writeArchive(createEmptyFiles(65_535)));

  expect(chunks.flat().length).toBe(65_535);
});

test('an archive of 65,536 entries is refused', async () => {
  const { writeArchive } = await createZipHarness();

  await expect(writeArchive(createEmptyFiles(65_536))).rejects.toMatchObject({
    failure: { code: 'limitExceeded', limitName: 'packageEntryCount', actualValue: 65_536 },
  });
});

import { createThunkContext } from '../../../src/store/core/createThunkContext';
import { createZipWriter } from '../../../src/store/files/createZipWriter';
import { listZipEntries, readZipEntries } from '../../../src/store/files/readZipFile';
import { createFakeServices } from '../../fakes/createFakeServices';

export async function createZipHarness() {
  const services = await createFakeServices();
  const context = createThunkContext(services);

  /** Resolves to the chunks that the reader yields. */
  async function readChunks(content, job = { throwIfCancelled() {} }) {
    const file = services.fileService.copyFile({ name: 'archive.zip', content });
    const chunks = [];
    const entries = await listZipEntries(context, file);
    for await (const chunk of readZipEntries(context, job, file, entries)) {
      chunks.push(chunk);
    }
    return chunks;
  }

  /** Resolves to the text of each file, by name. */
  async function readTexts(content) {
    const files = (await readChunks(content)).flat();
    return Object.fromEntries(files.map(file => [file.name, Buffer.from(file.bytes).toString()]));
  }

  async function writeArchive(files) {
    const chunks = [];
    const writer = createZipWriter(context, async bytes => void chunks.push(bytes));
    await writer.addFiles(files);
    await writer.finishArchive();
    return new Uint8Array(Buffer.concat(chunks));
  }

  return { services, readChunks, readTexts, writeArchive };
}

import { encodeStreamIndex, getPartEntryName } from '../../formats/package/encodeRecords';
import type { HistorySection } from '../../formats/package/layout';
import { MAX_CHUNK_BYTES } from '../../models/chunks';
import type { ZipWriter } from '../files/createZipWriter';

/** Await each call before the next. */
type StreamWriter = {
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Writes the last part and the section's index. */
  finishStream(): Promise<void>;
};

/** Cuts a stream into entries of equal size, so a package of 2 GiB has about 2,000 of them. */
export function createStreamWriter(writer: ZipWriter, section: HistorySection): StreamWriter {
  const partNames: string[] = [];
  const part = new Uint8Array(MAX_CHUNK_BYTES);
  let partLength = 0;

  async function writePart(): Promise<void> {
    const name = getPartEntryName(section, partNames.length);
    await writer.addFiles([{ name, bytes: part.slice(0, partLength) }]);
    partNames.push(name);
    partLength = 0;
  }

  return {
    async appendBytes(bytes) {
      let offset = 0;
      while (offset < bytes.length) {
        const piece = bytes.subarray(offset, offset + part.length - partLength);
        part.set(piece, partLength);
        partLength += piece.length;
        offset += piece.length;
        if (partLength === part.length) {
          await writePart();
        }
      }
    },
    async finishStream() {
      if (partLength > 0) {
        await writePart();
      }
      await writer.addFiles([encodeStreamIndex(section, partNames)]);
    },
  };
}

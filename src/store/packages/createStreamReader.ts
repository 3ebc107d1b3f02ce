import { assertSize } from '../../formats/assertSize';
import { concatenateBytes } from '../../formats/concatenateBytes';
import { FormatError, unwrapFormatResult } from '../../formats/FormatError';
import type { HistorySection } from '../../formats/package/layout';
import { MAX_ENTRY_BYTES } from '../../formats/zip/groupEntries';
import type { NamedBytes } from '../../formats/zip/types';
import { splitIntoChunks } from '../../models/chunks';
import type { PackageImport } from './packageImport';

const LINE_FEED = 0x0a;

/** Reads a stream from its start to its end. Results are named after their last part. */
type StreamReader = {
  /** Yields each record's line. Read the record's texts before the next line. */
  readLines(): AsyncGenerator<NamedBytes>;
  /** Yields the next texts, which have `textSizes` bytes, in bounded chunks. */
  readTexts(textSizes: number[]): AsyncGenerator<NamedBytes[]>;
};

export async function createStreamReader(
  { context, reader }: PackageImport,
  { indexEntry }: HistorySection,
): Promise<StreamReader> {
  const unreadPartNames = unwrapFormatResult(
    await context.engineWorker.runTask(
      'parsePackageStreamIndex',
      await reader.readEntry(indexEntry),
    ),
  );
  let partName = indexEntry;
  let unreadBytes: Uint8Array = new Uint8Array(0);

  /** Leaves at least one byte in `unreadBytes`. */
  async function fillBuffer(): Promise<void> {
    while (unreadBytes.length === 0) {
      const nextPartName = unreadPartNames.shift();
      if (nextPartName === undefined) {
        throw new FormatError(`“${partName}” ends too early.`);
      }
      partName = nextPartName;
      unreadBytes = (await reader.readEntry(partName)).bytes;
    }
  }

  // Copying a view between threads would copy its whole buffer, so this returns a copy.
  function takeBytes(maxLength: number): Uint8Array {
    const bytes = unreadBytes.slice(0, maxLength);
    unreadBytes = unreadBytes.subarray(bytes.length);
    return bytes;
  }

  async function readLine(): Promise<NamedBytes> {
    const pieces: Uint8Array[] = [];
    let length = 0;
    let lineFeedIndex = -1;
    while (lineFeedIndex < 0) {
      await fillBuffer();
      lineFeedIndex = unreadBytes.indexOf(LINE_FEED);
      const piece = takeBytes(lineFeedIndex < 0 ? unreadBytes.length : lineFeedIndex + 1);
      pieces.push(piece);
      length += piece.length;
      assertSize(indexEntry, length, MAX_ENTRY_BYTES);
    }
    return { name: partName, bytes: concatenateBytes(pieces) };
  }

  async function readText(sizeBytes: number): Promise<NamedBytes> {
    const pieces: Uint8Array[] = [];
    let length = 0;
    while (length < sizeBytes) {
      await fillBuffer();
      const piece = takeBytes(sizeBytes - length);
      pieces.push(piece);
      length += piece.length;
    }
    return { name: partName, bytes: concatenateBytes(pieces) };
  }

  return {
    async *readLines() {
      while (unreadBytes.length > 0 || unreadPartNames.length > 0) {
        yield await readLine();
      }
    },
    async *readTexts(textSizes) {
      for (const chunkSizes of splitIntoChunks(textSizes, sizeBytes => sizeBytes)) {
        const texts: NamedBytes[] = [];
        for (const sizeBytes of chunkSizes) {
          texts.push(await readText(sizeBytes));
        }
        yield texts;
      }
    },
  };
}

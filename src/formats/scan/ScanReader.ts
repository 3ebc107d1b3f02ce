import { removeGzipExtension } from '../capture/fileNames';
import { isGzip } from '../capture/isGzip';
import type { CaptureOptions } from '../capture/types';
import { type ByteSource, PlainSource } from './ByteSource';
import { GzipSource } from './GzipSource';
import { HeadReader } from './HeadReader';
import { packRecords } from './packRecords';
import { RecordCutter } from './RecordCutter';
import { SliceDecoder } from './SliceDecoder';
import type { ScanChunk, ScanEnding, ScanStep } from './types';

export type ScanReaderSettings = {
  fileName: string;
  sizeBytes: number;
  options: CaptureOptions;
  /** How much of the file's content one step reads. At least 2. */
  sliceBytes: number;
  chunkBytes: number;
};

/** The text that was stored between two offsets of the file. Only the last slice has an `ending`. */
type TextSlice = { text: string; startBytes: number; endBytes: number; ending: ScanEnding | null };

/** Shows the caller that the reader is at work, so that it can stop. */
function createEmptyChunk(fileName: string): ScanChunk {
  const [records] = packRecords([], 0, false);
  return { ...records, fileName, unit: 'line', isHar: false, readBytes: 0, ending: null };
}

/** Turns the bytes of a file into chunks. Its memory does not depend on the size of the file. */
export class ScanReader {
  private readonly settings: ScanReaderSettings;
  private readonly fileName: string;
  private readonly decoder = new SliceDecoder();
  private readonly headReader: HeadReader;
  /** The slices of the head wait here until the format is known. */
  private readonly pendingSlices: TextSlice[] = [];
  private source: ByteSource | null = null;
  private cutter: RecordCutter | null = null;
  private addedBytes = 0;
  private hasRecords = false;

  constructor(settings: ScanReaderSettings) {
    this.settings = settings;
    this.fileName = removeGzipExtension(settings.fileName);
    this.headReader = new HeadReader(this.fileName, settings.options);
  }

  /** Cuts one slice. `bytes` are the next bytes of the file, or none after a step without `needsBytes`. */
  readStep(bytes: Uint8Array): ScanStep {
    const { sliceBytes } = this.settings;
    const source = (this.source ??= isGzip(bytes) ? new GzipSource(sliceBytes) : new PlainSource());
    if (this.cutter === null || this.pendingSlices.length === 0) {
      this.readSlice(source, bytes);
    }
    if (this.cutter === null) {
      const chunks = [createEmptyChunk(this.fileName)];
      return { head: null, chunks, refusal: null, needsBytes: source.needsBytes() };
    }
    const { format, arrayPointers } = this.cutter.plan;
    const [slice] = this.pendingSlices.splice(0, 1);
    return {
      ...this.cutSlice(this.cutter, slice),
      head: { format, arrayPointers, isGzipped: source instanceof GzipSource },
      needsBytes: this.pendingSlices.length === 0 && source.needsBytes(),
    };
  }

  private readSlice(source: ByteSource, addedBytes: Uint8Array): void {
    if (source.needsBytes()) {
      this.addedBytes += addedBytes.length;
      source.addBytes(addedBytes, this.addedBytes === this.settings.sizeBytes);
    }
    const startBytes = source.readBytes;
    const { bytes, ending } = source.readSlice();
    const text = this.decoder.decodeSlice(bytes, ending !== null);
    this.pendingSlices.push({ text, startBytes, endBytes: source.readBytes, ending });
    if (this.cutter === null) {
      const plan = this.headReader.addSlice(text, ending !== null);
      this.cutter = plan && new RecordCutter(plan);
    }
  }

  private cutSlice(cutter: RecordCutter, slice: TextSlice): Pick<ScanStep, 'chunks' | 'refusal'> {
    const { records, ending: textEnding } = cutter.cutSlice(slice.text, slice.ending !== null);
    // A fault of the gzip file is the cause of any fault in its text.
    const ending = slice.ending?.kind === 'complete' ? textEnding : (slice.ending ?? textEnding);
    const isHar = cutter.plan.format === 'har';
    this.hasRecords ||= records.length > 0;
    if (ending !== null && !this.hasRecords) {
      const emptyReason = isHar ? 'It holds no HAR entry.' : 'It holds no record.';
      return { chunks: [], refusal: ending.kind === 'complete' ? emptyReason : ending.reason };
    }
    const groups = packRecords(records, this.settings.chunkBytes, this.decoder.hasInvalidBytes);
    const groupBytes = (slice.endBytes - slice.startBytes) / groups.length;
    const chunks = groups.map((group, index) => ({
      ...group,
      fileName: this.fileName,
      unit: cutter.plan.unit,
      isHar,
      readBytes: Math.round(slice.startBytes + groupBytes * (index + 1)),
      ending: index === groups.length - 1 ? ending : null,
    }));
    return { chunks, refusal: null };
  }
}

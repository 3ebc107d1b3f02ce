import { removeGzipExtension } from '../capture/fileNames';
import { isGzip } from '../capture/isGzip';
import type { CaptureOptions } from '../capture/types';
import { type ByteSource, PlainSource } from './ByteSource';
import type { CutRecord } from './cutting/TextWindow';
import { GzipSource } from './GzipSource';
import { packRecords } from './packRecords';
import { RecordCutter } from './RecordCutter';
import { SliceDecoder } from './SliceDecoder';
import type { ScanChunk, ScanEnding, ScanHead, ScanStep } from './types';

export type ScanReaderSettings = {
  fileName: string;
  sizeBytes: number;
  options: CaptureOptions;
  /** How much of the file's content one step reads. At least 2. */
  sliceBytes: number;
  chunkBytes: number;
};

/** A fault of the gzip file is the cause of any fault in its text. */
function chooseEnding(source: ScanEnding | null, text: ScanEnding | null): ScanEnding | null {
  return source !== null && source.kind !== 'complete' ? source : text;
}

/** Turns the bytes of a file into chunks. Its memory depends on neither the file's size nor its content. */
export class ScanReader {
  private readonly settings: ScanReaderSettings;
  private readonly fileName: string;
  private readonly decoder = new SliceDecoder();
  private readonly cutter: RecordCutter;
  private source: ByteSource | null = null;
  private addedBytes = 0;
  private reportedBytes = 0;
  private hasRecords = false;

  constructor(settings: ScanReaderSettings) {
    this.settings = settings;
    this.fileName = removeGzipExtension(settings.fileName);
    this.cutter = new RecordCutter(this.fileName, settings.options);
  }

  /** `bytes` are the next bytes of the file. They are ignored after a step without `needsBytes`. */
  readStep(bytes: Uint8Array): ScanStep {
    const { sliceBytes, sizeBytes } = this.settings;
    const source = (this.source ??= isGzip(bytes) ? new GzipSource(sliceBytes) : new PlainSource());
    if (source.needsBytes()) {
      this.addedBytes += bytes.length;
      source.addBytes(bytes, this.addedBytes === sizeBytes);
    }
    const slice = source.readSlice();
    const isLastSlice = slice.ending !== null;
    const text = this.decoder.decodeSlice(slice.bytes, isLastSlice);
    const records = this.cutter.addSlice(text, isLastSlice);
    this.hasRecords ||= records.length > 0;

    const ending = chooseEnding(slice.ending, this.cutter.ending);
    const step = { head: this.getHead(), needsBytes: source.needsBytes() };
    if (ending !== null && !this.hasRecords) {
      const refusal = ending.kind === 'complete' ? this.describeEmptyFile() : ending.reason;
      return { ...step, chunks: [], refusal };
    }
    return { ...step, chunks: this.createChunks(records, source.readBytes, ending), refusal: null };
  }

  private getHead(): ScanHead | null {
    const { plan } = this.cutter;
    const isGzipped = this.source instanceof GzipSource;
    return plan && { format: plan.format, arrayPointers: plan.arrayPointers, isGzipped };
  }

  private describeEmptyFile(): string {
    return this.cutter.plan?.format === 'har' ? 'It holds no HAR entry.' : 'It holds no record.';
  }

  private createChunks(
    records: CutRecord[],
    readBytes: number,
    ending: ScanEnding | null,
  ): ScanChunk[] {
    const { plan } = this.cutter;
    const groups = packRecords(records, this.settings.chunkBytes, this.decoder.hasInvalidBytes);
    const startBytes = this.reportedBytes;
    this.reportedBytes = plan === null ? 0 : readBytes;
    const groupBytes = (this.reportedBytes - startBytes) / groups.length;
    return groups.map((group, index) => ({
      ...group,
      fileName: this.fileName,
      unit: plan?.unit ?? 'line',
      isHar: plan?.format === 'har',
      readBytes: Math.round(startBytes + groupBytes * (index + 1)),
      ending: index === groups.length - 1 ? ending : null,
    }));
  }
}

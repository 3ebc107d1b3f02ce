import CRC32 from 'crc-32';
import { type FlateError, FlateErrorCode, Gunzip } from 'fflate';
import { concatenateBytes } from '../concatenateBytes';
import { INFLATE_STEP_BYTES, MAX_INPUT_BYTES_WITHOUT_OUTPUT } from '../inflateLimits';
import { createDataView } from '../zip/records';
import type { ByteSource, SourceSlice } from './ByteSource';
import type { ScanEnding } from './types';

/** RFC 1952, 2.2: the CRC-32 and the size of a member's content. */
const TRAILER_BYTES = 8;

const TRUNCATED: ScanEnding = { kind: 'truncated', reason: 'The gzip file ends too early.' };
const UNREADABLE: ScanEnding = {
  kind: 'damaged',
  reason: 'The gzip file is damaged: the rest of it cannot be decompressed.',
};
const WRONG_CHECKSUM: ScanEnding = {
  kind: 'damaged',
  reason: 'The gzip file is damaged: its checksum is wrong or missing, so records may be altered.',
};

/** Tape archivers append zeros, and some transfers a line break. */
function isPadding(byte: number): boolean {
  return byte === 0x00 || byte === 0x0a || byte === 0x0d;
}

/** Inflates the members of a gzip file in bounded slices, and checks their trailers, as fflate does not. */
export class GzipSource implements ByteSource {
  readBytes = 0;
  private readonly sliceBytes: number;
  private readonly gunzip = new Gunzip(bytes => this.addOutput(bytes));
  /** Starts with bytes that were already read, because a trailer is checked after fflate has passed it. */
  private input: Uint8Array = new Uint8Array(0);
  private inputOffset = 0;
  private isEndOfFile = false;
  private outputs: Uint8Array[] = [];
  private outputBytes = 0;
  private lastProgressOffset = 0;
  private member = { crc32: 0, sizeBytes: 0 };
  private ending: ScanEnding | null = null;

  constructor(sliceBytes: number) {
    this.sliceBytes = sliceBytes;
    this.gunzip.onmember = offset => this.startMember(offset);
  }

  needsBytes(): boolean {
    return !this.hasInput() && this.outputBytes === 0;
  }

  addBytes(bytes: Uint8Array, isEndOfFile: boolean): void {
    const keptBytes = this.input.subarray(-MAX_INPUT_BYTES_WITHOUT_OUTPUT);
    this.input = concatenateBytes([keptBytes, bytes]);
    this.inputOffset = this.readBytes - keptBytes.length;
    this.isEndOfFile = isEndOfFile;
  }

  readSlice(): SourceSlice {
    while (this.ending === null && this.hasInput() && this.outputBytes < this.sliceBytes) {
      this.inflateStep();
    }
    const output = concatenateBytes(this.outputs);
    const rest = output.subarray(this.sliceBytes);
    this.outputs = [rest];
    this.outputBytes = rest.length;
    return {
      bytes: output.subarray(0, this.sliceBytes),
      ending: rest.length === 0 ? this.ending : null,
    };
  }

  private hasInput(): boolean {
    return this.readBytes < this.inputOffset + this.input.length;
  }

  private inflateStep(): void {
    const startOffset = this.readBytes - this.inputOffset;
    const bytes = this.input.subarray(startOffset, startOffset + INFLATE_STEP_BYTES);
    this.readBytes += bytes.length;
    const isLastStep = this.isEndOfFile && !this.hasInput();
    try {
      this.gunzip.push(bytes, isLastStep);
    } catch (error) {
      const isCutOff = (error as FlateError).code === FlateErrorCode.UnexpectedEOF;
      this.ending ??= isCutOff ? TRUNCATED : this.checkLastMember(UNREADABLE);
    }
    if (isLastStep) {
      this.ending ??= this.checkLastMember(WRONG_CHECKSUM);
    } else if (this.readBytes - this.lastProgressOffset > MAX_INPUT_BYTES_WITHOUT_OUTPUT) {
      this.ending ??= UNREADABLE;
    }
  }

  private addOutput(bytes: Uint8Array): void {
    if (bytes.length > 0 && this.ending === null) {
      this.outputs.push(bytes);
      this.outputBytes += bytes.length;
      this.member.crc32 = CRC32.buf(bytes, this.member.crc32);
      this.member.sizeBytes += bytes.length;
      this.lastProgressOffset = this.readBytes;
    }
  }

  private startMember(fileOffset: number): void {
    if (!this.hasTrailerBefore(fileOffset - this.inputOffset)) {
      this.ending ??= WRONG_CHECKSUM;
    }
    this.member = { crc32: 0, sizeBytes: 0 };
    this.lastProgressOffset = this.readBytes;
  }

  /** The file is complete when only padding follows the trailer of the current member. */
  private checkLastMember(failure: ScanEnding): ScanEnding {
    let endOffset = this.input.length;
    while (!this.hasTrailerBefore(endOffset) && isPadding(this.input[endOffset - 1])) {
      endOffset--;
    }
    return this.isEndOfFile && this.hasTrailerBefore(endOffset) ? { kind: 'complete' } : failure;
  }

  private hasTrailerBefore(endOffset: number): boolean {
    const view = createDataView(this.input);
    return (
      endOffset >= TRAILER_BYTES &&
      view.getInt32(endOffset - 8, true) === this.member.crc32 &&
      view.getUint32(endOffset - 4, true) === this.member.sizeBytes % 2 ** 32
    );
  }
}

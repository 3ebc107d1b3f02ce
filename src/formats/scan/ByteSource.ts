import type { ScanEnding } from './types';

export type SourceSlice = {
  bytes: Uint8Array;
  /** Null for every slice but the last. */
  ending: ScanEnding | null;
};

/** Gives the content of a file from the bytes in which it is stored. */
export type ByteSource = {
  /** How many of the added bytes have been read. */
  readonly readBytes: number;
  /** Whether all added bytes have been read. Only then may more be added. */
  needsBytes(): boolean;
  addBytes(bytes: Uint8Array, isEndOfFile: boolean): void;
  readSlice(): SourceSlice;
};

/** For a file that is not compressed. */
export class PlainSource implements ByteSource {
  readBytes = 0;
  private slice: SourceSlice = { bytes: new Uint8Array(0), ending: null };

  needsBytes(): boolean {
    return true;
  }

  addBytes(bytes: Uint8Array, isEndOfFile: boolean): void {
    this.slice = { bytes, ending: isEndOfFile ? { kind: 'complete' } : null };
  }

  readSlice(): SourceSlice {
    this.readBytes += this.slice.bytes.length;
    return this.slice;
  }
}

import type { RecordUnit } from '../../models/scan';
import type { SkippedItem } from '../../models/skippedItems';
import type { CaptureFormat, CaptureSummary, CaptureText } from '../capture/types';

/** `number` counts from 1 in the whole file. */
export type ScanPosition = { unit: RecordUnit; number: number };

/** `text` is not checked: that of a malformed record does not parse. */
export type ScanRecord = CaptureText & { position: ScanPosition };

export type ScanSkip = SkippedItem & { position: ScanPosition };

/** `reason` is text for users. */
export type ScanEnding = { kind: 'complete' } | { kind: 'truncated' | 'damaged'; reason: string };

/** Why a record has no text in its chunk. */
export type CutSkipReason = 'payloadTooLarge' | 'notUtf8';

/** A record's number, and the length of its text in UTF-16 code units. */
export type ChunkIndexEntry = [number: number, content: number | CutSkipReason];

/** Whole records, which `readChunkRecords` reads without the rest of the file. There may be none. */
export type ScanChunk = {
  /** Without `.gz`. */
  fileName: string;
  unit: RecordUnit;
  isHar: boolean;
  /** The texts of the records in UTF-8, without separators. */
  bytes: Uint8Array;
  /** `ChunkIndexEntry[]` as JSON, so that the main thread passes it on without visiting each entry. */
  indexJson: string;
  /** How many bytes of the file, as it is stored, have been read up to here. */
  readBytes: number;
  /** Null for every chunk but the last. */
  ending: ScanEnding | null;
};

/** What the first bytes of a file show. */
export type ScanHead = { format: CaptureFormat; isGzipped: boolean; arrayPointers: string[] };

/** The result of one step of a `ScanReader`. */
export type ScanStep = {
  /** Null until enough of the file has been read. */
  head: ScanHead | null;
  chunks: ScanChunk[];
  /** Why the file gives no record at all, as text for users. It ends the reading. */
  refusal: string | null;
  /** Whether the next step takes the next bytes of the file. Otherwise it takes none. */
  needsBytes: boolean;
};

/** What the options give for the first records of a file. */
export type RecordPreview = Omit<
  CaptureSummary,
  'formats' | 'arrayPointers' | 'convertedFileNames' | 'excessCount'
> & {
  recordCount: number;
  /** The first records, each with the start of its text. */
  samples: { name: string; excerpt: string }[];
};

export type ScanPreview = ScanHead &
  RecordPreview & {
    /** Whether the counts are those of the whole file. */
    isWholeFile: boolean;
    /** Why no scan can start until one of `arrayPointers` is chosen, as text for users. */
    problem: string | null;
  };

import type { NamedBytes } from '../zip/types';
import type { SkipGroup, SkippedItem } from './skippedItems';

export type CaptureFormat = 'lines' | 'har' | 'array' | 'document';

export type HarOptions = {
  bodySide: 'request' | 'response';
  /** Null matches every method. */
  method: string | null;
  /** Null matches every status. */
  status: string | null;
  pathSubstring: string;
};

export type CaptureOptions = {
  /** A valid JSON Pointer to the payload inside each entry. The empty pointer is the entry. */
  envelopePointer: string;
  /** Whether a string at `envelopePointer` that contains a JSON object or array stands for it. */
  decodesJsonStrings: boolean;
  splitsArray: boolean;
  skipsDuplicates: boolean;
  har: HarOptions;
};

/** Consecutive bytes of a picked file or of a file in an archive. */
export type CaptureSlice = {
  fileName: string;
  bytes: Uint8Array;
  isLastSlice: boolean;
  isArchived: boolean;
};

export type CaptureText = { name: string; text: string };

/** A line, an array item, a HAR body or a document. */
export type CaptureEntry = {
  content: CaptureText | SkippedItem;
  /** Where the entry ends in the text of its file. */
  endOffset: number;
  exchange?: { method: string; status: string };
};

export type CaptureChunk = {
  payloads: NamedBytes[];
  /** The part of the current file that has been read, from 0 to 1. */
  readFraction: number;
  /** True once every file added so far has been read. */
  isComplete: boolean;
};

export type ValueCount = { value: string; count: number };

export type CaptureSummary = {
  formats: CaptureFormat[];
  skipGroups: SkipGroup[];
  /** Payloads that were counted but not returned, because the caller had no room for them. */
  excessCount: number;
  /** Entries with a string at the envelope pointer that contains a JSON object or array. */
  jsonStringCount: number;
  /** Of all HAR entries, before filtering. */
  methods: ValueCount[];
  statuses: ValueCount[];
};

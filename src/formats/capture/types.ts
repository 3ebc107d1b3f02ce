import type { HttpExchange } from '../../engine/api/types';
import type { MessageKind } from '../../engine/schema/types';
import type { NamedBytes } from '../zip/types';
import type { SkipGroup, SkippedItem } from '../../models/skippedItems';

export type CaptureFormat = 'lines' | 'values' | 'har' | 'yaml' | 'array' | 'document';

export type Endpoint = { host: string; method: string; pathTemplate: string };

/** Selects only the endpoints with `keys`, or all but those. */
export type EndpointFilter = { mode: 'include' | 'exclude'; keys: string[] };

export type HarOptions = {
  bodySide: MessageKind | 'both';
  /** Null matches every method. */
  method: string | null;
  /** Null matches every status. */
  status: string | null;
  endpoints: EndpointFilter;
};

export type CaptureOptions = {
  /** A valid JSON Pointer to the payload inside each entry. The empty pointer is the entry. */
  envelopePointer: string;
  /** Whether a string at `envelopePointer` that contains a JSON object or array stands for it. */
  decodesJsonStrings: boolean;
  /** Whether a file that is an array gives its items. */
  splitsArray: boolean;
  /** The array whose items a file that is one object gives. Null keeps such a file whole. */
  arrayPointer: string | null;
  skipsDuplicates: boolean;
  /** In an API project, equal bodies of different calls are not duplicates. */
  isForApi: boolean;
  har: HarOptions;
};

/** Consecutive bytes of a picked file or of a file in an archive. */
export type CaptureSlice = {
  fileName: string;
  bytes: Uint8Array;
  isLastSlice: boolean;
  isArchived: boolean;
};

export type CaptureText = { name: string; text: string; exchange?: HttpExchange };

export type CapturePayload = NamedBytes & { exchange?: HttpExchange };

/** One HAR entry. `jsonBodyCount` is 0 when the method or status filter leaves it out. */
export type HarCall = { endpoint: Endpoint; status: string; jsonBodyCount: number };

/** A line, a value, an array item, a HAR body or a document. */
export type CaptureEntry = {
  content: CaptureText | SkippedItem;
  /** Where the entry ends in the text of its file. */
  endOffset: number;
  /** Only the first body of a HAR entry has it, so that the entry counts once. */
  call?: HarCall;
};

export type CaptureChunk = {
  payloads: CapturePayload[];
  /** The part of the current file that has been read, from 0 to 1. */
  readFraction: number;
  /** True once every file added so far has been read. */
  isComplete: boolean;
};

export type ValueCount = { value: string; count: number };

export type EndpointCount = Endpoint & { count: number };

export type CallCounts = {
  /** Of all HAR entries, before filtering. */
  methods: ValueCount[];
  statuses: ValueCount[];
  /** Of the JSON bodies that pass the method and status filters, in order of appearance. */
  endpoints: EndpointCount[];
  /** Such bodies whose endpoints exceed the length of `endpoints`. */
  unlistedBodyCount: number;
};

export type CaptureSummary = CallCounts & {
  formats: CaptureFormat[];
  /** Values for the option `arrayPointer`, from the first file that has any. */
  arrayPointers: string[];
  /** The YAML and JSONC files that gave a payload. */
  convertedFileNames: string[];
  skipGroups: SkipGroup[];
  /** Payloads that were counted but not returned, because the caller had no room for them. */
  excessCount: number;
  /** Entries with a string at the envelope pointer that contains a JSON object or array. */
  jsonStringCount: number;
};

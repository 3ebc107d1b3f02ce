import type { ParseError } from '../json/types';

export type OperationName = 'add' | 'remove' | 'replace' | 'move' | 'copy' | 'test';

/**
 * The extra member with which an inverse restores exact bytes. Other tools ignore it (RFC 6902,
 * section 4). An operation that has it, even an empty one, inserts its value exactly as written.
 */
export type SourceFormatting = {
  /** The position of the added member in its object. */
  index?: number;
  /** The added member's key as it is spelled, with its quotes. */
  key?: string;
  /** The colon and the whitespace around it. */
  colon?: string;
  /** The comma and the whitespace around it. It precedes the child, or follows a first child. */
  comma?: string;
  /** The whitespace before and after a child that is added to an empty container. */
  before?: string;
  after?: string;
  /** The whitespace to leave in a container whose only child is removed. */
  remainder?: string;
  /** The indentation of the last line of a moved value. */
  indentation?: string;
};

/** An operation as it is written. `valueText` is the source text of its `value`. */
export type OperationSource = { path: string; formatting: SourceFormatting | null } & (
  | { op: 'add' | 'replace' | 'test'; from: null; valueText: string }
  | { op: 'move' | 'copy'; from: string; valueText: null }
  | { op: 'remove'; from: null; valueText: null }
);

/** `fromTokens` is empty unless the operation has a `from`. */
export type Operation = OperationSource & { pathTokens: string[]; fromTokens: string[] };

/** Applying a patch never modifies it, so one parsed patch serves any number of documents. */
export type ParsedPatch = { text: string; operations: Operation[] };

/** `operationIndex` is null when the text is not JSON or not an array. */
export type PatchParseError = ParseError & { operationIndex: number | null };

export type PatchParseResult =
  { ok: true; patch: ParsedPatch } | { ok: false; error: PatchParseError };

/** What `path` held before an operation. An insertion into an array overwrites nothing. */
type PreState = { kind: 'absent' } | { kind: 'value'; text: string };

/** `index` counts the user's operations, so the steps that one expands to share it. */
export type OperationRecord = {
  index: number;
  op: OperationName;
  path: string;
  from: string | null;
  preState: PreState;
};

/** The operations of `inverse` are in the order in which they must run. */
export type OperationEffect = { preState: PreState; inverse: OperationSource[] };

/** `failedIndex` is null when no single operation is the cause. `message` is text for users. */
export type PatchFailure = { ok: false; failedIndex: number | null; message: string };

/** `valueText` is clipped for display. */
export type LocatedValue = { pointer: string; valueText: string };

/** `examples` are the first few of `count` values. */
export type DiscardedValues = { count: number; examples: LocatedValue[] };

export type PatchSuccess = {
  ok: true;
  resultText: string;
  /** The plain RFC 6902 patch of this document: the user's text, unless it was expanded. */
  plainPatchText: string;
  inversePatchText: string;
  operations: OperationRecord[];
  /** The values that the result no longer holds in any form. */
  discarded: DiscardedValues;
};

export type PatchResult = PatchSuccess | PatchFailure;

import type { JsonNumber } from './numbers/ExactNumber';

export type { JsonNumber };

/** Test members with `Object.hasOwn` and write them with `setMember`. */
export type JsonObject = { [key: string]: JsonValue };

export type JsonValue = null | boolean | string | JsonNumber | JsonValue[] | JsonObject;

export type JsonType = 'null' | 'boolean' | 'string' | 'number' | 'array' | 'object';

/** Offsets count UTF-16 code units; `endOffset` is exclusive. */
export type SourceRange = { startOffset: number; endOffset: number };

/** Both are 1-based and count code points. CRLF is one line break. */
export type SourcePosition = { line: number; column: number };

/** The position is the offending character. The range is the text to delete or replace. */
export type ParseError = SourcePosition & SourceRange & { message: string };

/** The result of the strict parse at import or save. It is plain data, stored with the payload. */
export type PayloadInspection = {
  parseError: ParseError | null;
  /** True when `JSON.parse` would round a number of this text. */
  hasExactNumbers: boolean;
};

export type ParseResult =
  { ok: true; value: JsonValue; hasExactNumbers: boolean } | { ok: false; error: ParseError };

/** `keyRange` includes the quotes. It is null for an array item and for the root. */
export type SourceLocation = { valueRange: SourceRange; keyRange: SourceRange | null };

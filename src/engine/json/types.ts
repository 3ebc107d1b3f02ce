import type { ExactNumber } from './numbers/ExactNumber';

/** A `number` stands for the decimal that `String` gives for it. Any other decimal is exact. */
export type JsonNumber = number | ExactNumber;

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

export type TokenKind = 'key' | 'string' | 'number' | 'literal' | 'punctuation' | 'invalid';

export type SourceToken = SourceRange & { kind: TokenKind };

/** One line of a short, clipped view of a document. */
export type ExcerptLine = {
  lineNumber: number;
  text: string;
  mark: 'none' | 'error' | 'removed' | 'added';
};

export type ParsedJson = { value: JsonValue; hasExactNumbers: boolean };

export type ParseResult = ({ ok: true } & ParsedJson) | { ok: false; error: ParseError };

/** `keyRange` includes the quotes. It is null for an array item and for the root. */
export type SourceLocation = { valueRange: SourceRange; keyRange: SourceRange | null };

/** A member or an item. `key` is unescaped, and null for an item. */
export type SourceChild = SourceLocation & { key: string | null };

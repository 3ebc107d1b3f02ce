/** Offsets count UTF-16 code units; `endOffset` is exclusive. */
export type SourceRange = { startOffset: number; endOffset: number };

/** Both are 1-based and count code points. CRLF is one line break. */
export type SourcePosition = { line: number; column: number };

/** The position is the offending character. The range is the text that an editor marks. */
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

import { MAX_NESTING_DEPTH } from '../../limits';
import type { ParseResult } from '../types';
import { parseNatively } from './parseNatively';
import { parseWithScanner } from './parseWithScanner';

/** In a long text, the scanner reads only about this many code units around an error. */
const RUN_LENGTH = 32_768;

/** Parses RFC 8259 strictly: a duplicate key, a lone surrogate and a BOM are errors too. */
export function parseJson(text: string): ParseResult {
  return parseJsonToDepth(text, MAX_NESTING_DEPTH);
}

/** For a format that wraps documents, and so needs more levels than a document may have. */
export function parseJsonToDepth(text: string, maxDepth: number): ParseResult {
  const parsed = parseNatively(text, maxDepth);
  return parsed
    ? { ok: true, value: parsed.value, hasExactNumbers: parsed.hasExactNumbers }
    : parseWithScanner(text, maxDepth, RUN_LENGTH);
}

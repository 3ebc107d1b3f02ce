import { MAX_NESTING_DEPTH } from '../../limits';
import type { ParseResult } from '../types';
import { parseNatively } from './parseNatively';
import { parseWithScanner } from './parseWithScanner';

/** Parses RFC 8259 strictly: a duplicate key, a lone surrogate and a BOM are errors too. */
export function parseJson(text: string): ParseResult {
  return parseJsonToDepth(text, MAX_NESTING_DEPTH);
}

/** For a format that wraps documents, and so needs more levels than a document may have. */
export function parseJsonToDepth(text: string, maxDepth: number): ParseResult {
  return parseNatively(text, maxDepth) ?? parseWithScanner(text, maxDepth);
}

import type { ParsedJson } from '../types';
import { parseNatively } from './parseNatively';
import { findNextDepthChange, isOpeningBracket } from './scanner';

/** Consecutive members or items, as an object or an array. `length` is that of their text. */
export type ParsedRun = ParsedJson & { length: number };

/** Guesses where the last complete child in `text` ends. A wrong guess does not parse. */
function findRunEnd(text: string): number {
  let lastOuterOffset = 0;
  let depth = 0;
  let offset = findNextDepthChange(text, 0);
  while (offset < text.length) {
    lastOuterOffset = depth === 0 ? offset : lastOuterOffset;
    depth += isOpeningBracket(text[offset]) ? 1 : -1;
    if (depth < 0) {
      return offset;
    }
    offset = findNextDepthChange(text, offset + 1);
  }
  return Math.max(text.lastIndexOf(',', depth === 0 ? text.length : lastOuterOffset), 0);
}

/**
 * Parses natively the children with which `text` starts, inside `brackets`. `maxDepth` counts their
 * container. Returns null unless it can prove at least one child valid.
 */
export function parseRun(text: string, brackets: '{}' | '[]', maxDepth: number): ParsedRun | null {
  const runText = text.slice(0, findRunEnd(text));
  const parsed =
    runText.trim() === '' ? null : parseNatively(brackets[0] + runText + brackets[1], maxDepth);
  return parsed && { ...parsed, length: runText.length };
}

import { getWordKind } from './getWordKind';
import { parseNumber } from './numbers';
import type { JsonObject, JsonValue } from './types';

const ESCAPED_SURROGATE = /\\u[dD][89a-fA-F]/;

// A number that a double could round (16 digits or an exponent), or that is malformed in a way that
// some versions of Hermes accept (`1.`, `-.5`, `-01`). A match inside a string only costs time.
const UNUSUAL_NUMBER =
  /[:,[][ \n\r\t]*((?:[-\d.]{16}|-[.0]|-?\d+(?:\.(?!\d)|(?:\.\d+)?[eE]))[-+\d.eE]*)(?=[\s,\]}])/g;

/** Counts the members of all objects in `container`. Returns NaN when it is nested too deeply. */
function countMembers(container: JsonObject | JsonValue[], remainingDepth: number): number {
  if (remainingDepth === 0) {
    return NaN;
  }
  const children = Array.isArray(container) ? container : Object.values(container);
  let memberCount = children === container ? 0 : children.length;
  for (let index = 0; index < children.length; index++) {
    const child = children[index];
    if (typeof child === 'object' && child !== null) {
      memberCount += countMembers(child as JsonObject, remainingDepth - 1);
    }
  }
  return memberCount;
}

/** Counts the colons that could follow a key, which is never less than the number of keys. */
function countKeyColons(text: string): number {
  let colonCount = 0;
  for (let offset = text.indexOf(':'); offset !== -1; offset = text.indexOf(':', offset + 1)) {
    let previousOffset = offset - 1;
    while (text[previousOffset] <= ' ') {
      previousOffset--;
    }
    // A quote after exactly one backslash is inside a string.
    if (
      text[previousOffset] === '"' &&
      (text[previousOffset - 1] !== '\\' || text[previousOffset - 2] === '\\')
    ) {
      colonCount++;
    }
  }
  return colonCount;
}

function hasOnlyPlainNumbers(text: string): boolean {
  UNUSUAL_NUMBER.lastIndex = 0;
  for (let match = UNUSUAL_NUMBER.exec(text); match; match = UNUSUAL_NUMBER.exec(text)) {
    if (getWordKind(match[1]) !== 'number' || typeof parseNumber(match[1]) !== 'number') {
      return false;
    }
  }
  return true;
}

function hasSurrogateRisk(text: string): boolean {
  return !text.isWellFormed() || (text.includes('\\u') && ESCAPED_SURROGATE.test(text));
}

/**
 * The fast path: returns the result of `JSON.parse` when native scans prove that the strict parser
 * would return the same object or array. Returns null when they do not, even if the text is valid.
 */
export function parseNatively(text: string, maxDepth: number): JsonObject | JsonValue[] | null {
  let value;
  try {
    value = JSON.parse(text);
  } catch {
    return null;
  }
  const isProven =
    typeof value === 'object' &&
    value !== null &&
    // JSON.parse keeps one member for a duplicate key, which makes the counts differ.
    countMembers(value, maxDepth) === countKeyColons(text) &&
    !hasSurrogateRisk(text) &&
    hasOnlyPlainNumbers(text);
  return isProven ? value : null;
}

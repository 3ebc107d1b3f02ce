// `JSON.parse` rounds numbers, so those that must stay exact pass through it as marked strings.

import { ExactNumber } from '../numbers/ExactNumber';
import { parseNumber } from '../numbers/numbers';
import type { JsonObject, JsonValue } from '../types';
import { setMember } from '../values/setMember';
import { getWordKind } from './scanner';

// Each pattern matches how a number starts.
const LONG_NUMBER = /[-\d.]{16}/;
const NUMBER_WITH_EXPONENT = /-?\d+(?:\.\d+)?[eE]/;
/** Some versions of Hermes accept `1.`, `-.5` and `-01`. */
const POSSIBLY_MALFORMED_NUMBER = /-?\d+\.(?!\d)|-[.0]/;

const UNUSUAL_START = [LONG_NUMBER, NUMBER_WITH_EXPONENT, POSSIBLY_MALFORMED_NUMBER]
  .map(pattern => pattern.source)
  .join('|');

/** Captures the punctuation before such a number, and the number. It can match inside a string. */
const UNUSUAL_NUMBERS = new RegExp(
  `([:,[][ \\n\\r\\t]*)(?=[-\\d])((?:${UNUSUAL_START})[-+\\d.eE]*)(?=\\s*[,\\]}])`,
  'g',
);

const UNUSUAL_NUMBER_AT_OFFSET = new RegExp(UNUSUAL_START, 'y');

/** Whether a number that `markExactNumbers` examines starts at `offset`. */
export function isUnusualNumber(text: string, offset: number): boolean {
  UNUSUAL_NUMBER_AT_OFFSET.lastIndex = offset;
  return UNUSUAL_NUMBER_AT_OFFSET.test(text);
}

/** No valid string starts with a lone surrogate, so a string that does stands for a number. */
const NUMBER_MARKER = '\udc00';

/**
 * Turns each number that `JSON.parse` would round into a marked string. A malformed number, and a
 * match inside a string, leave a backslash outside any string, which makes `JSON.parse` throw.
 */
export function markExactNumbers(text: string): string {
  return text.replace(UNUSUAL_NUMBERS, (match: string, prefix: string, numberText: string) => {
    if (getWordKind(numberText) !== 'number') {
      return `${prefix}\\?`;
    }
    return typeof parseNumber(numberText) === 'number' ? match : `${prefix}"\\udc00${numberText}"`;
  });
}

/** Replaces the marked strings in `value` with exact numbers. */
function restoreExactNumbers(value: JsonValue): JsonValue {
  if (typeof value === 'string') {
    return value[0] === NUMBER_MARKER ? new ExactNumber(value.slice(1)) : value;
  }
  if (Array.isArray(value)) {
    for (let index = 0; index < value.length; index++) {
      value[index] = restoreExactNumbers(value[index]);
    }
  } else if (typeof value === 'object' && value !== null) {
    const object = value as JsonObject;
    for (const key in object) {
      const member = object[key];
      const restoredMember = restoreExactNumbers(member);
      if (restoredMember !== member) {
        setMember(object, key, restoredMember);
      }
    }
  }
  return value;
}

/** Parses a result of `markExactNumbers`. Returns null when `JSON.parse` refuses it. */
export function parseMarkedText(markedText: string): JsonValue | null {
  try {
    return restoreExactNumbers(JSON.parse(markedText));
  } catch {
    return null;
  }
}

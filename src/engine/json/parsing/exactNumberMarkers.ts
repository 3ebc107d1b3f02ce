// `JSON.parse` rounds numbers, so those that must stay exact pass through it as marked strings.

import { ExactNumber } from '../numbers/ExactNumber';
import { isSameDecimal } from '../numbers/numbers';
import type { JsonObject, JsonValue } from '../types';
import { setMember } from '../values/setMember';
import { getWordKind } from './scanner';

// A number that a double could round (16 digits or an exponent), or that is malformed in a way that
// some versions of Hermes accept (`1.`, `-.5`, `-01`). It can also match inside a string.
const UNUSUAL_NUMBER =
  /([:,[][ \n\r\t]*)(?=[-\d])((?:[-\d.]{16}|-[.0]|-?\d+(?:\.(?!\d)|(?:\.\d+)?[eE]))[-+\d.eE]*)(?=\s*[,\]}])/;
const UNUSUAL_NUMBERS = new RegExp(UNUSUAL_NUMBER.source, 'g');

/** No valid string starts with a lone surrogate, so a string that does stands for a number. */
const NUMBER_MARKER = '\udc00';

/** Returns the first number that `markExactNumbers` would examine. */
export function findUnusualNumber(text: string): string | null {
  return UNUSUAL_NUMBER.exec(text)?.[2] ?? null;
}

/**
 * Turns each number that `JSON.parse` would round into a marked string. A malformed number, and a
 * match inside a string, leave a backslash outside any string, which makes `JSON.parse` throw.
 */
export function markExactNumbers(text: string): string {
  return text.replace(UNUSUAL_NUMBERS, (match: string, prefix: string, numberText: string) => {
    const doubleText = String(Number(numberText));
    if (doubleText === numberText) {
      return match;
    }
    if (getWordKind(numberText) !== 'number') {
      return `${prefix}\\?`;
    }
    return isSameDecimal(numberText, doubleText) ? match : `${prefix}"\\udc00${numberText}"`;
  });
}

/** Replaces the marked strings in `value` with exact numbers. */
export function restoreExactNumbers(value: JsonValue): JsonValue {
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

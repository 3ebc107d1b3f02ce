import { parseJson } from '../json/parsing/parseJson';
import type { JsonValue } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import { quoteText } from '../text/clipText';

const WHITESPACE = /^[ \n\r\t]*$/;

const TEXT_PATTERNS = new Map([
  ['colon', /^[ \n\r\t]*:[ \n\r\t]*$/],
  ['comma', /^[ \n\r\t]*,[ \n\r\t]*$/],
  ['before', WHITESPACE],
  ['after', WHITESPACE],
  ['remainder', WHITESPACE],
  ['indentation', /^[ \t]*$/],
]);

function isSpellingOfKey(spelling: string, key: string | undefined): boolean {
  if (spelling === JSON.stringify(key)) {
    return true;
  }
  const result = parseJson(spelling);
  return result.ok && result.value === key && spelling === spelling.trim();
}

function isValidMember(name: string, value: JsonValue, key: string | undefined): boolean {
  if (name === 'index') {
    return typeof value === 'number' && Number.isInteger(value) && value >= 0;
  }
  if (typeof value !== 'string') {
    return false;
  }
  return name === 'key'
    ? isSpellingOfKey(value, key)
    : (TEXT_PATTERNS.get(name)?.test(value) ?? false);
}

/**
 * Returns a message unless `formatting` is a SourceFormatting that cannot change a value. `key` is
 * the last token of the operation's path.
 */
export function findFormattingProblem(
  formatting: JsonValue,
  key: string | undefined,
): string | null {
  if (!isJsonObject(formatting)) {
    return '"sourceFormatting" must be an object';
  }
  const name = Object.keys(formatting).find(
    memberName => !isValidMember(memberName, formatting[memberName], key),
  );
  return name === undefined ? null : `"sourceFormatting" has an invalid ${quoteText(name)}`;
}

import { parseJson } from '../json/parsing/parseJson';
import type { JsonObject, JsonValue } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import { isAncestor, parsePointer } from '../pointer/parsePointer';
import { quoteText } from '../text/clipText';
import { MOVE_INTO_DESCENDANT_MESSAGE } from './moveValue';
import type { Operation, SourceFormatting } from './types';

/** `member` is the member of the operation at fault, or null for the operation as a whole. */
export type OperationProblem = { message: string; member: string | null };

type Pointer = { text: string; tokens: string[] };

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
function findFormattingProblem(formatting: JsonValue, key: string | undefined): string | null {
  if (!isJsonObject(formatting)) {
    return '"sourceFormatting" must be an object';
  }
  const name = Object.keys(formatting).find(
    memberName => !isValidMember(memberName, formatting[memberName], key),
  );
  return name === undefined ? null : `"sourceFormatting" has an invalid ${quoteText(name)}`;
}

function readPointer(object: JsonObject, member: 'path' | 'from'): Pointer | OperationProblem {
  const text = object[member];
  if (typeof text !== 'string') {
    return {
      member,
      message: `"${member}" ${text === undefined ? 'is missing' : 'must be a string'}`,
    };
  }
  const tokens = parsePointer(text);
  if (tokens) {
    return { text, tokens };
  }
  const rule = text[0] === '/' ? 'may have ~ only in ~0 or ~1' : 'must be empty or start with /';
  return { member, message: `"${member}" ${rule}` };
}

/** Validates one operation (RFC 6902, section 4). `valueText` is the source text of its `value`. */
export function readOperation(
  object: JsonValue,
  valueText: string | undefined,
): Operation | OperationProblem {
  if (!isJsonObject(object)) {
    return { member: null, message: 'An operation must be an object' };
  }
  const { op, sourceFormatting } = object;
  if (op === undefined) {
    return { member: 'op', message: '"op" is missing' };
  }
  const destination = readPointer(object, 'path');
  if ('message' in destination) {
    return destination;
  }
  const { text: path, tokens: pathTokens } = destination;
  if (sourceFormatting !== undefined) {
    const message = findFormattingProblem(sourceFormatting, pathTokens[pathTokens.length - 1]);
    if (message !== null) {
      return { member: 'sourceFormatting', message };
    }
  }
  const formatting = (sourceFormatting ?? null) as SourceFormatting | null;

  if (op === 'add' || op === 'replace' || op === 'test') {
    return valueText === undefined
      ? { member: 'value', message: '"value" is missing' }
      : { op, path, pathTokens, from: null, fromTokens: [], valueText, formatting };
  }
  if (op === 'remove') {
    return path === ''
      ? { member: 'path', message: 'The root cannot be removed' }
      : { op, path, pathTokens, from: null, fromTokens: [], valueText: null, formatting };
  }
  if (op !== 'move' && op !== 'copy') {
    return { member: 'op', message: '"op" must be add, remove, replace, move, copy or test' };
  }
  const source = readPointer(object, 'from');
  if ('message' in source) {
    return source;
  }
  const { text: from, tokens: fromTokens } = source;
  return op === 'move' && isAncestor(fromTokens, pathTokens)
    ? { member: 'path', message: MOVE_INTO_DESCENDANT_MESSAGE }
    : { op, path, pathTokens, from, fromTokens, valueText: null, formatting };
}

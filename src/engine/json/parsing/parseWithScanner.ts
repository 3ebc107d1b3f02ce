import { quoteText } from '../../text/clipText';
import { parseNumber } from '../numbers/numbers';
import type { JsonObject, JsonValue, ParseResult } from '../types';
import { setMember } from '../values/setMember';
import { getSourcePosition } from './getSourcePosition';
import { decodeString, findClosingQuote, getWordKind, skipWhitespace, skipWord } from './scanner';
import {
  createProblem,
  describeInvalidValue,
  describeUnexpectedText,
  findStringProblem,
  type SyntaxProblem,
  TRAILING_COMMA_MESSAGE,
} from './syntaxErrors';

type Cursor = { text: string; offset: number; maxDepth: number; hasExactNumbers: boolean };

const VALUE_START = /^(?:[{["\d-]|true|false|null)/;

/** Unwinds the recursive descent. It never leaves this module. */
class ParseFailure {
  readonly problem: SyntaxProblem;

  constructor(problem: SyntaxProblem) {
    this.problem = problem;
  }
}

function throwUnexpectedText({ text, offset }: Cursor, defaultMessage: string): never {
  throw new ParseFailure(describeUnexpectedText(text, offset, defaultMessage));
}

/** A value at the cursor is correct and only lacks the separator before it, so it is not marked. */
function throwMissingSeparator(cursor: Cursor, message: string): never {
  const { text, offset } = cursor;
  if (VALUE_START.test(text.slice(offset))) {
    throw new ParseFailure(createProblem(message, offset, offset));
  }
  return throwUnexpectedText(cursor, message);
}

/** Skips whitespace and returns the character that follows it. */
function peekCharacter(cursor: Cursor): string | undefined {
  cursor.offset = skipWhitespace(cursor.text, cursor.offset);
  return cursor.text[cursor.offset];
}

function consumeCharacter(cursor: Cursor, character: string): boolean {
  if (peekCharacter(cursor) !== character) {
    return false;
  }
  cursor.offset++;
  return true;
}

function readString(cursor: Cursor): string {
  const { text, offset } = cursor;
  const quoteOffset = findClosingQuote(text, offset);
  const content = text.slice(offset + 1, quoteOffset === -1 ? text.length : quoteOffset);
  const problem = findStringProblem(content, offset + 1);
  if (problem) {
    throw new ParseFailure(problem);
  }
  if (quoteOffset === -1) {
    throw new ParseFailure(createProblem('String is not closed', text.length, text.length));
  }
  cursor.offset = quoteOffset + 1;
  return decodeString(text, offset, cursor.offset);
}

function readWord(cursor: Cursor): JsonValue {
  const { text, offset } = cursor;
  cursor.offset = skipWord(text, offset);
  const word = text.slice(offset, cursor.offset);
  const kind = getWordKind(word);
  if (kind === 'invalid') {
    throw new ParseFailure(describeInvalidValue(text, offset));
  }
  if (kind === 'literal') {
    return word === 'null' ? null : word === 'true';
  }
  const number = parseNumber(word);
  cursor.hasExactNumbers ||= typeof number !== 'number';
  return number;
}

/** Consumes what follows a child. Returns true after a comma and false after `closingBracket`. */
function readSeparator(cursor: Cursor, closingBracket: string): boolean {
  if (consumeCharacter(cursor, ',')) {
    const commaEnd = cursor.offset;
    if (peekCharacter(cursor) === closingBracket) {
      throw new ParseFailure(createProblem(TRAILING_COMMA_MESSAGE, commaEnd - 1, commaEnd));
    }
    return true;
  }
  if (!consumeCharacter(cursor, closingBracket)) {
    throwMissingSeparator(cursor, `Expected a comma or ${closingBracket}`);
  }
  return false;
}

function readKey(cursor: Cursor, object: JsonObject): string {
  if (peekCharacter(cursor) !== '"') {
    throwUnexpectedText(cursor, 'Expected a key in double quotes');
  }
  const startOffset = cursor.offset;
  const key = readString(cursor);
  if (Object.hasOwn(object, key)) {
    const problem = createProblem(`Duplicate key ${quoteText(key)}`, startOffset, cursor.offset);
    throw new ParseFailure({ ...problem, offset: cursor.offset - 1 });
  }
  if (!consumeCharacter(cursor, ':')) {
    throwMissingSeparator(cursor, 'Expected a colon after the key');
  }
  const character = peekCharacter(cursor);
  if (character === ',' || character === '}') {
    throw new ParseFailure(createProblem('Expected a value', cursor.offset, cursor.offset));
  }
  return key;
}

function readObject(cursor: Cursor, depth: number): JsonObject {
  const object: JsonObject = {};
  if (!consumeCharacter(cursor, '}')) {
    do {
      setMember(object, readKey(cursor, object), readValue(cursor, depth));
    } while (readSeparator(cursor, '}'));
  }
  return object;
}

function readArray(cursor: Cursor, depth: number): JsonValue[] {
  const items: JsonValue[] = [];
  if (!consumeCharacter(cursor, ']')) {
    do {
      items.push(readValue(cursor, depth));
    } while (readSeparator(cursor, ']'));
  }
  return items;
}

/** `depth` is the number of containers around the value. */
function readValue(cursor: Cursor, depth: number): JsonValue {
  const character = peekCharacter(cursor);
  if (character === '"') {
    return readString(cursor);
  }
  if (character !== '{' && character !== '[') {
    return readWord(cursor);
  }
  if (depth === cursor.maxDepth) {
    throwUnexpectedText(cursor, `Nesting reaches ${depth + 1} levels; the limit is ${depth}`);
  }
  cursor.offset++;
  return character === '{' ? readObject(cursor, depth + 1) : readArray(cursor, depth + 1);
}

function readDocument(cursor: Cursor): JsonValue {
  if (peekCharacter(cursor) === undefined) {
    throw new ParseFailure(createProblem('The text is empty', 0, 0));
  }
  const value = readValue(cursor, 0);
  if (peekCharacter(cursor) === undefined) {
    return value;
  }
  const remainingText = cursor.text.slice(cursor.offset);
  if (/^,\s*$/.test(remainingText)) {
    throwUnexpectedText(cursor, TRAILING_COMMA_MESSAGE);
  }
  if (VALUE_START.test(remainingText.replace(/^,\s*/, ''))) {
    const message = 'Several values; a document holds only one';
    throw new ParseFailure(createProblem(message, cursor.offset, cursor.text.length));
  }
  return throwUnexpectedText(cursor, 'Unexpected text after the value');
}

function describeFailure(failure: unknown, { offset }: Cursor): SyntaxProblem {
  if (failure instanceof ParseFailure) {
    return failure.problem;
  }
  // Hermes holds at most 196,607 members in one object.
  if (failure instanceof RangeError) {
    return createProblem('An object has more members than this device can hold', offset, offset);
  }
  throw failure;
}

/** The reference parser: it decides every text, and locates the first error. */
export function parseWithScanner(text: string, maxDepth: number): ParseResult {
  const cursor = { text, offset: 0, maxDepth, hasExactNumbers: false };
  try {
    const value = readDocument(cursor);
    return { ok: true, value, hasExactNumbers: cursor.hasExactNumbers };
  } catch (failure) {
    const { offset, ...markedRange } = describeFailure(failure, cursor);
    return { ok: false, error: { ...getSourcePosition(text, offset), ...markedRange } };
  }
}

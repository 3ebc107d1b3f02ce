import { quoteText } from '../../text/clipText';
import type { SourceRange } from '../types';
import { skipWord } from './scanner';

/**
 * `offset` is the offending character. The range is the text to delete or replace, which an editor
 * marks and selects. It is empty where something is missing.
 */
export type SyntaxProblem = SourceRange & { offset: number; message: string };

// `findRepair` recognizes stored errors by these messages, so they must not change.
export const BOM_MESSAGE = 'Byte order mark (BOM) is not allowed';
export const COMMENT_MESSAGE = 'Comments are not allowed';
export const TRAILING_COMMA_MESSAGE = 'Trailing comma';

/** Causes that the offending text identifies, whatever was expected there. The match is marked. */
const KNOWN_CAUSES: [RegExp, string][] = [
  [/^\ufeff/, BOM_MESSAGE],
  [/^[“”„‘’]/, 'Curly quotes are not allowed; use straight double quotes'],
  [/^'/, 'Single quotes are not allowed; use double quotes'],
  [/^(?:(?:\/\/|#).*|\/\*(?:[^]*?\*\/)?)/, COMMENT_MESSAGE],
  [/^[\u00a0\u2007\u202f]/, 'Non-breaking space is not allowed; use an ordinary space'],
  [/^[-+]?NaN\b/, 'NaN is not a JSON number'],
  [/^[-+]?Infinity\b/, 'Infinity is not a JSON number'],
];

const INVISIBLE_CHARACTER = /^(?:[^ -~\u00ae-\uffff]|[\u1680\u2000-\u200f\u2028-\u206f\u3000])/;

const VALID_NUMBER_PREFIX = /^-?(?:(?:0|[1-9]\d*)(?:\.(?!\d)|(?:\.\d+)?(?:[eE][-+]?\d*)?))?/;

/** A backslash, a control character or a surrogate. */
const SPECIAL_CHARACTER = /[^ -[\]-\ud7ff\ue000-\uffff]/;

// Valid escapes and surrogate pairs match first, so that the group captures only what is invalid.
const STRING_SPECIAL = new RegExp(
  [
    /\\["\\/bfnrt]/,
    /\\u[dD][89abAB][\da-fA-F]{2}\\u[dD][c-fC-F][\da-fA-F]{2}/,
    /\\u(?![dD][89a-fA-F])[\da-fA-F]{4}/,
    /[\ud800-\udbff][\udc00-\udfff]/,
    new RegExp(`(\\\\u[\\da-fA-F]{0,4}|\\r\\n|${SPECIAL_CHARACTER.source})`),
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

export function createProblem(message: string, offset: number, endOffset: number): SyntaxProblem {
  return { message, offset, startOffset: offset, endOffset };
}

function formatCodeUnit(character: string): string {
  return `U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
}

/** Names the cause when the text at `offset` shows one, and uses `defaultMessage` otherwise. */
export function describeUnexpectedText(
  text: string,
  offset: number,
  defaultMessage: string,
): SyntaxProblem {
  if (offset >= text.length) {
    return createProblem(`Unexpected end of text. ${defaultMessage}`, offset, offset);
  }
  const remainingText = text.slice(offset);
  for (const [pattern, message] of KNOWN_CAUSES) {
    const match = pattern.exec(remainingText);
    if (match) {
      return createProblem(message, offset, offset + match[0].length);
    }
  }
  if (INVISIBLE_CHARACTER.test(remainingText)) {
    return createProblem(
      `Invisible character ${formatCodeUnit(remainingText)}`,
      offset,
      offset + 1,
    );
  }
  return createProblem(defaultMessage, offset, Math.max(skipWord(text, offset), offset + 1));
}

/** Describes text that stands where a value must, and is not one. */
export function describeInvalidValue(text: string, offset: number): SyntaxProblem {
  const word = text.slice(offset, skipWord(text, offset));
  if (/^(?:-(?!Infinity|NaN)|[-+.]?\d)/.test(word)) {
    const message = /^-?0\d/.test(word)
      ? 'Leading zeros are not allowed'
      : `Invalid number ${quoteText(word)}`;
    const validLength = VALID_NUMBER_PREFIX.exec(word)?.[0].length ?? 0;
    return {
      ...createProblem(message, offset, offset + word.length),
      offset: offset + validLength,
    };
  }
  const message = word === '' ? 'Expected a value' : `Expected a value, not ${quoteText(word)}`;
  return describeUnexpectedText(text, offset, message);
}

function describeInvalidCharacters(characters: string, offset: number): SyntaxProblem {
  const endOffset = offset + characters.length;
  if (characters.length === '\\ud800'.length || characters >= '\ud800') {
    return createProblem('Lone surrogate: half of a character is missing', offset, endOffset);
  }
  if (characters[0] === '\\') {
    const message = 'Invalid escape; write a backslash as \\\\';
    return { ...createProblem(message, offset, endOffset), offset: endOffset };
  }
  if (/^[\r\n]/.test(characters)) {
    return createProblem('Line break in a string; close the string or use \\n', offset, endOffset);
  }
  const name = characters === '\t' ? 'Tab' : `Control character ${formatCodeUnit(characters)}`;
  return createProblem(`${name} in a string must be escaped`, offset, endOffset);
}

/** Checks the text between the quotes of a string. `contentOffset` is its offset in the document. */
export function findStringProblem(content: string, contentOffset: number): SyntaxProblem | null {
  if (!SPECIAL_CHARACTER.test(content)) {
    return null;
  }
  STRING_SPECIAL.lastIndex = 0;
  for (let match = STRING_SPECIAL.exec(content); match; match = STRING_SPECIAL.exec(content)) {
    if (match[1] !== undefined) {
      return describeInvalidCharacters(match[1], contentOffset + match.index);
    }
  }
  return null;
}

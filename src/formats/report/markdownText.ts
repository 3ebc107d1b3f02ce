import { formatCount } from '../../models/formatCount';
import { formatPointerLabel } from '../../models/labels';

// Backslash escapes do not stop GitHub from creating autolinks, mentions and issue references. A
// code span does. Callers keep this text out of tables, where renderers disagree about `\|`, and
// never begin a line with it.

/** Control characters, line separators and the characters that reorder bidirectional text. */
// eslint-disable-next-line no-control-regex
const INVISIBLE_CHARACTER_PATTERN = /[\x00-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069\ufeff]/g;

/** Words, short numbers and comparison operators, which no renderer treats as markup. */
const PLAIN_WORD_PATTERN = /^(?:(?:[A-Za-z]+|-?\d{1,6}(?:\.\d{1,6})?)[,.]?|[<>]=?|[≤≥])$/;

/** A word of any script, with inner apostrophes or hyphens and the punctuation of a sentence. */
const SENTENCE_WORD_PATTERN =
  /^[("“‘]?(?:[A-Za-z\u00c0-\u1fff\u3001-\ud7a3](?:['’-](?=[A-Za-z]))?)+[)"”’]?[,.;:!?]?$/;

export function formatCodeSpan(text: string): string {
  const visibleText = text.replace(INVISIBLE_CHARACTER_PATTERN, escapeCharacter) || ' ';
  const backtickRuns: string[] = visibleText.match(/`+/g) ?? [];
  const fence = '`'.repeat(backtickRuns.reduce((max, run) => Math.max(max, run.length), 0) + 1);
  // CommonMark 6.1 removes one space from both ends, unless the span has only spaces.
  const padding = /^[ `]|[ `]$/.test(visibleText) && /[^ ]/.test(visibleText) ? ' ' : '';
  return fence + padding + visibleText + padding + fence;
}

/** Keeps the plain words at both ends of `text` as prose and puts the rest in one code span. */
export function formatProse(text: string): string {
  const words = text.split(' ');
  let startIndex = 0;
  let endIndex = words.length;
  while (startIndex < endIndex && PLAIN_WORD_PATTERN.test(words[startIndex])) {
    startIndex += 1;
  }
  if (startIndex === endIndex) {
    return text;
  }
  while (PLAIN_WORD_PATTERN.test(words[endIndex - 1])) {
    endIndex -= 1;
  }
  const codeSpan = formatCodeSpan(words.slice(startIndex, endIndex).join(' '));
  return words.slice(0, startIndex).concat(codeSpan, words.slice(endIndex)).join(' ');
}

/** For what the user wrote, such as a reason: only the words that could be markup become code. */
export function formatSentence(text: string): string {
  const words = text.split(/\s+/).filter(word => word !== '');
  // A number or an operator at the start of a line would begin a list or a quotation.
  const isProse = (word: string, index: number): boolean =>
    SENTENCE_WORD_PATTERN.test(word) || (index > 0 && PLAIN_WORD_PATTERN.test(word));
  return words.map((word, index) => (isProse(word, index) ? word : formatCodeSpan(word))).join(' ');
}

export function formatPointerSpan(pointer: string): string {
  return pointer === '' ? formatPointerLabel(pointer) : formatCodeSpan(pointer);
}

/** Returns the lines of a list of `totalCount` items, of which `items` are the first. */
export function formatPartialList(items: string[], totalCount: number): string[] {
  const lines = items.map(item => `- ${item}`);
  const omittedCount = totalCount - items.length;
  return omittedCount === 0 ? lines : [...lines, `- and ${formatCount(omittedCount)} more`];
}

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

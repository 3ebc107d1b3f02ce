import { countCommonPrefix } from '../collections';

const MIN_LENGTH_FOR_LETTER_EDIT = 5;

/**
 * A separator between digits is significant: `1.10` is not `11.0`. So is a `-` or `.` that does not
 * join two words, because it is a sign or a decimal point: `-1`, `A-`, `.5`.
 */
const SEPARATOR = /[_ ](?!\d)|(?<!\d)[_ ]|(?<=[^-_. ])[-.](?=[^-_. \d])/g;

/** As in `tier-2` and `utf-8`. In a time zone's offset it is a sign. */
const HYPHEN_BEFORE_NUMBER = /(?<=[a-z])(?<!utc|gmt)-(?=\d)/g;

function normalizeSpelling(text: string): string {
  return text.toLowerCase().replace(HYPHEN_BEFORE_NUMBER, '').replace(SEPARATOR, '');
}

/** True when the texts differ only in letter case and separators. */
export function hasSameLetters(left: string, right: string): boolean {
  return normalizeSpelling(left) === normalizeSpelling(right);
}

function isLetter(character: string): boolean {
  return character.toLowerCase() !== character.toUpperCase();
}

/** True when one letter is inserted or replaced. A digit does not count: `line1` is not `line2`. */
function differsByOneLetter(shorter: string, longer: string): boolean {
  const index = countCommonPrefix(shorter, longer);
  if (!isLetter(longer.charAt(index))) {
    return false;
  }
  const suffix = longer.slice(index + 1);
  const isInsertion = shorter.slice(index) === suffix;
  const isReplacement = isLetter(shorter.charAt(index)) && shorter.slice(index + 1) === suffix;
  return isInsertion || isReplacement;
}

/** True when the texts differ only in letter case and separators, or by one letter. */
export function isRespelling(left: string, right: string): boolean {
  const [shorter, longer] = left.length <= right.length ? [left, right] : [right, left];
  return (
    hasSameLetters(left, right) ||
    (shorter.length >= MIN_LENGTH_FOR_LETTER_EDIT && differsByOneLetter(shorter, longer))
  );
}

/** Returns null unless exactly one of `candidates` is a respelling of `text`. */
export function findOnlyRespelling(text: string, candidates: string[]): string | null {
  const matches = new Set(candidates.filter(candidate => isRespelling(text, candidate)));
  return matches.size === 1 ? Array.from(matches)[0] : null;
}

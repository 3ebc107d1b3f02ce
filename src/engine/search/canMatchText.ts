import { findLastName } from './fieldPatterns';
import { normalizeSearchText } from './normalizeSearchText';
import type { FieldCondition, SearchQuery, SearchTerm } from './types';
import { unescapeText } from './unescapeText';

const PART_OF_NUMBER = /^[-+.\de]*$/i;
const PLAIN_NUMBER = /^-?[\d.]+$/;

/** Fewer digits could be the exponent with which a number is shown, and not its own. */
const MIN_TESTED_DIGIT_COUNT = 4;

/** Every spelling of a number has the same digits between its leading and its trailing zeros. */
function canContainNumber(text: string, spelling: string): boolean {
  const digits = PLAIN_NUMBER.test(spelling)
    ? spelling.replace(/\./g, '').replace(/^-?0*|0+$/g, '')
    : '';
  return digits.length < MIN_TESTED_DIGIT_COUNT || text.split('.').join('').includes(digits);
}

function canContainTerm(text: string, { lowercaseTexts, jsonValue }: SearchTerm): boolean {
  return lowercaseTexts.some(spelling =>
    jsonValue !== undefined || PART_OF_NUMBER.test(spelling)
      ? canContainNumber(text, spelling)
      : text.includes(spelling),
  );
}

function canSatisfyCondition(text: string, { patterns, term }: FieldCondition): boolean {
  return (
    (term === null || canContainTerm(text, term)) &&
    patterns.some(pattern => text.includes(findLastName(pattern) ?? ''))
  );
}

/** The fast path: false only when native scans prove that no value of `sourceText` matches. */
export function canMatchText(sourceText: string, { term, condition }: SearchQuery): boolean {
  const text = normalizeSearchText(
    sourceText.includes('\\') ? unescapeText(sourceText) : sourceText,
  );
  return (
    (term !== null && canContainTerm(text, term)) ||
    (condition !== null && canSatisfyCondition(text, condition))
  );
}

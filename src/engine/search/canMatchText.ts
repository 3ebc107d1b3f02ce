import { findLastName } from './fieldPatterns';
import { normalizeSearchText } from './normalizeSearchText';
import type { FieldCondition, SearchQuery, SearchTerm } from './types';
import { unescapeText } from './unescapeText';

const PART_OF_NUMBER = /^[-+.\de]*$/i;

/** A number has many spellings, so its absence from the text proves nothing. */
function canContainTerm(text: string, { lowercaseTexts, jsonValue }: SearchTerm): boolean {
  return (
    jsonValue !== undefined ||
    lowercaseTexts.some(spelling => PART_OF_NUMBER.test(spelling) || text.includes(spelling))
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

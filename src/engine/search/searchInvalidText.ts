import type { SourceRange } from '../json/types';
import { escapePattern } from '../text/escapePattern';
import { createContentMatch } from './createContentMatch';
import { findLastName } from './fieldPatterns';
import { findText } from './findText';
import { normalizeCharacters } from './normalizeSearchText';
import type { ContentMatch, FieldCondition, SearchQuery } from './types';
import { unescapeText } from './unescapeText';

/** Returns a regular expression's source that matches any of `texts` literally. */
function createAlternation(texts: string[]): string {
  return `(?:${texts.map(escapePattern).join('|')})`;
}

/** Finds `"name": "value"` with any or no quotes. Such a text has no paths, so the last name counts. */
function findMember(text: string, { patterns, term }: FieldCondition): SourceRange | null {
  const names = patterns.map(findLastName).filter(name => name !== null);
  const valueSource = term
    ? `["']?${createAlternation(term.texts)}(?:["']|(?=\\s*(?:[,}\\]]|$)))`
    : '';
  const memberSource = `(?:["']|\\b)${createAlternation(names)}["']?\\s*:\\s*${valueSource}`;
  const match = new RegExp(memberSource, 'im').exec(text);
  return match && { startOffset: match.index, endOffset: match.index + match[0].length };
}

/** Searches a payload that does not parse, as text. */
export function searchInvalidText(
  sourceText: string,
  { term, condition }: SearchQuery,
): ContentMatch | null {
  const text = normalizeCharacters(unescapeText(sourceText));
  const range = (condition && findMember(text, condition)) ?? (term && findText(text, term));
  return range && createContentMatch([], text, range);
}

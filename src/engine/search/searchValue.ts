import { isJsonNumber } from '../json/numbers/numbers';
import type { JsonValue, SourceRange } from '../json/types';
import { areValuesEqual } from '../json/values/areValuesEqual';
import { isJsonObject } from '../json/values/isJsonObject';
import { createContentMatch } from './createContentMatch';
import { matchesFieldPattern } from './fieldPatterns';
import { findText } from './findText';
import { formatScalar } from './formatScalar';
import { normalizeCharacters, normalizeSearchText } from './normalizeSearchText';
import type { ContentMatch, FieldCondition, SearchQuery, SearchTerm, ValuePath } from './types';

function formatValue(value: JsonValue): string {
  if (Array.isArray(value)) {
    return value.length === 0 ? '[]' : '[…]';
  }
  if (isJsonObject(value)) {
    return Object.keys(value).length === 0 ? '{}' : '{…}';
  }
  return value === '' ? '""' : normalizeCharacters(formatScalar(value));
}

/** A quoted term equals only a string, and only in the same letter case. */
function equalsTerm(value: JsonValue, term: SearchTerm): boolean {
  if (typeof value !== 'string') {
    return term.jsonValue !== undefined && areValuesEqual(value, term.jsonValue);
  }
  return term.isQuoted
    ? term.texts.includes(normalizeCharacters(value))
    : term.lowercaseTexts.includes(normalizeSearchText(value));
}

function findTermInValue(value: JsonValue, term: SearchTerm): SourceRange | null {
  if (typeof value === 'string') {
    return findText(normalizeCharacters(value), term);
  }
  if (equalsTerm(value, term)) {
    return { startOffset: 0, endOffset: formatValue(value).length };
  }
  return isJsonNumber(value) && !term.isQuoted ? findText(formatScalar(value), term) : null;
}

function findCondition(
  value: JsonValue,
  path: ValuePath,
  { patterns, term }: FieldCondition,
): SourceRange | null {
  const isMatch =
    (term === null || equalsTerm(value, term)) &&
    patterns.some(pattern => matchesFieldPattern(path, pattern));
  // Without a term, the user has typed no part of the value.
  return isMatch ? { startOffset: 0, endOffset: term ? formatValue(value).length : 0 } : null;
}

/** Returns the part of `value` itself that matches, without regard to its children. */
export function findMatchInValue(
  value: JsonValue,
  path: ValuePath,
  { term, condition }: SearchQuery,
): SourceRange | null {
  return (
    (condition && findCondition(value, path, condition)) ?? (term && findTermInValue(value, term))
  );
}

/** Returns the first value that matches, a container before its children. Names are no values. */
export function searchValue(root: JsonValue, query: SearchQuery): ContentMatch | null {
  const path: ValuePath = [];

  function visitValue(value: JsonValue): ContentMatch | null {
    const range = findMatchInValue(value, path, query);
    if (range !== null) {
      return createContentMatch(path, formatValue(value), range);
    }
    let match: ContentMatch | null = null;
    if (Array.isArray(value)) {
      for (let index = 0; match === null && index < value.length; index++) {
        match = visitChild(index, value[index]);
      }
    } else if (isJsonObject(value)) {
      const keys = Object.keys(value);
      for (let index = 0; match === null && index < keys.length; index++) {
        match = visitChild(keys[index], value[keys[index]]);
      }
    }
    return match;
  }

  function visitChild(token: string | number, child: JsonValue): ContentMatch | null {
    path.push(token);
    const match = visitValue(child);
    path.pop();
    return match;
  }

  return visitValue(root);
}

import { isJsonNumber } from '../json/numbers/numbers';
import type { JsonValue, SourceRange } from '../json/types';
import { areValuesEqual } from '../json/values/areValuesEqual';
import { isJsonObject } from '../json/values/isJsonObject';
import type { Sliced } from '../slices';
import { createContentMatch } from './createContentMatch';
import { matchesFieldPattern } from './fieldPatterns';
import { findText } from './findText';
import { formatScalar } from './formatScalar';
import { normalizeCharacters, normalizeSearchText } from './normalizeSearchText';
import type { ContentMatch, FieldCondition, SearchQuery, SearchTerm, ValuePath } from './types';

export const VALUES_PER_SLICE = 50_000;

/** A container whose children are being visited. `keys` is null for an array. */
type OpenContainer = { children: JsonValue[]; keys: string[] | null; nextIndex: number };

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
export function* searchValue(root: JsonValue, query: SearchQuery): Sliced<ContentMatch | null> {
  const containers: OpenContainer[] = [];
  const path: ValuePath = [];

  function visitValue(value: JsonValue): ContentMatch | null {
    const range = findMatchInValue(value, path, query);
    if (range !== null) {
      return createContentMatch(path, formatValue(value), range);
    }
    if (Array.isArray(value)) {
      containers.push({ children: value, keys: null, nextIndex: 0 });
    } else if (isJsonObject(value)) {
      containers.push({ children: Object.values(value), keys: Object.keys(value), nextIndex: 0 });
    }
    return null;
  }

  /** Visits the next child of the innermost open container, or closes that. */
  function visitNext(): ContentMatch | null {
    const depth = containers.length - 1;
    const container = containers[depth];
    const index = container.nextIndex++;
    if (index === container.children.length) {
      containers.pop();
      path.length = depth;
      return null;
    }
    path[depth] = container.keys === null ? index : container.keys[index];
    return visitValue(container.children[index]);
  }

  let match = visitValue(root);
  for (let stepCount = 1; match === null && containers.length > 0; stepCount++) {
    if (stepCount % VALUES_PER_SLICE === 0) {
      yield containers[0].nextIndex / containers[0].children.length;
    }
    match = visitNext();
  }
  return match;
}

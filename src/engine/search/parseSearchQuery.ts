import { parseJson } from '../json/parsing/parseJson';
import { createNamePattern, parseFieldPatterns } from './fieldPatterns';
import { normalizeCharacters } from './normalizeSearchText';
import type { FieldCondition, SearchQuery, SearchTerm } from './types';
import { unescapeText } from './unescapeText';

/** Splits at the first `=` or `==` outside double quotes. */
const EQUATION = /^((?:[^="]|"(?:[^"\\]|\\.)*")+)==?(.*)$/;

/** A line that was copied from a payload: `"status": "paid",`. */
const JSON_MEMBER = /^("(?:[^"\\]|\\.)*")\s*:(.*?),?$/;

/** The closing quote may be missing, because the search runs while the user types. */
const QUOTED_TEXT = /^(["'])(.*?)\1?$/;

function parseTerm(text: string): SearchTerm | null {
  if (text === '') {
    return null;
  }
  const quotedText = QUOTED_TEXT.exec(text)?.[2];
  const typedText = quotedText ?? text;
  const parsed = parseJson(text);
  const texts = Array.from(new Set([typedText, normalizeCharacters(unescapeText(typedText))]));
  return {
    texts,
    lowercaseTexts: texts.map(spelling => spelling.toLowerCase()),
    isQuoted: quotedText !== undefined,
    jsonValue: parsed.ok && quotedText === undefined ? parsed.value : undefined,
  };
}

function parseCondition(fieldText: string, valueText: string): FieldCondition {
  const quotedName = QUOTED_TEXT.exec(fieldText)?.[2];
  return {
    patterns:
      quotedName === undefined
        ? parseFieldPatterns(fieldText)
        : [createNamePattern(unescapeText(quotedName))],
    term: parseTerm(valueText),
  };
}

/** Reads what the user typed into a search field: a part of a value, or `field = value`. */
export function parseSearchQuery(searchText: string): SearchQuery {
  const text = normalizeCharacters(searchText).trim();
  const match = JSON_MEMBER.exec(text) ?? EQUATION.exec(text);
  if (match === null) {
    return { term: parseTerm(text), condition: null };
  }
  const [, fieldText, valueText] = match;
  // Without spaces around `=`, the text can also be a part of a URL or of Base64.
  const canBeValue = !/\s$/.test(fieldText) && !/^\s/.test(valueText);
  return {
    term: canBeValue ? parseTerm(text) : null,
    condition: parseCondition(fieldText.trim(), valueText.trim()),
  };
}

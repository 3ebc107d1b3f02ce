import type { JsonValue } from '../json/types';

/** The member names and array indexes from the root to a value. */
export type ValuePath = (string | number)[];

/** A null `name` or `index` stands for any. Names are normalized with `normalizeSearchText`. */
export type PathStep = { name: string | null } | { index: number | null };

/** A pointer starts at the root. A path matches the end of a value's path, at any depth. */
export type FieldPattern =
  { kind: 'pointer'; tokens: string[] } | { kind: 'path'; steps: PathStep[] };

/** What the user typed for a value. */
export type SearchTerm = {
  /** As typed and, if that differs, with JSON escapes replaced. Both pass `normalizeCharacters`. */
  texts: string[];
  lowercaseTexts: string[];
  isQuoted: boolean;
  /** The value that an unquoted term is the JSON text of, if any. */
  jsonValue: JsonValue | undefined;
};

/** The field matches any of `patterns`. A null `term` accepts any value. */
export type FieldCondition = { patterns: FieldPattern[]; term: SearchTerm | null };

/** A payload matches when one of its values contains `term` or satisfies `condition`. */
export type SearchQuery = { term: SearchTerm | null; condition: FieldCondition | null };

/** The first matching value. `pointer` and `field` are empty for the root and in invalid JSON. */
export type ContentMatch = {
  pointer: string;
  /** This and the three parts of the value are short, and have no line breaks. */
  field: string;
  before: string;
  matched: string;
  after: string;
};

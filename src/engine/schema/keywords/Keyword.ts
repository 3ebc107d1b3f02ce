import type { JsonValue } from '../../json/types';
import type { KeywordComparison } from '../comparison/types';
import type { Dialect, KeywordSyntax } from '../document/keywordSyntax';
import type { Assertion, KeywordContext } from '../evaluation/types';

type AppliedKeyword<Value extends JsonValue> = {
  role: 'assertion' | 'inPlace';
  siblings: string[] | 'all';
  /** `value` has the keyword's form. The result is null when it asserts nothing by itself. */
  compile(value: Value, context: KeywordContext, keyword: string): Assertion | null;
  /** Runs when either side has the keyword. Siblings can share one, which then runs once. */
  compare: KeywordComparison;
};

type UnappliedKeyword = {
  role: 'definitions' | 'identifier' | 'annotation';
  compile?: never;
  compare?: KeywordComparison;
};

/** The whole definition of a keyword. One that can affect a result must compile and compare. */
export type Keyword<Value extends JsonValue = JsonValue> = KeywordSyntax<Value> &
  (AppliedKeyword<Value> | UnappliedKeyword);

/** The order of `keywords` is the order of evaluation. */
export function createDialect(keywords: Record<string, Keyword>): Dialect {
  // An object without a prototype, because Hermes reads one faster than a `Map`.
  const dialect: Dialect = Object.create(null);
  Object.keys(keywords).forEach((name, rank) => (dialect[name] = { ...keywords[name], rank }));
  return dialect;
}

import type { JsonObject, JsonValue } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import type { KeywordSyntax } from '../document/keywordSyntax';
import { isAppliedKeyword } from '../document/SchemaNode';
import type { Assertion, KeywordAssertion, KeywordContext } from './types';

/** The part of a `Keyword` that the validator uses. Every applied keyword has it. */
type CompilableKeyword = KeywordSyntax & {
  rank: number;
  compile(value: JsonValue, context: KeywordContext, keyword: string): Assertion | null;
};

/** Returns the assertions of the node's keywords, in its dialect's order of evaluation. */
export function compileKeywords(
  context: KeywordContext,
  isIncluded?: (keyword: string) => boolean,
): KeywordAssertion[] {
  const { node } = context;
  const dialect = node.resource.dialect as Record<string, CompilableKeyword>;
  const assertions: KeywordAssertion[] = [];
  const keywords = Object.keys(node.schema as JsonObject)
    .filter(keyword => isAppliedKeyword(node, keyword) && (isIncluded?.(keyword) ?? true))
    .sort((left, right) => dialect[left].rank - dialect[right].rank);
  for (let index = 0; index < keywords.length; index++) {
    const keyword = keywords[index];
    const definition = dialect[keyword];
    const value = getKeywordValue(node, keyword);
    const assertion = value === undefined ? null : definition.compile(value, context, keyword);
    if (assertion !== null) {
      assertion.instanceType = definition.instanceType;
      const { reportErrors } = assertion;
      assertions.push({
        node,
        keyword,
        assertion,
        reportErrors,
        pointer: undefined,
        message: undefined,
      });
    }
  }
  return assertions;
}

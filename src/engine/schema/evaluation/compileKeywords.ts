import type { JsonObject } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import { compileAdditionalItems } from '../keywords/compileAdditionalItems';
import { compileAdditionalProperties } from '../keywords/compileAdditionalProperties';
import { compileAllOf } from '../keywords/compileAllOf';
import { compileAnyOf } from '../keywords/compileAnyOf';
import { compileConst } from '../keywords/compileConst';
import { compileContains } from '../keywords/compileContains';
import { compileDependencies } from '../keywords/compileDependencies';
import { compileEnum } from '../keywords/compileEnum';
import { compileExclusiveMaximum } from '../keywords/compileExclusiveMaximum';
import { compileExclusiveMinimum } from '../keywords/compileExclusiveMinimum';
import { compileIf } from '../keywords/compileIf';
import { compileItems } from '../keywords/compileItems';
import { compileMaximum } from '../keywords/compileMaximum';
import { compileMaxItems } from '../keywords/compileMaxItems';
import { compileMaxLength } from '../keywords/compileMaxLength';
import { compileMaxProperties } from '../keywords/compileMaxProperties';
import { compileMinimum } from '../keywords/compileMinimum';
import { compileMinItems } from '../keywords/compileMinItems';
import { compileMinLength } from '../keywords/compileMinLength';
import { compileMinProperties } from '../keywords/compileMinProperties';
import { compileMultipleOf } from '../keywords/compileMultipleOf';
import { compileNot } from '../keywords/compileNot';
import { compileOneOf } from '../keywords/compileOneOf';
import { compilePatternKeyword } from '../keywords/compilePatternKeyword';
import { compilePatternProperties } from '../keywords/compilePatternProperties';
import { compilePrefixItems } from '../keywords/compilePrefixItems';
import { compileProperties } from '../keywords/compileProperties';
import { compilePropertyNames } from '../keywords/compilePropertyNames';
import { compileReference } from '../keywords/compileReference';
import { compileRequired } from '../keywords/compileRequired';
import { compileType } from '../keywords/compileType';
import { compileUnevaluated } from '../keywords/compileUnevaluated';
import { compileUniqueItems } from '../keywords/compileUniqueItems';
import type { KeywordAssertion, KeywordCompiler, KeywordContext } from './types';

/**
 * In the order of evaluation: `type` first, then cheap keywords, and `unevaluated*` last. `if` compiles `then`
 * and `else`, and `contains` compiles `minContains` and `maxContains`.
 */
const KEYWORD_COMPILERS: Record<string, KeywordCompiler> = {
  type: compileType,
  const: compileConst,
  enum: compileEnum,
  minimum: compileMinimum,
  exclusiveMinimum: compileExclusiveMinimum,
  maximum: compileMaximum,
  exclusiveMaximum: compileExclusiveMaximum,
  multipleOf: compileMultipleOf,
  minLength: compileMinLength,
  maxLength: compileMaxLength,
  pattern: compilePatternKeyword,
  minItems: compileMinItems,
  maxItems: compileMaxItems,
  prefixItems: compilePrefixItems,
  items: compileItems,
  additionalItems: compileAdditionalItems,
  contains: compileContains,
  uniqueItems: compileUniqueItems,
  minProperties: compileMinProperties,
  maxProperties: compileMaxProperties,
  required: compileRequired,
  dependentRequired: compileDependencies,
  properties: compileProperties,
  patternProperties: compilePatternProperties,
  additionalProperties: compileAdditionalProperties,
  propertyNames: compilePropertyNames,
  $ref: compileReference,
  $dynamicRef: compileReference,
  dependencies: compileDependencies,
  dependentSchemas: compileDependencies,
  allOf: compileAllOf,
  anyOf: compileAnyOf,
  oneOf: compileOneOf,
  not: compileNot,
  if: compileIf,
  unevaluatedItems: compileUnevaluated,
  unevaluatedProperties: compileUnevaluated,
};

const KEYWORDS = Object.keys(KEYWORD_COMPILERS);

export function compileKeywords(
  context: KeywordContext,
  isIncluded?: (keyword: string) => boolean,
): KeywordAssertion[] {
  const { node } = context;
  const assertions: KeywordAssertion[] = [];
  const ranks = Object.keys(node.schema as JsonObject)
    .map(keyword => KEYWORDS.indexOf(keyword))
    .filter(rank => rank !== -1 && (isIncluded?.(KEYWORDS[rank]) ?? true))
    .sort((left, right) => left - right);
  for (let index = 0; index < ranks.length; index++) {
    const keyword = KEYWORDS[ranks[index]];
    const value = getKeywordValue(node, keyword);
    const assertion =
      value === undefined ? null : KEYWORD_COMPILERS[keyword](value as never, context, keyword);
    if (assertion !== null) {
      assertions.push({ node, keyword, assertion });
    }
  }
  return assertions;
}

import type { JsonObject } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import type { KeywordAssertion, KeywordCompiler, KeywordContext } from '../evaluation/types';
import { compileAdditionalItems } from './compileAdditionalItems';
import { compileAdditionalProperties } from './compileAdditionalProperties';
import { compileAllOf } from './compileAllOf';
import { compileAnyOf } from './compileAnyOf';
import { compileConst } from './compileConst';
import { compileContains } from './compileContains';
import { compileDependencies } from './compileDependencies';
import { compileEnum } from './compileEnum';
import { compileExclusiveMaximum } from './compileExclusiveMaximum';
import { compileExclusiveMinimum } from './compileExclusiveMinimum';
import { compileIf } from './compileIf';
import { compileItems } from './compileItems';
import { compileMaxItems } from './compileMaxItems';
import { compileMaxLength } from './compileMaxLength';
import { compileMaxProperties } from './compileMaxProperties';
import { compileMaximum } from './compileMaximum';
import { compileMinItems } from './compileMinItems';
import { compileMinLength } from './compileMinLength';
import { compileMinProperties } from './compileMinProperties';
import { compileMinimum } from './compileMinimum';
import { compileMultipleOf } from './compileMultipleOf';
import { compileNot } from './compileNot';
import { compileOneOf } from './compileOneOf';
import { compilePatternKeyword } from './compilePatternKeyword';
import { compilePatternProperties } from './compilePatternProperties';
import { compilePrefixItems } from './compilePrefixItems';
import { compileProperties } from './compileProperties';
import { compilePropertyNames } from './compilePropertyNames';
import { compileReference } from './compileReference';
import { compileRequired } from './compileRequired';
import { compileType } from './compileType';
import { compileUnevaluated } from './compileUnevaluated';
import { compileUniqueItems } from './compileUniqueItems';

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

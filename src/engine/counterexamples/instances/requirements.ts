import { convertToDouble } from '../../json/numbers/numbers';
import type { JsonNumber, JsonValue } from '../../json/types';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { ALL_TYPES, getTypeMask } from '../../schema/typeMasks';
import type { Requirements } from './types';

const BOUND_KEYWORDS = ['minimum', 'exclusiveMinimum', 'maximum', 'exclusiveMaximum'];

export const NO_REQUIREMENTS: Requirements = {
  typeMask: ALL_TYPES,
  allowedValues: null,
  bounds: [],
  divisors: [],
  minLength: 0,
  maxLength: Infinity,
  patterns: [],
  format: undefined,
  minItems: 0,
  maxItems: Infinity,
  hasUniqueItems: false,
  hasDuplicateItems: false,
  minProperties: 0,
  maxProperties: Infinity,
  requiredNames: [],
  omittedNames: [],
};

export function mergeRequirements(left: Requirements, right: Partial<Requirements>): Requirements {
  return {
    typeMask: left.typeMask & (right.typeMask ?? ALL_TYPES),
    allowedValues: left.allowedValues ?? right.allowedValues ?? null,
    bounds: left.bounds.concat(right.bounds ?? []),
    divisors: left.divisors.concat(right.divisors ?? []),
    minLength: Math.max(left.minLength, right.minLength ?? 0),
    maxLength: Math.min(left.maxLength, right.maxLength ?? Infinity),
    patterns: left.patterns.concat(right.patterns ?? []),
    format: left.format ?? right.format,
    minItems: Math.max(left.minItems, right.minItems ?? 0),
    maxItems: Math.min(left.maxItems, right.maxItems ?? Infinity),
    hasUniqueItems: left.hasUniqueItems || right.hasUniqueItems === true,
    hasDuplicateItems: left.hasDuplicateItems || right.hasDuplicateItems === true,
    minProperties: Math.max(left.minProperties, right.minProperties ?? 0),
    maxProperties: Math.min(left.maxProperties, right.maxProperties ?? Infinity),
    requiredNames: left.requiredNames.concat(right.requiredNames ?? []),
    omittedNames: left.omittedNames.concat(right.omittedNames ?? []),
  };
}

export function readCount(node: SchemaNode, keyword: string): number | undefined {
  const value = getKeywordValue(node, keyword);
  return value === undefined ? undefined : convertToDouble(value as JsonNumber);
}

function listValues<Value extends JsonValue>(node: SchemaNode, keywords: string[]): Value[] {
  return keywords
    .map(keyword => getKeywordValue(node, keyword))
    .filter(value => value !== undefined) as Value[];
}

/** Reads the keywords of `node` that hold no subschemas. */
export function readRequirements(node: SchemaNode): Partial<Requirements> {
  const constValue = getKeywordValue(node, 'const');
  return {
    typeMask: node.schema === false ? 0 : getTypeMask(getKeywordValue(node, 'type')),
    allowedValues:
      constValue === undefined ? (getKeywordValue(node, 'enum') as JsonValue[]) : [constValue],
    bounds: listValues(node, BOUND_KEYWORDS),
    divisors: listValues(node, ['multipleOf']),
    minLength: readCount(node, 'minLength'),
    maxLength: readCount(node, 'maxLength'),
    patterns: listValues(node, ['pattern']),
    format: getKeywordValue(node, 'format'),
    minItems: readCount(node, 'minItems'),
    maxItems: readCount(node, 'maxItems'),
    hasUniqueItems: getKeywordValue(node, 'uniqueItems') === true,
    minProperties: readCount(node, 'minProperties'),
    maxProperties: readCount(node, 'maxProperties'),
    requiredNames: getKeywordValue(node, 'required') as string[] | undefined,
  };
}

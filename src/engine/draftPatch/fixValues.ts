import { parseJson } from '../json/parsing/parseJson';
import type { JsonValue } from '../json/types';
import { getJsonType } from '../json/values/getJsonType';
import { stringifyJson } from '../json/values/stringifyJson';
import type { SchemaNode } from '../schema/document/SchemaNode';
import { listDeclaredSchemas } from '../schema/query/childSchemas';
import { listConjuncts } from '../schema/query/inPlaceSchemas';
import { getAllowedValues, listKeywordValues } from '../schema/query/keywordValues';
import { listOtherSchemas, listSchemasOfError } from './contextSchemas';
import { findOnlyRespelling } from './isRespelling';
import type { FixContext } from './types';

/** Another type would only evade any other keyword: `"0"` passes `exclusiveMinimum: 0`. */
const CONVERSION_KEYWORDS = ['type', 'enum', 'const'];

function listAllowedValues(nodes: SchemaNode[]): JsonValue[] {
  return nodes.flatMap(node => getAllowedValues(node) ?? []);
}

/** The values for the missing member `name`: its default, or else the only value that it allows. */
export function listDeclaredValues(context: FixContext, name: string): JsonValue[] {
  const { document } = context;
  const declared = listDeclaredSchemas(document, listSchemasOfError(context), name);
  const nodes = listConjuncts(document, declared);
  const allowedValues = listAllowedValues(nodes);
  // In a union, a missing constant can be the tag that would have identified the branch.
  const isOnlyValue = allowedValues.length === 1 && context.error.union === null;
  return listKeywordValues(nodes, 'default').concat(isOnlyValue ? allowedValues : []);
}

function isNumberOrBoolean(value: JsonValue): boolean {
  return ['number', 'boolean'].includes(getJsonType(value));
}

/** Converts to or from a string, if converting back gives `value`. `"007"` has no number. */
function listConversions(value: JsonValue): JsonValue[] {
  if (typeof value !== 'string') {
    return isNumberOrBoolean(value) ? [stringifyJson(value)] : [];
  }
  const parsed = parseJson(value);
  return parsed.ok && isNumberOrBoolean(parsed.value) && stringifyJson(parsed.value) === value
    ? [parsed.value]
    : [];
}

function listRespellings(context: FixContext, value: JsonValue): string[] {
  if (typeof value !== 'string') {
    return [];
  }
  const otherNodes = listOtherSchemas(context, context.error.instancePointer);
  const oldValues = new Set(listAllowedValues(otherNodes));
  const newValues = listAllowedValues(listSchemasOfError(context))
    .filter(allowed => typeof allowed === 'string')
    .filter(allowed => !oldValues.has(allowed));
  const respelling = findOnlyRespelling(value, newValues);
  return respelling === null ? [] : [respelling];
}

/** The values that mean the same as the failing `value`. A default or a bound never does. */
export function listEquivalentValues(context: FixContext, value: JsonValue): JsonValue[] {
  return CONVERSION_KEYWORDS.includes(context.error.keyword)
    ? listConversions(value).concat(listRespellings(context, value))
    : [];
}

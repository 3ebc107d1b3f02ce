import { parseJson } from '../json/parsing/parseJson';
import type { JsonValue } from '../json/types';
import { getCanonicalKey } from '../json/values/getCanonicalKey';
import { getJsonType } from '../json/values/getJsonType';
import { stringifyJson } from '../json/values/stringifyJson';
import { appendToken } from '../pointer/formatPointer';
import type { SchemaNode } from '../schema/document/SchemaNode';
import { listDeclaredSchemas, listPossibleSchemasAt } from '../schema/query/childSchemas';
import { listConjuncts } from '../schema/query/inPlaceSchemas';
import { getAllowedValues, listKeywordValues } from '../schema/query/keywordValues';
import { listOtherSchemas, listSchemasOfError } from './contextSchemas';
import { findOnlyRespelling } from '../text/isRespelling';
import type { FixContext } from './types';

/** Another type would only evade any other keyword: `"0"` passes `exclusiveMinimum: 0`. */
const CONVERSION_KEYWORDS = ['type', 'enum', 'const'];

function listAllowedValues(nodes: SchemaNode[]): JsonValue[] {
  return nodes.flatMap(node => getAllowedValues(node) ?? []);
}

/**
 * Lists the default of the missing member `name`, or nothing when defaults conflict. A draft applies
 * to every object that fails the keyword, so the defaults of all union branches count.
 */
export function listDefaultValues(context: FixContext, name: string): JsonValue[] {
  const { document, error } = context;
  const declared = listDeclaredSchemas(document, listSchemasOfError(context), name);
  const possible = listPossibleSchemasAt(document, appendToken(error.instancePointer, name));
  const distinctDefaults = new Set(listKeywordValues(possible, 'default').map(getCanonicalKey));
  return distinctDefaults.size === 1
    ? listKeywordValues(listConjuncts(document, declared), 'default')
    : [];
}

function isNumberOrBoolean(value: JsonValue): boolean {
  return ['number', 'boolean'].includes(getJsonType(value));
}

/**
 * Converts to or from a string, if converting back gives the same text. `"007"` has no number. No
 * number has a string, because the draft's `test` of `1.1` also accepts `1.10` (RFC 6902, 4.6).
 */
function listConversions(value: JsonValue): JsonValue[] {
  if (typeof value !== 'string') {
    return typeof value === 'boolean' ? [String(value)] : [];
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

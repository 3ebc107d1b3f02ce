import { parseJson } from '../json/parsing/parseJson';
import type { JsonValue } from '../json/types';
import { getJsonType } from '../json/values/getJsonType';
import { stringifyJson } from '../json/values/stringifyJson';
import type { SchemaNode } from '../schema/document/SchemaNode';
import { findOnlyRespelling } from './isRespelling';
import { listKeywordValues, listNodesOfError, listPropertyNodes } from './listApplicableNodes';
import { listPossibleNodes } from './listPossibleNodes';
import type { FixContext } from './types';

/** Another type would only evade any other keyword: `"0"` passes `exclusiveMinimum: 0`. */
const CONVERSION_KEYWORDS = ['type', 'enum', 'const'];

function listAllowedValues(nodes: SchemaNode[]): JsonValue[] {
  const enumValues = listKeywordValues(nodes, 'enum').flatMap(values => values as JsonValue[]);
  return listKeywordValues(nodes, 'const').concat(enumValues);
}

/** The values for the missing member `name`: its default, or else the only value that it allows. */
export function listDeclaredValues(context: FixContext, name: string): JsonValue[] {
  const nodes = listPropertyNodes(context.document, listNodesOfError(context), name);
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
  const otherNodes = listPossibleNodes(context.otherDocument, context.error.instancePointer);
  const oldValues = new Set(listAllowedValues(otherNodes));
  const newValues = listAllowedValues(listNodesOfError(context))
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

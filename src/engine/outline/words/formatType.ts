import { findSchemaName } from '../../diff/rows/words/formatField';
import { joinWords, MAX_VALUE_LENGTH } from '../../diff/rows/words/phrases';
import { isJsonObject } from '../../json/values/isJsonObject';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { getItemKeywords, listDeclaredKeys } from '../../schema/query/childSchemas';
import { listKeywordValues } from '../../schema/query/keywordValues';
import { listSubschemas } from '../../schema/query/subschemas';
import { ALL_TYPES, listMaskTypeNames, TYPE_MASKS } from '../../schema/typeMasks';
import { clipText } from '../../text/clipText';
import { getPossibleTypeMask } from '../findValueDomain';
import { resolveSchema, type ResolvedSchema } from '../resolveSchema';

/** "array of array of string" is as far as a type is spelled out. */
const MAX_DEPTH = 2;

const ANY_TYPE = 'any';

/** Counts the schemas with fields that `part` combines: itself, its reference and its `allOf`. */
function countFieldSources(part: SchemaNode): number {
  const [allOf] = listKeywordValues([part], 'allOf');
  return [part.schema, ...(Array.isArray(allOf) ? allOf : [])]
    .filter(isJsonObject)
    .flatMap(({ $ref, properties }) => [$ref, properties])
    .filter(value => value !== undefined).length;
}

/** Returns the name of the definition that the parts refer to, unless they extend it. */
export function findTypeName(parts: SchemaNode[]): string | null {
  const index = parts.findIndex(part => findSchemaName(part) !== null);
  const isExtended = parts.slice(0, index).some(part => countFieldSources(part) > 1);
  return index === -1 || isExtended ? null : findSchemaName(parts[index]);
}

/** Schemas often leave `type` out where other keywords make it obvious. */
function getIntendedTypeMask(schema: ResolvedSchema): number {
  const typeMask = getPossibleTypeMask(schema);
  const hasKeyword = (keyword: string): boolean =>
    listKeywordValues(schema.parts, keyword).length > 0;
  if (typeMask === ALL_TYPES && ['properties', 'patternProperties', 'required'].some(hasKeyword)) {
    return TYPE_MASKS.object;
  }
  return typeMask === ALL_TYPES && ['items', 'prefixItems'].some(hasKeyword)
    ? TYPE_MASKS.array
    : typeMask;
}

/** Returns text such as "date-time", "enum", "Customer or null", "array of Item" or "one of 3". */
export function formatType(document: SchemaDocument, schema: ResolvedSchema, depth = 0): string {
  const { parts, unions, values } = schema;

  function formatContainer(name: string, getKeyword: (part: SchemaNode) => string): string | null {
    const nodes = parts.flatMap(part => listSubschemas(document, part, getKeyword(part)));
    const isTyped = depth < MAX_DEPTH && nodes.some(node => typeof node.schema !== 'boolean');
    const text = isTyped
      ? formatType(document, resolveSchema(document, nodes), depth + 1)
      : ANY_TYPE;
    return text === ANY_TYPE ? null : `${name} of ${text.includes(' or ') ? `(${text})` : text}`;
  }

  function formatTypeName(typeName: string): string {
    const keys = typeName === 'object' || typeName === 'array' ? listDeclaredKeys(parts) : [];
    if (typeName === 'object') {
      const mapText =
        keys.length === 0 ? formatContainer('map', () => 'additionalProperties') : null;
      return mapText ?? findTypeName(parts) ?? typeName;
    }
    if (typeName === 'array') {
      return keys.some(key => typeof key === 'number')
        ? 'tuple'
        : (formatContainer('array', part => getItemKeywords(part).restKeyword) ?? typeName);
    }
    const [format] = listKeywordValues(parts, 'format');
    return typeName === 'string' && typeof format === 'string' && format !== ''
      ? clipText(format, MAX_VALUE_LENGTH)
      : typeName;
  }

  function formatNonNullType(typeMask: number): string {
    const isChoice = unions.length > 0 && listDeclaredKeys(parts).length === 0;
    const isScalar = (typeMask & (TYPE_MASKS.object | TYPE_MASKS.array)) === 0;
    if (values !== null) {
      return values.filter(value => value !== null).length === 1 ? 'constant' : 'enum';
    }
    if (isChoice && !isScalar) {
      const [{ keyword, branches }] = unions;
      const choiceText = `${keyword === 'oneOf' ? 'one' : 'any'} of ${branches.length}`;
      return depth > 0 ? (findTypeName(parts) ?? choiceText) : choiceText;
    }
    return (typeMask | TYPE_MASKS.null) === ALL_TYPES
      ? ANY_TYPE
      : joinWords(listMaskTypeNames(typeMask).map(formatTypeName), 'or');
  }

  const typeMask = getIntendedTypeMask(schema);
  if ((typeMask & ~TYPE_MASKS.null) === 0) {
    return typeMask === 0 ? 'not allowed' : 'null';
  }
  const text = formatNonNullType(typeMask & ~TYPE_MASKS.null);
  return typeMask & TYPE_MASKS.null && typeMask !== ALL_TYPES ? `${text} or null` : text;
}

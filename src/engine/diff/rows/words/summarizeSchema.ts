import type { JsonValue } from '../../../json/types';
import type { ComparedSchema } from '../../../schema/comparison/createComparedSchema';
import { isEmptySchema } from '../../../schema/comparison/views';
import type { SchemaNode } from '../../../schema/document/SchemaNode';
import { formatSchemaCount } from '../../../schema/formatSchemaValue';
import { describeSchemas } from '../../../schema/query/describeSchemas';
import {
  findUnionKeyword,
  listKeywordValues,
  listNames,
} from '../../../schema/query/keywordValues';
import { findReferenceTarget, listSubschemas } from '../../../schema/query/subschemas';
import { formatTypeNames } from '../../../schema/typeMasks';
import { findSchemaName, findTitle } from './formatField';
import { formatShortValue, joinWords, quoteValue, quoteValues } from './phrases';

const MAX_DEPTH = 2;

export const ANY_VALUE = 'any value';
export const UNNAMED_SCHEMA = 'other rules';

const LEADING_TYPE = /^(array|boolean|integer|number|object|string)(?=$|[ ,])/;

const LOWER_BOUNDS = ['minLength', 'minimum', 'minItems'];
const UPPER_BOUNDS = ['maxLength', 'maximum', 'maxItems'];

export function summarizeValues(values: JsonValue[]): string {
  return values.length === 1
    ? formatShortValue(values[0])
    : formatSchemaCount(values.length, 'value');
}

function findValueText(nodes: SchemaNode[], keywords: string[]): string | null {
  const [value] = keywords.flatMap(keyword => listKeywordValues(nodes, keyword));
  if (value === undefined) {
    return null;
  }
  return typeof value === 'string' ? formatShortValue(value).slice(1, -1) : formatShortValue(value);
}

/** Returns the one constraint that says the most about a value, or null. */
function findDetail(nodes: SchemaNode[]): string | null {
  const fieldCount = listNames(nodes, 'properties').length;
  if (fieldCount > 0) {
    return formatSchemaCount(fieldCount, 'field');
  }
  const [lower, upper] = [LOWER_BOUNDS, UPPER_BOUNDS].map(bounds => findValueText(nodes, bounds));
  if (upper !== null) {
    return `${lower ?? 'up'} to ${upper}`;
  }
  return findValueText(nodes, ['format']) ?? (lower === null ? null : `at least ${lower}`);
}

/** Says what a value is, without its constraints: "Customer", "array of string", "4 values". */
function nameSchema(schema: ComparedSchema, node: SchemaNode, depth = 0): string {
  const { document } = schema;
  if (node.schema === false) {
    return 'not allowed';
  }
  const target = findReferenceTarget(document, node);
  const name = findSchemaName(target ?? node);
  if (name !== null) {
    return name;
  }
  const { conjuncts, typeNames, allowedValues } = describeSchemas(document, [node]);
  if (allowedValues !== null) {
    return summarizeValues(allowedValues);
  }
  const nameSubschemas = (keyword: string): string[] => {
    const subschemas = conjuncts.flatMap(conjunct => listSubschemas(document, conjunct, keyword));
    const names = subschemas.map(subschema => nameSchema(schema, subschema, depth + 1));
    return Array.from(new Set(names)).filter(text => text !== UNNAMED_SCHEMA);
  };
  const nestedKeyword = typeNames === null ? (findUnionKeyword(node) ?? 'allOf') : 'items';
  const nestedNames = depth < MAX_DEPTH ? nameSubschemas(nestedKeyword) : [];
  const nestedText = joinWords(nestedNames, nestedKeyword === 'allOf' ? 'and' : 'or');
  if (Array.isArray(typeNames)) {
    const formatType = (type: string): string =>
      type === 'array' && nestedText !== '' ? `array of ${nestedText}` : type;
    return joinWords(typeNames.map(formatType), 'or');
  }
  return nestedText || (isEmptySchema(schema, node) ? ANY_VALUE : UNNAMED_SCHEMA);
}

/** Names a schema within a sentence, preferring what tells an object from other objects. */
export function nameSchemaInSentence(schema: ComparedSchema, node: SchemaNode): string {
  const name = nameSchema(schema, node);
  const { allowedValues } = describeSchemas(schema.document, [node]);
  if (allowedValues !== null && name === summarizeValues(allowedValues)) {
    return quoteValues(allowedValues);
  }
  if (name !== 'object' && name !== UNNAMED_SCHEMA) {
    return name.replace(LEADING_TYPE, type => formatTypeNames([type]));
  }
  const names = ['required', 'properties']
    .map(keyword => listNames([node], keyword).map(quoteValue))
    .find(list => list.length > 0);
  const unnamedText = name === 'object' ? 'an object' : name;
  return findTitle(node) ?? (names ? `an object with ${joinWords(names, 'and')}` : unnamedText);
}

/** Returns text such as "string, up to 200". */
export function summarizeSchema(schema: ComparedSchema, node: SchemaNode): string {
  const name = nameSchema(schema, node);
  const detail = findDetail([node]);
  if (detail === null || name.endsWith('"') || name.endsWith(' values')) {
    return name;
  }
  return name === UNNAMED_SCHEMA ? detail : `${name}, ${detail}`;
}

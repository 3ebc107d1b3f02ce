import { joinWords, MAX_VALUE_LENGTH, quoteValues } from '../../diff/rows/words/phrases';
import type { JsonObject } from '../../json/types';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import { isAppliedKeyword, type SchemaNode } from '../../schema/document/SchemaNode';
import { listDeclaredSchemas } from '../../schema/query/childSchemas';
import { listNames } from '../../schema/query/keywordValues';
import { ALL_TYPES } from '../../schema/typeMasks';
import { clipText } from '../../text/clipText';
import { resolveSchema } from '../resolveSchema';
import { formatType } from './formatType';

const MAX_DEPTH = 2;

const WORDED_KEYWORDS = ['type', 'const', 'enum', 'properties', 'required', '$ref', 'allOf'];

/** Returns null when the schema tests more than types, values and the presence of members. */
function listClauses(
  document: SchemaDocument,
  nodes: SchemaNode[],
  path: string[],
): string[] | null {
  const schema = resolveSchema(document, nodes);
  const { parts, values } = schema;
  const subject = clipText(path.join('.'), MAX_VALUE_LENGTH) || 'it';
  const isWorded = (part: SchemaNode): boolean =>
    Object.keys(part.schema as JsonObject).every(
      keyword => WORDED_KEYWORDS.includes(keyword) || !isAppliedKeyword(part, keyword),
    );
  if (values !== null) {
    return [`${subject} is ${quoteValues(values)}`];
  }
  if (!parts.every(isWorded) || path.length > MAX_DEPTH) {
    return null;
  }
  const names = new Set(listNames(parts, 'properties').concat(listNames(parts, 'required')));
  if (names.size === 0) {
    const state = schema.typeMask === ALL_TYPES ? 'present' : formatType(document, schema);
    return [`${subject} is ${schema.typeMask === 0 ? 'absent' : state}`];
  }
  const clauseLists = Array.from(names, name =>
    listClauses(document, listDeclaredSchemas(document, parts, name), path.concat(name)),
  );
  return clauseLists.every(clauses => clauses !== null) ? clauseLists.flat() : null;
}

/** Words the schema of an `if` or a `not`, such as "kind is “card”". Null when it is too involved. */
export function describeCondition(document: SchemaDocument, node: SchemaNode): string | null {
  const clauses = listClauses(document, [node], []);
  return clauses && joinWords(clauses, 'and');
}

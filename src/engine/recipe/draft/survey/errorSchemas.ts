import type { JsonValue } from '../../../json/types';
import { isJsonObject } from '../../../json/values/isJsonObject';
import { getValueAtPointer } from '../../../pointer/getValueAtPointer';
import { getParentPointer } from '../../../pointer/splitPointer';
import type { SchemaDocument } from '../../../schema/document/createSchemaDocument';
import type { SchemaNode } from '../../../schema/document/SchemaNode';
import type { ValidationError } from '../../../schema/evaluation/types';
import { formatSchemaValue } from '../../../schema/formatSchemaValue';
import { listConjuncts, listEnclosingSchemas } from '../../../schema/query/inPlaceSchemas';
import { MISSING_MEMBER_KEYWORDS } from '../../../schema/query/keywordValues';

/** In an API project, `document.root` is the schema of one body, and the pointer starts above it. */
function getErrorKeywordValue(
  document: SchemaDocument,
  error: ValidationError,
): JsonValue | undefined {
  return getValueAtPointer(document.findNode('')?.schema ?? null, error.schemaPointer);
}

/** The error of a `false` schema points at that schema instead of at a keyword. */
export function isFalseSchemaError(document: SchemaDocument, error: ValidationError): boolean {
  return error.keyword !== 'const' && getErrorKeywordValue(document, error) === false;
}

/** Lists the subschema whose keyword reports the error, and those that certainly apply with it. */
export function listSchemasOfError(document: SchemaDocument, error: ValidationError): SchemaNode[] {
  const node = isFalseSchemaError(document, error)
    ? document.findNode(error.schemaPointer)?.parent
    : document.findNode(getParentPointer(error.schemaPointer));
  return node ? listConjuncts(document, listEnclosingSchemas(node)) : [];
}

/** Lists the names that the message of a missing member can mean. It clips a long one. */
export function listReportedNames(document: SchemaDocument, error: ValidationError): string[] {
  if (!MISSING_MEMBER_KEYWORDS.includes(error.keyword)) {
    return [];
  }
  const value = getErrorKeywordValue(document, error);
  const nameLists = isJsonObject(value) ? Object.values(value) : [value];
  return nameLists
    .flatMap(names => (Array.isArray(names) ? names : []))
    .filter(name => typeof name === 'string')
    .filter(name => error.message.includes(formatSchemaValue(name)));
}

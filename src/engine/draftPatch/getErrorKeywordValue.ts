import type { JsonValue } from '../json/types';
import { getValueAtPointer } from '../pointer/getValueAtPointer';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import type { ValidationError } from '../schema/evaluation/types';

/** In an API project, `document.root` is the schema of one body, and the pointer starts above it. */
export function getErrorKeywordValue(
  document: SchemaDocument,
  error: ValidationError,
): JsonValue | undefined {
  return getValueAtPointer(document.findNode('')?.schema ?? null, error.schemaPointer);
}

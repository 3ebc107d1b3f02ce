import type { SchemaNode } from '../../schema/document/SchemaNode';

export const NULLABLE_KEYWORDS = ['nullable', 'x-nullable'];

/** Before OpenAPI 3.1, `type` is one name and null has a keyword. Returns null for other dialects. */
export function findNullableKeyword({ resource: { draft } }: SchemaNode): string | null {
  if (draft === 'Swagger 2.0') {
    return 'x-nullable';
  }
  return draft === 'OpenAPI 3.0' ? 'nullable' : null;
}

/** True where `exclusiveMinimum` is a boolean that modifies `minimum`. */
export function hasBooleanExclusiveBounds(node: SchemaNode): boolean {
  return node.resource.draft === 'draft-04' || findNullableKeyword(node) !== null;
}

import type { MemberEdit } from '../../engine/bundle/editMembers';
import { isJsonNumber } from '../../engine/json/numbers/numbers';
import type { JsonObject } from '../../engine/json/types';
import { getNodePointer, type SchemaNode } from '../../engine/schema/document/SchemaNode';

const BOUND_KEYWORDS = [
  { inclusiveKey: 'minimum', exclusiveKey: 'exclusiveMinimum' },
  { inclusiveKey: 'maximum', exclusiveKey: 'exclusiveMaximum' },
];

/** True for a subschema beside a `$ref`, which OpenAPI 3.0 ignores. */
export function isBesideReference({ parent }: SchemaNode): boolean {
  return (
    parent !== null &&
    ((parent.schema as JsonObject).$ref !== undefined || isBesideReference(parent))
  );
}

/** The edits that give one OpenAPI 3.0 Schema Object the same meaning in JSON Schema 2020-12. */
export function listVersion30Edits(node: SchemaNode): MemberEdit[] {
  const schema = node.schema as JsonObject;
  const pointer = getNodePointer(node);
  if (schema.$ref !== undefined) {
    return Object.keys(schema)
      .filter(key => key !== '$ref')
      .map(key => ({ kind: 'remove', pointer, key }));
  }
  const edits: MemberEdit[] = [];
  if (typeof schema.nullable === 'boolean') {
    edits.push({ kind: 'remove', pointer, key: 'nullable' });
  }
  // OpenAPI 3.0.3: `nullable` only extends a `type` beside it. `enum` can still reject null.
  if (schema.nullable === true && typeof schema.type === 'string' && schema.type !== 'null') {
    const valueText = JSON.stringify([schema.type, 'null']);
    edits.push({ kind: 'set', pointer, key: 'type', valueText });
  }
  for (const { inclusiveKey, exclusiveKey } of BOUND_KEYWORDS) {
    if (typeof schema[exclusiveKey] === 'boolean') {
      edits.push({ kind: 'remove', pointer, key: exclusiveKey });
    }
    if (schema[exclusiveKey] === true && isJsonNumber(schema[inclusiveKey])) {
      edits.push({ kind: 'rename', pointer, key: inclusiveKey, newKey: exclusiveKey });
    }
  }
  return edits;
}

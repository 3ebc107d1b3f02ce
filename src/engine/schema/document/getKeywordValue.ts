import type { JsonObject, JsonValue } from '../../json/types';
import { ignoresReferenceSiblings } from './drafts';
import { getKeywordSyntax, type SchemaNode } from './SchemaNode';

/**
 * Returns the value of a keyword that is in effect. It is undefined when the keyword is absent, is
 * not defined by the node's draft, or stands beside a `$ref` that overrides it.
 */
export function getKeywordValue(node: SchemaNode, keyword: string): JsonValue | undefined {
  const schema = node.schema as JsonObject;
  const value = schema[keyword];
  if (value === undefined || getKeywordSyntax(node, keyword) === null) {
    return undefined;
  }
  const isOverridden =
    keyword !== '$ref' &&
    schema.$ref !== undefined &&
    ignoresReferenceSiblings(node.resource.draft);
  return isOverridden ? undefined : value;
}

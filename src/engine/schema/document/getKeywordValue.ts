import type { JsonObject, JsonValue } from '../../json/types';
import { ignoresReferenceSiblings } from './drafts';
import { getKeywordSyntax } from './keywordSyntax';
import type { SchemaNode } from './SchemaNode';

/**
 * Returns the value of a keyword that is in effect. It is undefined when the keyword is absent, is
 * not defined by the node's draft, or stands beside a `$ref` that overrides it.
 */
export function getKeywordValue(node: SchemaNode, keyword: string): JsonValue | undefined {
  const schema = node.schema as JsonObject;
  const value = schema[keyword];
  const { draft } = node.resource;
  if (value === undefined || getKeywordSyntax(keyword, draft) === null) {
    return undefined;
  }
  const isOverridden =
    keyword !== '$ref' && schema.$ref !== undefined && ignoresReferenceSiblings(draft);
  return isOverridden ? undefined : value;
}

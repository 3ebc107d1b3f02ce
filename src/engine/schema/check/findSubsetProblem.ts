import type { JsonValue } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import { isAppliedKeyword } from '../document/keywordSyntax';
import type { SchemaNode } from '../document/SchemaNode';

const SUBSET_KEYWORDS = new Set([
  ...['type', 'enum', 'const', 'required', 'properties', 'additionalProperties'],
  ...['items', 'prefixItems', 'minItems', 'maxItems', 'uniqueItems'],
  ...['minLength', 'maxLength', 'pattern'],
  ...['minimum', 'maximum', 'exclusiveMinimum', 'exclusiveMaximum', 'multipleOf'],
  ...['allOf', 'anyOf', 'oneOf', 'not', '$ref', '$defs', '$schema', '$id'],
  ...['title', 'description', 'default', 'examples'],
]);

export const OUTSIDE_SUBSET_REASON = 'Not part of the strict subset';

/**
 * Returns why the subset profile refuses a keyword that the full profile accepts, or null. The
 * subset implements 2020-12 only, so it refuses whatever means something else in the node's draft.
 */
export function findSubsetProblem(
  node: SchemaNode,
  keyword: string,
  value: JsonValue,
): string | null {
  if (!SUBSET_KEYWORDS.has(keyword)) {
    return OUTSIDE_SUBSET_REASON;
  }
  if (keyword === '$id' && node.parent !== null) {
    return 'The strict subset allows $id only at the root';
  }
  if (keyword === '$ref' && value !== '#' && !String(value).startsWith('#/')) {
    return 'The strict subset allows only local references, which start with #/';
  }
  if (keyword === 'items' && Array.isArray(value)) {
    return 'The strict subset has no array form of items';
  }
  const isApplied = isAppliedKeyword(keyword, node.resource.draft);
  if (isApplied && getKeywordValue(node, keyword) === undefined) {
    return `Beside $ref it is ignored in ${node.resource.draft}, but applies in the strict subset`;
  }
  return null;
}

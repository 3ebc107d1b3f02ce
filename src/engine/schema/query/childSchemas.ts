import { testPattern } from '../../pattern/compilePattern';
import { parseArrayIndex, parsePointer } from '../../pointer/parsePointer';
import { createPatternCompiler, type PatternCompiler } from '../createPatternCompiler';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import type { ChildKey } from '../types';
import { listPossibleSchemas } from './inPlaceSchemas';
import { listNames } from './keywordValues';
import { findSubschema, listSubschemas } from './subschemas';

export type QueriedSchema = { document: SchemaDocument; compilePattern: PatternCompiler };

/** Before 2020-12, a tuple is an array in `items`, and `additionalItems` applies after it. */
export function getItemKeywords(node: SchemaNode): { tupleKeyword: string; restKeyword: string } {
  return Array.isArray(getKeywordValue(node, 'items'))
    ? { tupleKeyword: 'items', restKeyword: 'additionalItems' }
    : { tupleKeyword: 'prefixItems', restKeyword: 'items' };
}

export function getUnevaluatedKeyword(key: ChildKey): string {
  return typeof key === 'string' ? 'unevaluatedProperties' : 'unevaluatedItems';
}

/** Lists the distinct names in `properties`, and the indexes of tuples. */
export function listDeclaredKeys(nodes: SchemaNode[]): ChildKey[] {
  const indexes = nodes.flatMap(node => {
    const tuple = getKeywordValue(node, getItemKeywords(node).tupleKeyword);
    return Array.isArray(tuple) ? tuple.map((_, index) => index) : [];
  });
  return [...listNames(nodes, 'properties'), ...new Set(indexes)];
}

/** Lists the subschemas that `nodes` declare for `key`, in `properties` or in a tuple. */
export function listDeclaredSchemas(
  document: SchemaDocument,
  nodes: SchemaNode[],
  key: ChildKey,
): SchemaNode[] {
  return nodes.flatMap(node => {
    const keyword = typeof key === 'string' ? 'properties' : getItemKeywords(node).tupleKeyword;
    return findSubschema(document, node, keyword, key) ?? [];
  });
}

/** Lists the subschemas of `node` that certainly apply to the member or item at `key`. */
export function listChildSchemas(
  { document, compilePattern }: QueriedSchema,
  node: SchemaNode,
  key: ChildKey,
): SchemaNode[] {
  const declared = listDeclaredSchemas(document, [node], key);
  if (typeof key === 'number') {
    return declared.length > 0
      ? declared
      : listSubschemas(document, node, getItemKeywords(node).restKeyword);
  }
  const patterns = listNames([node], 'patternProperties');
  const matches = patterns.map(source => testPattern(compilePattern(source), key));
  if (declared.length === 0 && matches.every(isMatch => isMatch === false)) {
    return listSubschemas(document, node, 'additionalProperties');
  }
  const matchingSchemas = patterns
    .filter((_, index) => matches[index])
    .flatMap(source => findSubschema(document, node, 'patternProperties', source) ?? []);
  return declared.concat(matchingSchemas);
}

/** Lists the subschemas that can apply at `instancePointer`, in any branch on the way to it. */
export function listPossibleSchemasAt(
  document: SchemaDocument,
  instancePointer: string,
): SchemaNode[] {
  const schema = { document, compilePattern: createPatternCompiler() };
  function listPossibleChildren(node: SchemaNode, key: ChildKey): SchemaNode[] {
    const children = listChildSchemas(schema, node, key);
    return children.length > 0
      ? children
      : listSubschemas(document, node, getUnevaluatedKeyword(key));
  }
  let nodes = listPossibleSchemas(document, [document.root]);
  for (const token of parsePointer(instancePointer) ?? []) {
    // A pointer does not tell an index from a member name that looks like one.
    const keys = [token, parseArrayIndex(token)].filter(key => key !== null);
    const children = nodes.flatMap(node => keys.flatMap(key => listPossibleChildren(node, key)));
    nodes = listPossibleSchemas(document, children);
  }
  return nodes;
}

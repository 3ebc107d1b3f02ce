import { isJsonObject } from '../json/isJsonObject';
import type { JsonValue } from '../json/types';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import { getKeywordValue } from '../schema/document/getKeywordValue';
import type { SchemaNode } from '../schema/document/SchemaNode';

const IN_PLACE_KEYWORDS = ['allOf', 'anyOf', 'oneOf', 'then', 'else', 'dependentSchemas'];

/** Lists `startNodes` and the subschemas that are certain to apply to the same instance. */
export function listApplicableNodes(
  document: SchemaDocument,
  startNodes: SchemaNode[],
): SchemaNode[] {
  const nodes = new Set<SchemaNode>();

  function visitNode(node: SchemaNode | null): void {
    if (node === null || !isJsonObject(node.schema) || nodes.has(node)) {
      return;
    }
    nodes.add(node);
    const reference = getKeywordValue(node, '$ref');
    if (typeof reference === 'string') {
      visitNode(document.resolveReference(node, reference));
    }
    const branches = getKeywordValue(node, 'allOf');
    if (Array.isArray(branches)) {
      branches.forEach((_branch, index) => visitNode(document.getSubschema(node, 'allOf', index)));
    }
    if (IN_PLACE_KEYWORDS.includes(node.path[0])) {
      visitNode(node.parent);
    }
  }

  startNodes.forEach(visitNode);
  return Array.from(nodes);
}

export function listKeywordValues(nodes: SchemaNode[], keyword: string): JsonValue[] {
  return nodes.map(node => getKeywordValue(node, keyword)).filter(value => value !== undefined);
}

export function listPropertyNames(objectNodes: SchemaNode[]): Set<string> {
  return new Set(
    listKeywordValues(objectNodes, 'properties')
      .filter(isJsonObject)
      .flatMap(properties => Object.keys(properties)),
  );
}

/** Lists the subschemas that `objectNodes` declare for the member `name`. */
export function listPropertyNodes(
  document: SchemaDocument,
  objectNodes: SchemaNode[],
  name: string,
): SchemaNode[] {
  const propertyNodes = objectNodes
    .filter(node => {
      const properties = getKeywordValue(node, 'properties');
      return isJsonObject(properties) && Object.hasOwn(properties, name);
    })
    .map(node => document.getSubschema(node, 'properties', name));
  return listApplicableNodes(document, propertyNodes);
}

import type { JsonValue } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import { getValueAtPointer } from '../pointer/getValueAtPointer';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import { getKeywordValue } from '../schema/document/getKeywordValue';
import type { SchemaNode } from '../schema/document/SchemaNode';
import { getParentPointer } from './splitPointer';
import type { FixContext } from './types';

export const IN_PLACE_KEYWORDS = ['allOf', 'anyOf', 'oneOf', 'then', 'else', 'dependentSchemas'];

export function findReferenceTarget(document: SchemaDocument, node: SchemaNode): SchemaNode | null {
  const reference = getKeywordValue(node, '$ref');
  return typeof reference === 'string' ? document.resolveReference(node, reference) : null;
}

/** Lists `startNodes` and the subschemas that are certain to apply to the same instance. */
function listApplicableNodes(document: SchemaDocument, startNodes: SchemaNode[]): SchemaNode[] {
  const nodes = new Set<SchemaNode>();

  function visitNode(node: SchemaNode | null): void {
    if (node === null || !isJsonObject(node.schema) || nodes.has(node)) {
      return;
    }
    nodes.add(node);
    visitNode(findReferenceTarget(document, node));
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

/** Lists the subschema whose keyword reports the error, and those that apply with it. */
export function listNodesOfError({ document, error }: FixContext): SchemaNode[] {
  // The error of a `false` schema points at that schema instead of at a keyword.
  const isFalseSchema = getValueAtPointer(document.root.schema, error.schemaPointer) === false;
  const node = isFalseSchema
    ? document.findNode(error.schemaPointer)?.parent
    : document.findNode(getParentPointer(error.schemaPointer));
  return listApplicableNodes(document, node ? [node] : []);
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

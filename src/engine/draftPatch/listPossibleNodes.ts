import { parsePointer } from '../pointer/parsePointer';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import type { SchemaNode } from '../schema/document/SchemaNode';
import { findReferenceTarget, IN_PLACE_KEYWORDS } from './listApplicableNodes';

const KEYED_CHILD_KEYWORDS = ['properties', 'prefixItems', 'items'];
const ANY_CHILD_KEYWORDS = [
  'additionalProperties',
  'patternProperties',
  'unevaluatedProperties',
  'additionalItems',
  'unevaluatedItems',
];

function canApplyToChild({ path: [keyword, key] }: SchemaNode, token: string): boolean {
  return KEYED_CHILD_KEYWORDS.includes(keyword)
    ? (key ?? token) === token
    : ANY_CHILD_KEYWORDS.includes(keyword);
}

/**
 * Lists the subschemas that can apply at `instancePointer`, in every branch of each union. Two
 * schemas are thus compared by location, whatever their definitions are named.
 */
export function listPossibleNodes(
  document: SchemaDocument | null,
  instancePointer: string,
): SchemaNode[] {
  if (document === null) {
    return [];
  }
  const childrenByParent = new Map<SchemaNode | null, SchemaNode[]>();
  for (const node of document.nodes) {
    const siblings = childrenByParent.get(node.parent) ?? [];
    siblings.push(node);
    childrenByParent.set(node.parent, siblings);
  }
  const listChildren = (node: SchemaNode): SchemaNode[] => childrenByParent.get(node) ?? [];

  const addInPlaceNodes = (startNodes: SchemaNode[]): SchemaNode[] => {
    const nodes = new Set(startNodes);
    // `forEach` also visits the nodes that it adds.
    nodes.forEach(node => {
      const branches = listChildren(node).filter(({ path }) => IN_PLACE_KEYWORDS.includes(path[0]));
      branches.concat(findReferenceTarget(document, node) ?? []).forEach(next => nodes.add(next));
    });
    return Array.from(nodes);
  };

  return (parsePointer(instancePointer) ?? []).reduce(
    (nodes, token) =>
      addInPlaceNodes(nodes.flatMap(listChildren).filter(node => canApplyToChild(node, token))),
    addInPlaceNodes([document.root]),
  );
}

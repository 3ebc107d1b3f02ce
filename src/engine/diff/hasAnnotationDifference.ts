import { listReachable } from '../collections';
import type { JsonObject } from '../json/types';
import { getCanonicalKey } from '../json/values/getCanonicalKey';
import type { ComparedSchema } from '../schema/comparison/createComparedSchema';
import { mapSides, type Sides } from '../schema/comparison/sides';
import type { PairEdge, SchemaPairNode } from '../schema/comparison/types';
import { getIdKeyword } from '../schema/document/drafts';
import { getKeywordValue } from '../schema/document/getKeywordValue';
import {
  getKeywordSyntax,
  isAppliedKeyword,
  isDefinition,
  type SchemaNode,
} from '../schema/document/SchemaNode';
import { listSubschemas } from '../schema/query/subschemas';
import type { SchemaSide } from '../schema/types';

const MAX_REFERENCE_CHAIN_LENGTH = 16;

function listReferenceChain(schema: ComparedSchema, start: SchemaNode): SchemaNode[] {
  const listTargets = (node: SchemaNode): SchemaNode[] =>
    listSubschemas(schema.document, node, '$ref');
  return listReachable([start], listTargets, MAX_REFERENCE_CHAIN_LENGTH);
}

/** True for an annotation, an `$id`, and a keyword that `$ref` overrides. */
function hasNoEffect(node: SchemaNode, keyword: string): boolean {
  if (isAppliedKeyword(node, keyword)) {
    return getKeywordValue(node, keyword) === undefined;
  }
  const role = getKeywordSyntax(node, keyword)?.role ?? 'annotation';
  return role === 'annotation' || keyword === getIdKeyword(node.resource.draft);
}

function describeAnnotations(schema: ComparedSchema, start: SchemaNode): string {
  const annotations = listReferenceChain(schema, start).flatMap(node =>
    Object.entries(node.schema as JsonObject)
      .filter(([keyword]) => hasNoEffect(node, keyword))
      .map(getCanonicalKey),
  );
  return annotations.sort().join();
}

function describeUnusedDefinitions(schema: ComparedSchema, usedNodes: SchemaNode[]): string {
  const used = new Set(usedNodes.flatMap(node => listReferenceChain(schema, node)));
  return schema.document.nodes
    .filter(node => isDefinition(node) && !used.has(node))
    .map(node => getCanonicalKey([node.path[1], node.schema]))
    .sort()
    .join();
}

function declaresMemberOnOneSide({ selector, slots: { baseline, candidate } }: PairEdge): boolean {
  const declaresMember =
    selector.kind === 'member' || (selector.kind === 'members' && selector.pattern !== null);
  return declaresMember && (baseline.value === undefined || candidate.value === undefined);
}

/**
 * For schemas without a diff entry: true when they differ in annotations, in unused definitions,
 * or in a property declaration that constrains nothing.
 */
export function hasAnnotationDifference(
  schemas: Sides<ComparedSchema>,
  pairs: SchemaPairNode[],
): boolean {
  const edges = pairs.flatMap(pair => pair.edges);
  const roots = mapSides(schemas, schema => schema.document.root);
  const nodePairs = edges.map(edge => edge.nodes).concat(roots);
  const isDifferent = (describe: (side: SchemaSide) => string): boolean =>
    describe('baseline') !== describe('candidate');
  return (
    edges.some(declaresMemberOnOneSide) ||
    nodePairs.some(nodes => isDifferent(side => describeAnnotations(schemas[side], nodes[side]))) ||
    isDifferent(side =>
      describeUnusedDefinitions(
        schemas[side],
        nodePairs.map(nodes => nodes[side]),
      ),
    )
  );
}

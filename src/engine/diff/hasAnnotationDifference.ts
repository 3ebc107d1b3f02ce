import type { JsonObject } from '../json/types';
import { getCanonicalKey } from '../json/values/getCanonicalKey';
import type { ComparedSchema } from '../schema/comparison/createComparedSchema';
import { mapSides, type Sides } from '../schema/comparison/sides';
import type { PairEdge, SchemaPairNode } from '../schema/comparison/types';
import { getKeywordValue } from '../schema/document/getKeywordValue';
import { isAppliedKeyword } from '../schema/document/keywordSyntax';
import type { SchemaNode } from '../schema/document/SchemaNode';
import type { SchemaSide } from '../schema/types';

const MAX_REFERENCE_CHAIN_LENGTH = 16;
const DEFINITION_KEYWORDS = ['$defs', 'definitions'];
const STRUCTURAL_KEYWORDS = DEFINITION_KEYWORDS.concat('$schema', '$anchor', '$dynamicAnchor');

function listReferenceChain(schema: ComparedSchema, start: SchemaNode): SchemaNode[] {
  const chain: SchemaNode[] = [];
  let node: SchemaNode | null = start;
  while (node !== null && chain.length < MAX_REFERENCE_CHAIN_LENGTH) {
    chain.push(node);
    node = schema.findReferenceTarget(node);
  }
  return chain;
}

function isInertKeyword(node: SchemaNode, keyword: string): boolean {
  return isAppliedKeyword(keyword, node.resource.draft)
    ? getKeywordValue(node, keyword) === undefined
    : !STRUCTURAL_KEYWORDS.includes(keyword);
}

function describeAnnotations(schema: ComparedSchema, start: SchemaNode): string {
  const annotations = listReferenceChain(schema, start).flatMap(node =>
    Object.entries(node.schema as JsonObject)
      .filter(([keyword]) => isInertKeyword(node, keyword))
      .map(getCanonicalKey),
  );
  return annotations.sort().join();
}

function describeUnusedDefinitions(schema: ComparedSchema, usedNodes: SchemaNode[]): string {
  const used = new Set(usedNodes.flatMap(node => listReferenceChain(schema, node)));
  return schema.document.nodes
    .filter(node => DEFINITION_KEYWORDS.includes(node.path[0]) && !used.has(node))
    .map(node => getCanonicalKey([node.path[1], node.schema]))
    .sort()
    .join();
}

function declaresMemberOnOneSide({ slots: { baseline, candidate } }: PairEdge): boolean {
  const declaresMember = ['properties', 'patternProperties'].includes(candidate.keyword);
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

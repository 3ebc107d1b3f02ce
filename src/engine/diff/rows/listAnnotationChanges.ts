import type { JsonObject, JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { listMissingValues } from '../../schema/comparison/compareValues';
import { mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import type { PairEdge, SchemaPairNode } from '../../schema/comparison/types';
import {
  getKeywordPointer,
  getNodePointer,
  type SchemaNode,
} from '../../schema/document/SchemaNode';
import { MAX_DESCRIBED_COUNT } from '../../schema/query/describeSchemas';
import { listConjuncts } from '../../schema/query/inPlaceSchemas';
import { areDescriptions } from '../areDescriptions';
import type { ComparisonGraph } from '../compareRoots';
import type { SchemaChange } from './SchemaChange';

/** `nodes` describe the same value. `pair` holds them, or compares them if they are roots. */
type AnnotatedValue = { nodes: Sides<SchemaNode>; pair: SchemaPairNode; edge?: PairEdge };

const ANNOTATIONS = ['default', 'deprecated'] as const;

/** What clients of an API depend on, with the labels for users. */
export const API_ANNOTATION_LABELS = new Map([
  ['contentEncoding', 'Content encoding'],
  ['contentMediaType', 'Content media type'],
  ['contentSchema', 'Schema of the content'],
  ['x-extensible-enum', 'List of known values'],
]);

function getAnnotation(node: SchemaNode | undefined, keyword: string): JsonValue | undefined {
  return (node?.schema as JsonObject | undefined)?.[keyword];
}

function isListed(keyword: string, { baseline, candidate }: Sides<JsonValue | undefined>): boolean {
  if (keyword === 'deprecated') {
    return candidate === true && baseline !== true;
  }
  if (keyword === 'x-extensible-enum') {
    return (
      Array.isArray(baseline) &&
      Array.isArray(candidate) &&
      listMissingValues(baseline, candidate).length > 0
    );
  }
  return baseline === undefined || candidate === undefined
    ? baseline !== candidate
    : !areValuesEqual(baseline, candidate);
}

/** False for an edge whose annotations are read at its source: `$ref`, `allOf` and a wrapped schema. */
function hasOwnAnnotations(source: SchemaPairNode, edge: PairEdge): boolean {
  const { change, selector, combiningKeyword, nodes } = edge;
  return (
    change === null &&
    (selector.kind !== 'self' || combiningKeyword !== null) &&
    SIDES.every(side => nodes[side] !== source.nodes[side])
  );
}

/** Lists each `default` or annotation of an API that differs, and each schema that becomes `deprecated`. */
export function listAnnotationChanges(
  { schemas, rootPairs }: ComparisonGraph,
  pairs: SchemaPairNode[],
): SchemaChange[] {
  const changes: SchemaChange[] = [];
  const apiKeywords = areDescriptions(schemas) ? Array.from(API_ANNOTATION_LABELS.keys()) : [];
  const keywords = [...ANNOTATIONS, ...apiKeywords];

  function compareAnnotations({ nodes, pair, edge }: AnnotatedValue): void {
    const conjuncts = mapSides(nodes, (node, side) =>
      listConjuncts(schemas[side].document, [node], MAX_DESCRIBED_COUNT),
    );
    for (const keyword of keywords) {
      const owners = mapSides(conjuncts, list =>
        list.find(node => getAnnotation(node, keyword) !== undefined),
      );
      const values = mapSides(owners, owner => getAnnotation(owner, keyword));
      if (!isListed(keyword, values)) {
        continue;
      }
      // An annotation that a shared definition lacks is missing there, not at each reference.
      const isAtReference = SIDES.some(side => owners[side] === nodes[side]);
      const lackingNodes = mapSides(nodes, (node, side) =>
        isAtReference ? node : schemas[side].resolveAlias(node),
      );
      changes.push({
        kind: ANNOTATIONS.find(name => name === keyword) ?? 'annotation',
        entry: {
          pointer: getNodePointer(owners.candidate ?? lackingNodes.candidate),
          keyword,
          key: null,
          category: 'constraint',
          direction: null,
          before: values.baseline,
          after: values.candidate,
          sourcePointers: mapSides(owners, (owner, side) =>
            owner ? getKeywordPointer(owner, keyword) : getNodePointer(lackingNodes[side]),
          ),
          failClosedSide: null,
        },
        entryIndexes: [],
        pairs: [pair],
        edge,
      });
    }
  }

  rootPairs.forEach(pair => compareAnnotations({ nodes: pair.nodes, pair }));
  for (const source of pairs) {
    for (const edge of source.edges) {
      if (hasOwnAnnotations(source, edge)) {
        compareAnnotations({ nodes: edge.nodes, pair: source, edge });
      }
    }
  }
  return changes;
}

import type { JsonObject, JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import type { PairEdge, SchemaPairNode } from '../../schema/comparison/types';
import {
  getKeywordPointer,
  getNodePointer,
  type SchemaNode,
} from '../../schema/document/SchemaNode';
import { MAX_DESCRIBED_COUNT } from '../../schema/query/describeSchemas';
import { listConjuncts } from '../../schema/query/inPlaceSchemas';
import type { ComparisonGraph } from '../compareSchemas';
import type { SchemaChange } from './SchemaChange';

type Annotation = 'default' | 'deprecated';

/** `nodes` describe the same value. `pair` holds them, or compares them if they are roots. */
type AnnotatedValue = { nodes: Sides<SchemaNode>; pair: SchemaPairNode; edge?: PairEdge };

const ANNOTATIONS: Annotation[] = ['default', 'deprecated'];

function getAnnotation(node: SchemaNode | undefined, keyword: Annotation): JsonValue | undefined {
  return (node?.schema as JsonObject | undefined)?.[keyword];
}

function isListed(
  keyword: Annotation,
  { baseline, candidate }: Sides<JsonValue | undefined>,
): boolean {
  if (keyword === 'deprecated') {
    return candidate === true && baseline !== true;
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

/** Lists each `default` that differs, and each schema that becomes `deprecated`. */
export function listAnnotationChanges(
  { schemas, rootPairs }: ComparisonGraph,
  pairs: SchemaPairNode[],
): SchemaChange[] {
  const changes: SchemaChange[] = [];

  function compareAnnotations({ nodes, pair, edge }: AnnotatedValue): void {
    const conjuncts = mapSides(nodes, (node, side) =>
      listConjuncts(schemas[side].document, [node], MAX_DESCRIBED_COUNT),
    );
    for (const keyword of ANNOTATIONS) {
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
        kind: keyword,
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

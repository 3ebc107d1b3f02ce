import { getOrInsert, listReachable } from '../collections';
import { areValuesEqual } from '../json/values/areValuesEqual';
import { getParentPointer } from '../pointer/splitPointer';
import {
  createComparedSchema,
  type ComparedSchema,
} from '../schema/comparison/createComparedSchema';
import { NO_EFFECT } from '../schema/comparison/effects';
import { mapSides, SIDES, type Sides } from '../schema/comparison/sides';
import type { SchemaPairNode } from '../schema/comparison/types';
import {
  applyReferenceSiblings,
  getIgnoredKeywords,
  hasIgnoredKeywords,
} from '../schema/document/referenceSiblings';
import { getKeywordPointer, type SchemaNode } from '../schema/document/SchemaNode';
import { findReferenceTarget } from '../schema/query/subschemas';
import type { PairGraph } from './graph/buildPairGraph';
import type { EntryRecord } from './listGraphEntries';
import type { DiffEntry } from './types';

const MAX_REFERENCE_CHAIN_LENGTH = 16;

/** Two subschemas for the same values, and the pair that applies them. */
type Site = { nodes: Sides<SchemaNode>; pair: SchemaPairNode };

/** Lists where the ignored keywords differ, also in the definitions that a reference leads through. */
function listEditedSites(schemas: Sides<ComparedSchema>, starts: Site[]): Site[] {
  const sites: Site[] = [];
  for (const start of starts) {
    let { nodes } = start;
    for (let length = 0; length < MAX_REFERENCE_CHAIN_LENGTH; length++) {
      const targets = mapSides(nodes, (node, side) =>
        findReferenceTarget(schemas[side].document, node),
      );
      if (targets.baseline === null && targets.candidate === null) {
        break;
      }
      if (
        !areValuesEqual(getIgnoredKeywords(nodes.baseline), getIgnoredKeywords(nodes.candidate))
      ) {
        sites.push({ nodes, pair: start.pair });
      }
      nodes = mapSides(nodes, (node, side) => targets[side] ?? node);
    }
  }
  return sites;
}

/** Returns a function that finds the pairs of the ignored keywords that contain an entry. */
function createPairFinder(sites: Site[]): (entry: DiffEntry) => SchemaPairNode[] {
  const pairsByLocation = new Map<string, SchemaPairNode[]>();
  for (const { nodes, pair } of sites) {
    for (const side of SIDES) {
      for (const keyword in getIgnoredKeywords(nodes[side])) {
        getOrInsert(pairsByLocation, side + getKeywordPointer(nodes[side], keyword), () => []).push(
          pair,
        );
      }
    }
  }
  return ({ sourcePointers }) =>
    SIDES.flatMap(side =>
      listReachable([sourcePointers[side]], pointer =>
        pointer === '' ? [] : [getParentPointer(pointer)],
      ).flatMap(pointer => pairsByLocation.get(side + pointer) ?? []),
    );
}

/**
 * Before 2019-09 and OpenAPI 3.1, a keyword beside `$ref` is ignored, but some validators apply it.
 * This compares such schemas as those read them, and lists the changes in the ignored keywords. It
 * adds each to the pairs that it concerns, without an effect, since it changes no verdict here.
 */
export function listIgnoredRecords(
  schemas: Sides<ComparedSchema>,
  roots: Sides<SchemaNode>[],
  { pairs, rootPairs }: PairGraph,
  compare: (schemas: Sides<ComparedSchema>, roots: Sides<SchemaNode>[]) => EntryRecord[],
): EntryRecord[] {
  const references = SIDES.flatMap(side => schemas[side].document.references);
  if (!references.some(({ node }) => hasIgnoredKeywords(node))) {
    return [];
  }
  const edgeSites = pairs.flatMap(pair =>
    pair.edges.filter(edge => edge.change === null).map(({ nodes }) => ({ nodes, pair })),
  );
  const rootSites = roots.map((nodes, index) => ({ nodes, pair: rootPairs[index] }));
  const sites = listEditedSites(schemas, rootSites.concat(edgeSites));
  if (sites.length === 0) {
    return [];
  }
  const views = mapSides(schemas, ({ document }) => applyReferenceSiblings(document));
  const records = compare(
    mapSides(views, ({ document }) => createComparedSchema(document, [], null)),
    roots.map(nodes => mapSides(nodes, (node, side) => views[side].mapNode(node))),
  );
  const findPairs = createPairFinder(sites);
  return records.flatMap(({ entry, changes }): EntryRecord[] => {
    const ownPairs = new Set(findPairs(entry));
    const change = { ...changes[0], effect: NO_EFFECT };
    ownPairs.forEach(pair => pair.changes.push(change));
    return ownPairs.size === 0
      ? []
      : [{ entry: { ...entry, direction: 'change', isIgnored: true }, changes: [change] }];
  });
}

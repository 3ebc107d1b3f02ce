import type { MessageRole, OperationComparison, SchemaSite } from '../../api/diff/types';
import type { LoadedDescription } from '../../api/loadDescription';
import { getOrInsert } from '../../collections';
import { createBreakTest } from '../../counterexamples/createBreakTest';
import {
  createCounterexampleFinder,
  type CounterexampleFinder,
} from '../../counterexamples/createCounterexampleFinder';
import { memoize } from '../../memoize';
import { createComparedSchema } from '../../schema/comparison/createComparedSchema';
import { mapSides, type Sides } from '../../schema/comparison/sides';
import type { SchemaPairNode } from '../../schema/comparison/types';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import type { MessageKind } from '../../schema/types';
import { compareRoots, type RootComparison } from '../compareRoots';
import { findUnchangedNodes } from '../graph/findUnchangedNodes';
import type { ComparisonUse } from '../rows/ComparisonUse';

export type MessageClass = { messageKind: MessageKind; role: MessageRole };

/** The sites of one class of messages, compared as the roots of one graph. */
export type SiteGroup = ComparisonUse & {
  comparison: RootComparison;
  sitesByRoot: Map<SchemaPairNode, SchemaSite[]>;
  getFinder(): CounterexampleFinder;
};

export const MESSAGE_CLASSES: readonly MessageClass[] = [
  { messageKind: 'request', role: 'incoming' },
  { messageKind: 'response', role: 'outgoing' },
  { messageKind: 'request', role: 'outgoing' },
  { messageKind: 'response', role: 'incoming' },
];

/** Leaves out the operations that fail closed. Returns null when no site remains. */
export function compareSites(
  descriptions: Sides<LoadedDescription>,
  { operations, sites: allSites }: OperationComparison,
  { messageKind, role }: MessageClass,
): SiteGroup | null {
  const embedded = mapSides(descriptions, loaded => loaded.getSchemas(messageKind));
  const sites = allSites.filter(
    site =>
      site.messageKind === messageKind &&
      site.role === role &&
      operations[site.operationIndex].fault === null,
  );
  if (sites.length === 0 || descriptions.baseline === descriptions.candidate) {
    return null;
  }
  // A pointer without a schema is a fault.
  const roots = sites.map(({ schemaPointers }) =>
    mapSides(schemaPointers, (pointer, side) => embedded[side].findEntry(pointer) as SchemaNode),
  );
  const schemas = mapSides(embedded, ({ document, validator }) =>
    createComparedSchema(document, [], validator),
  );
  const comparison = compareRoots(schemas, roots, {
    unchangedNodes: findUnchangedNodes(schemas, roots),
  });
  const sitesByRoot = new Map<SchemaPairNode, SchemaSite[]>();
  const namesByNode = new Map<SchemaNode, string>();
  sites.forEach((site, index) => {
    getOrInsert(sitesByRoot, comparison.graph.rootPairs[index], () => []).push(site);
    const name = site.parameterName ?? operations[site.operationIndex].label;
    getOrInsert(namesByNode, roots[index].candidate, () => name);
  });
  const getFinder = memoize(() => createCounterexampleFinder(comparison));
  return {
    comparison,
    messageKind,
    role,
    nameRoot: root => namesByNode.get(root) ?? null,
    showsBreak: createBreakTest(comparison, getFinder),
    sitesByRoot,
    getFinder,
  };
}

import { getMessageRole } from '../../api/createRouter';
import type { OperationComparison } from '../../api/diff/OperationComparison';
import type { SchemaSite } from '../../api/diff/types';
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
import type { MessageKind, MessageRole } from '../../schema/types';
import { compareRoots, type RootComparison } from '../compareRoots';
import { createRootLister, type RootLister } from '../graph/createRootLister';
import { type IncomingEdge, indexListedEdges } from '../graph/edges';
import { findUnchangedNodes } from '../graph/findUnchangedNodes';
import type { ComparisonUse } from '../rows/ComparisonUse';
import type { ComponentPair } from './findUnusedComponents';

export type MessageClass = { messageKind: MessageKind; role: MessageRole };

/** The sites or the unused components of one class of messages, compared as the roots of one graph. */
export type SiteGroup = ComparisonUse &
  MessageClass & {
    comparison: RootComparison;
    sitesByRoot: Map<SchemaPairNode, SchemaSite[]>;
    componentNamesByRoot: Map<SchemaPairNode, string>;
    getFinder(): CounterexampleFinder;
    getIncomingEdges(): Map<SchemaPairNode, IncomingEdge[]>;
    listRoots: RootLister;
  };

export const MESSAGE_CLASSES: readonly MessageClass[] = [
  { messageKind: 'request', role: 'incoming' },
  { messageKind: 'response', role: 'outgoing' },
  { messageKind: 'request', role: 'outgoing' },
  { messageKind: 'response', role: 'incoming' },
];

/** A component has the roles of a payload that is assigned to it. */
export const COMPONENT_CLASSES = MESSAGE_CLASSES.filter(
  ({ messageKind, role }) => role === getMessageRole(null, messageKind),
);

/** Returns a group whose roots are the schemas at `pointerPairs`, still without sites or names. */
function createGroup(
  descriptions: Sides<LoadedDescription>,
  pointerPairs: Sides<string>[],
  messageClass: MessageClass,
): { group: SiteGroup; roots: Sides<SchemaNode>[] } {
  const embedded = mapSides(descriptions, loaded => loaded.getSchemas(messageClass.messageKind));
  // A pointer without a schema is a fault.
  const roots = pointerPairs.map(pointers =>
    mapSides(pointers, (pointer, side) => embedded[side].findEntry(pointer) as SchemaNode),
  );
  const schemas = mapSides(embedded, ({ document, validator }) =>
    createComparedSchema(document, [], validator),
  );
  const comparison = compareRoots(schemas, roots, {
    unchangedNodes: findUnchangedNodes(schemas, roots),
  });
  const getFinder = memoize(() => createCounterexampleFinder(comparison));
  return {
    group: {
      ...messageClass,
      comparison,
      sitesByRoot: new Map(),
      componentNamesByRoot: new Map(),
      getFinder,
      getIncomingEdges: memoize(() => indexListedEdges(comparison.graph.rootPairs)),
      listRoots: createRootLister(comparison.graph.rootPairs),
    },
    roots,
  };
}

/** Leaves out the operations that fail closed. Returns null when no site remains. */
export function compareSites(
  descriptions: Sides<LoadedDescription>,
  { operations, sites: allSites }: OperationComparison,
  messageClass: MessageClass,
): SiteGroup | null {
  const sites = allSites.filter(
    site =>
      site.messageKind === messageClass.messageKind &&
      site.role === messageClass.role &&
      operations[site.operationIndex].fault === null,
  );
  if (sites.length === 0 || descriptions.baseline === descriptions.candidate) {
    return null;
  }
  const pointerPairs = sites.map(site => site.schemaPointers);
  const { group, roots } = createGroup(descriptions, pointerPairs, messageClass);
  const { comparison, sitesByRoot, getFinder } = group;
  const namesByNode = new Map<SchemaNode, string>();
  sites.forEach((site, index) => {
    getOrInsert(sitesByRoot, comparison.graph.rootPairs[index], () => []).push(site);
    const name = site.parameterName ?? operations[site.operationIndex].label;
    getOrInsert(namesByNode, roots[index].candidate, () => name);
  });
  return {
    ...group,
    nameRoot: root => namesByNode.get(root) ?? null,
    showsBreak: createBreakTest(comparison, getFinder),
  };
}

/** Compares components that no operation uses. Returns null when there are none. */
export function compareComponents(
  descriptions: Sides<LoadedDescription>,
  components: ComponentPair[],
  messageClass: MessageClass,
): SiteGroup | null {
  if (components.length === 0) {
    return null;
  }
  const pointerPairs = components.map(component => component.schemaPointers);
  const { group } = createGroup(descriptions, pointerPairs, messageClass);
  group.comparison.graph.rootPairs.forEach((rootPair, index) =>
    group.componentNamesByRoot.set(rootPair, components[index].name),
  );
  return { ...group, isRoleAssumed: true };
}

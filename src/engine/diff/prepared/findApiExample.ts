import type { OperationComparison } from '../../api/diff/OperationComparison';
import type { SchemaSite } from '../../api/diff/types';
import type { Assignment, PayloadAddress } from '../../api/types';
import { parseCorpus, type CorpusPayload } from '../../counterexamples/listAttempts';
import type { SchemaPairNode } from '../../schema/comparison/types';
import type { RowSource } from '../rows/listSchemaRows';
import type { SiteGroup } from './compareSites';
import type { PayloadRoot } from './createRootFinder';
import type { SiteUse } from './createUseLister';
import { findFirstExample, listValidSides } from './examples';
import type { AddressedText, RowExample } from './types';

/** For each group, of the bodies that the corpus has payloads of, and of the others. */
const MAX_BODY_COUNT = 2;

type ExampleContext = {
  operations: OperationComparison['operations'];
  groups: SiteGroup[];
  findRoot(address: PayloadAddress): PayloadRoot | null;
};

type AssignedRoot = PayloadRoot & { assignment: Assignment };

/** A body to search an example for, and the payloads that it describes. */
type Body = AssignedRoot & { corpus: CorpusPayload[] };

function createAssignment({ operations }: ExampleContext, site: SchemaSite): Assignment {
  const { key, label } = operations[site.operationIndex];
  return { kind: 'operation', operationKey: key, label, status: site.statuses?.baseline ?? null };
}

function listComponentRoots(
  { groups }: ExampleContext,
  { useIndex, pairs }: RowSource,
): AssignedRoot[] {
  const { listRoots, componentNamesByRoot, messageKind } = groups[useIndex];
  return listRoots(pairs).map(rootPair => ({
    groupIndex: useIndex,
    rootPair,
    assignment: {
      kind: 'component',
      name: componentNamesByRoot.get(rootPair) as string,
      messageKind,
    },
  }));
}

/** Takes the nearest bodies to which an assignment can route a payload, those with payloads first. */
function selectBodies(
  context: ExampleContext,
  roots: AssignedRoot[],
  texts: AddressedText[],
): Body[] {
  const payloads = parseCorpus(texts.map(({ text }) => text));
  const payloadRoots = texts.map(text => context.findRoot(text)?.rootPair);
  const bodies = new Map<SchemaPairNode, Body>();
  for (const { groupIndex, rootPair, assignment } of roots) {
    if (!bodies.has(rootPair) && context.findRoot({ assignment })?.rootPair === rootPair) {
      const corpus = payloads.filter(({ index }) => payloadRoots[index] === rootPair);
      bodies.set(rootPair, { groupIndex, rootPair, assignment, corpus });
    }
  }
  const listNearest = (groupIndex: number, hasPayloads: boolean): Body[] =>
    Array.from(bodies.values())
      .filter(body => body.groupIndex === groupIndex && body.corpus.length > 0 === hasPayloads)
      .slice(0, MAX_BODY_COUNT);
  return [true, false].flatMap(hasPayloads =>
    context.groups.flatMap((_, groupIndex) => listNearest(groupIndex, hasPayloads)),
  );
}

/** `sources` and `uses` are those of one row. An example that shows a break in its role is preferred. */
export function findApiExample(
  context: ExampleContext,
  { sources, uses }: { sources: RowSource[]; uses: SiteUse[] },
  texts: AddressedText[],
): RowExample | null {
  const isUnused = sources.every(source => context.groups[source.useIndex].isRoleAssumed);
  const roots = isUnused
    ? sources.flatMap(source => listComponentRoots(context, source))
    : uses.map(use => ({ ...use, assignment: createAssignment(context, use.site) }));
  const bodies = selectBodies(context, roots, texts);
  for (const sideIndex of [0, 1]) {
    for (const { groupIndex, rootPair, assignment, corpus } of bodies) {
      const { role, getFinder } = context.groups[groupIndex];
      const options = { validSides: [listValidSides(role)[sideIndex]], starts: rootPair };
      const entryIndexes = sources.flatMap(source =>
        source.useIndex === groupIndex ? source.entryIndexes : [],
      );
      const example = findFirstExample(getFinder(), entryIndexes, corpus, options);
      if (example !== null) {
        return { ...example, assignment };
      }
    }
  }
  return null;
}

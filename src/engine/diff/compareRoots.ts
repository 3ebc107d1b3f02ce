import type { ComparedSchema } from '../schema/comparison/createComparedSchema';
import { NO_EFFECT, type Effect } from '../schema/comparison/effects';
import type { Sides } from '../schema/comparison/sides';
import type { Change, SchemaPairNode } from '../schema/comparison/types';
import type { SchemaNode } from '../schema/document/SchemaNode';
import { createBranchContext } from './branches/createBranchContext';
import { buildPairGraph, type PairGraph } from './graph/buildPairGraph';
import type { UnchangedNodes } from './graph/findUnchangedNodes';
import { findChangeEffects } from './implication/findChangeEffects';
import { listGraphEntries, type EntryRecord } from './listGraphEntries';
import { listIgnoredRecords } from './listIgnoredRecords';
import type { SchemaDiff } from './types';

/** The structure behind a diff, from which impact and counterexamples are derived. */
export type ComparisonGraph = PairGraph & {
  schemas: Sides<ComparedSchema>;
  /** The index in `entries` of each listed change. */
  entryIndexes: Map<Change, number>;
};

/** `graph` is null when the texts are equal or cannot be compared. */
export type SchemaComparison = {
  diff: SchemaDiff;
  graph: ComparisonGraph | null;
  /** True for a candidate that asserts nothing, such as `{}` or one with only `$defs`. */
  isCandidateEmpty: boolean;
};

export type RootComparison = SchemaComparison & { graph: ComparisonGraph };

type ComparisonOptions = {
  listRecords?(pairs: SchemaPairNode[], effects: Map<Change, Effect>): EntryRecord[];
  /** These are skipped, so the graph does not show whether their annotations differ. */
  unchangedNodes?: UnchangedNodes;
};

function formatLocation({ entry: { pointer, keyword, key } }: EntryRecord): string {
  return JSON.stringify([pointer, keyword, key]);
}

function findEffects(
  schemas: Sides<ComparedSchema>,
  roots: Sides<SchemaNode>[],
  unchangedNodes: UnchangedNodes,
): { pairGraph: PairGraph; effects: Map<Change, Effect> } {
  const branchContext = createBranchContext(schemas);
  const pairGraph = buildPairGraph(schemas, roots, branchContext, unchangedNodes);
  return { pairGraph, effects: findChangeEffects(schemas, pairGraph, branchContext) };
}

/**
 * Compares each of `roots` in one graph, so a change that several of them reach is one entry.
 * Without entries, the outcome is `equivalent` for a respelling and otherwise `identical`.
 */
export function compareRoots(
  schemas: Sides<ComparedSchema>,
  roots: Sides<SchemaNode>[],
  { listRecords = listGraphEntries, unchangedNodes = new Map() }: ComparisonOptions,
): RootComparison {
  const { pairGraph, effects } = findEffects(schemas, roots, unchangedNodes);
  const appliedRecords = listRecords(pairGraph.pairs, effects);
  const appliedLocations = new Set(appliedRecords.map(formatLocation));
  const ignoredRecords = listIgnoredRecords(schemas, roots, pairGraph, (views, viewRoots) => {
    const applied = findEffects(views, viewRoots, unchangedNodes);
    return listGraphEntries(applied.pairGraph.pairs, applied.effects).filter(
      record => !appliedLocations.has(formatLocation(record)),
    );
  });
  const records = appliedRecords.concat(ignoredRecords);
  const entryIndexes = new Map<Change, number>();
  records.forEach(({ changes }, index) =>
    changes.forEach(change => entryIndexes.set(change, index)),
  );
  const isRespelled = pairGraph.rootPairs.some(pair => pair.effect !== NO_EFFECT);
  const emptyKind = isRespelled ? 'equivalent' : 'identical';
  return {
    diff: {
      outcome: { kind: records.length > 0 ? 'different' : emptyKind },
      entries: records.map(record => record.entry),
      failClosedSides: [],
    },
    graph: { ...pairGraph, schemas, entryIndexes },
    isCandidateEmpty: false,
  };
}

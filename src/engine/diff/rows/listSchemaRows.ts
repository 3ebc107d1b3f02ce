import { getOrInsert } from '../../collections';
import type { MessageRole, Role } from '../../schema/types';
import type { ComparisonGraph, SchemaComparison } from '../compareRoots';
import type { ComparisonUse } from './ComparisonUse';
import { createSchemaRow, type ChangeOccurrence } from './createSchemaRow';
import { listSchemaChanges } from './listSchemaChanges';
import type { SchemaChange } from './SchemaChange';
import type { DiffRow } from './types';

/** The part of one use that a row stands for. */
export type RowSource = Pick<SchemaChange, 'entryIndexes' | 'pairs' | 'edge'> & {
  useIndex: number;
};

export type SchemaRows = {
  rows: DiffRow[];
  /** For each use, the row index of each of its entries. */
  rowIndexes: number[][];
  /** By row index. */
  rowSources: RowSource[][];
  /** By row index. */
  rowOccurrences: ChangeOccurrence[][];
};

/** Equal for the same change in every use, even if a property is required in only one of them. */
function formatChangeKey({ kind, entry }: SchemaChange): string {
  const { keyword, key, sourcePointers } = entry;
  return JSON.stringify(
    kind === 'addedProperty' || kind === 'removedProperty'
      ? [kind, key, sourcePointers.candidate]
      : [keyword, key, sourcePointers],
  );
}

export function listPlainUses(
  comparison: SchemaComparison,
  role: Role = 'incoming',
  showsBreak?: ComparisonUse['showsBreak'],
): ComparisonUse[] {
  const roles: MessageRole[] = role === 'both' ? ['incoming', 'outgoing'] : [role];
  return roles.map(useRole => ({ comparison, role: useRole, messageKind: null, showsBreak }));
}

/** Puts the changes of `uses` into words. A change that several of them have is one row. */
export function listSchemaRows(uses: ComparisonUse[]): SchemaRows {
  const changesByGraph = new Map<ComparisonGraph, SchemaChange[]>();
  const occurrencesByKey = new Map<string, (ChangeOccurrence & { useIndex: number })[]>();
  uses.forEach((use, useIndex) => {
    const { graph, diff } = use.comparison;
    if (graph === null) {
      return;
    }
    const changes = getOrInsert(changesByGraph, graph, () =>
      listSchemaChanges(graph, diff.entries),
    );
    for (const change of changes) {
      const occurrence = { change, use, useIndex, schemas: graph.schemas };
      getOrInsert(occurrencesByKey, formatChangeKey(change), () => []).push(occurrence);
    }
  });

  const groups = Array.from(occurrencesByKey.values());
  const rowSources = groups.map(occurrences =>
    occurrences.map(({ useIndex, change: { entryIndexes, pairs, edge } }) => {
      return { useIndex, entryIndexes, pairs, edge };
    }),
  );
  const rowIndexes = uses.map((): number[] => []);
  rowSources.forEach((sources, rowIndex) => {
    for (const { useIndex, entryIndexes } of sources) {
      entryIndexes.forEach(entryIndex => (rowIndexes[useIndex][entryIndex] = rowIndex));
    }
  });
  return { rows: groups.map(createSchemaRow), rowIndexes, rowSources, rowOccurrences: groups };
}

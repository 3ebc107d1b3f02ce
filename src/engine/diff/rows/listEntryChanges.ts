import { getOrInsert } from '../../collections';
import type { JsonValue } from '../../json/types';
import { listMissingValues } from '../../schema/comparison/compareValues';
import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import type { Sides } from '../../schema/comparison/sides';
import type { Change, PairEdge, SchemaPairNode } from '../../schema/comparison/types';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { describeSchemas } from '../../schema/query/describeSchemas';
import { UNION_KEYWORDS } from '../../schema/query/keywordValues';
import { listSubschemas } from '../../schema/query/subschemas';
import type { ComparisonGraph } from '../compareSchemas';
import type { DiffEntry } from '../types';
import { getValueLists } from './getValueLists';
import { combineDirections, type SchemaChange } from './SchemaChange';

/** Where an entry stands in the graph. `edge` is set for a subschema that changes as a whole. */
type EntryUse = { pair: SchemaPairNode; edge?: PairEdge };

function indexUsesByEntry({ pairs, entryIndexes }: ComparisonGraph): Map<number, EntryUse[]> {
  const usesByIndex = new Map<number, EntryUse[]>();
  function addUse(change: Change | null, pair: SchemaPairNode, edge?: PairEdge): void {
    const index = change === null ? undefined : entryIndexes.get(change);
    if (index !== undefined) {
      getOrInsert(usesByIndex, index, () => []).push({ pair, edge });
    }
  }
  for (const pair of pairs) {
    pair.changes.forEach(change => addUse(change, pair));
    pair.edges.forEach(edge => addUse(edge.change, pair, edge));
  }
  return usesByIndex;
}

/** Returns the values that a new branch adds to a union of constants, which is a spelling of `enum`. */
function findAddedConstants(
  schemas: Sides<ComparedSchema>,
  { keyword, before }: DiffEntry,
  { pair, edge }: EntryUse,
): JsonValue[] | null {
  const findValues = ({ document }: ComparedSchema, node: SchemaNode): JsonValue[] | null =>
    describeSchemas(document, [node]).allowedValues;
  if (edge === undefined || before !== undefined || !UNION_KEYWORDS.includes(keyword)) {
    return null;
  }
  const branches = listSubschemas(schemas.baseline.document, pair.nodes.baseline, keyword);
  const isEnumeration = (branches.length > 0 ? branches : [pair.nodes.baseline]).every(
    branch => findValues(schemas.baseline, branch) !== null,
  );
  return isEnumeration ? findValues(schemas.candidate, edge.nodes.candidate) : null;
}

function findAddedValues(entry: DiffEntry): JsonValue[] | null {
  const { baseline, candidate } = getValueLists(entry);
  return baseline && candidate && listMissingValues(baseline, candidate).length === 0
    ? listMissingValues(candidate, baseline)
    : null;
}

function getEntryKind(
  schemas: Sides<ComparedSchema>,
  entry: DiffEntry,
  use: EntryUse | undefined,
): 'ignored' | 'unsupported' | 'addedValues' | 'keyword' {
  if (entry.isIgnored) {
    return 'ignored';
  }
  if (use === undefined) {
    return entry.keyword === '$schema' && entry.failClosedSide === null ? 'keyword' : 'unsupported';
  }
  const addedValues = findAddedValues(entry) ?? findAddedConstants(schemas, entry, use);
  // Under `not`, a longer list tightens. Null is another type, not another name in a list.
  const isExtension = addedValues && entry.direction !== 'tighten' && !addedValues.includes(null);
  return isExtension ? 'addedValues' : 'keyword';
}

function differsOnlyInNull({ entry }: SchemaChange): boolean {
  const { baseline, candidate } = getValueLists(entry);
  return (
    baseline !== null &&
    candidate !== null &&
    listMissingValues(baseline, candidate)
      .concat(listMissingValues(candidate, baseline))
      .every(value => value === null)
  );
}

/** Making a list of values nullable edits both `type` and `enum`, and is one change. */
function mergeNullValues(changes: SchemaChange[]): SchemaChange[] {
  const typeChanges = new Map(
    changes
      .filter(({ kind, entry }) => kind === 'keyword' && entry.keyword === 'type')
      .map(change => [change.pairs[0], change]),
  );
  return changes.filter(change => {
    const typeChange = typeChanges.get(change.pairs[0]);
    if (typeChange === undefined || !differsOnlyInNull(change)) {
      return true;
    }
    const direction = combineDirections([typeChange.entry.direction, change.entry.direction]);
    typeChange.entry = { ...typeChange.entry, direction };
    typeChange.entryIndexes.push(...change.entryIndexes);
    return false;
  });
}

/** Lists a change for each of `entries`, except those at `skippedIndexes`. */
export function listEntryChanges(
  graph: ComparisonGraph,
  entries: DiffEntry[],
  skippedIndexes: Set<number>,
): SchemaChange[] {
  const usesByIndex = indexUsesByEntry(graph);
  const changes = entries.flatMap((entry, index): SchemaChange[] => {
    if (skippedIndexes.has(index)) {
      return [];
    }
    const uses = usesByIndex.get(index) ?? [];
    return [
      {
        kind: getEntryKind(graph.schemas, entry, uses[0]),
        entry,
        entryIndexes: [index],
        pairs: uses.map(use => use.pair),
        subschemas: uses[0]?.edge?.nodes,
      },
    ];
  });
  return mergeNullValues(changes);
}

import { getOrInsert } from '../../collections';
import type { JsonValue } from '../../json/types';
import { listMissingValues } from '../../schema/comparison/compareValues';
import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import { SIDES, type Sides } from '../../schema/comparison/sides';
import type { Change, PairEdge, SchemaPairNode } from '../../schema/comparison/types';
import { isGenerated, type SchemaNode } from '../../schema/document/SchemaNode';
import { describeSchemas } from '../../schema/query/describeSchemas';
import { UNION_KEYWORDS } from '../../schema/query/keywordValues';
import { listSubschemas } from '../../schema/query/subschemas';
import type { ComparisonGraph } from '../compareRoots';
import type { DiffEntry } from '../types';
import { getValueLists } from './getValueLists';
import { mergeRelatedChanges } from './mergeRelatedChanges';
import type { SchemaChange } from './SchemaChange';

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
): 'ignored' | 'unsupported' | 'addedSubtype' | 'removedSubtype' | 'addedValues' | 'keyword' {
  if (entry.isIgnored) {
    return 'ignored';
  }
  if (use === undefined) {
    return entry.keyword === '$schema' && entry.failClosedSide === null ? 'keyword' : 'unsupported';
  }
  if (entry.keyword === 'mapping' && entry.key !== null && entry.before === undefined) {
    return 'addedSubtype';
  }
  if (entry.keyword === 'mapping' && entry.key !== null && entry.after === undefined) {
    return 'removedSubtype';
  }
  const addedValues = findAddedValues(entry) ?? findAddedConstants(schemas, entry, use);
  // Under `not`, a longer list tightens. Null is another type, not another name in a list.
  const isExtension = addedValues && entry.direction !== 'tighten' && !addedValues.includes(null);
  return isExtension ? 'addedValues' : 'keyword';
}

/** The branch that `nullable` stands for is shown as that keyword. */
function restoreNullable(entry: DiffEntry, edge: PairEdge | undefined): DiffEntry {
  const side = SIDES.find(
    own => edge && edge.slots[own].value !== undefined && isGenerated(edge.nodes[own]),
  );
  if (entry.keyword !== 'anyOf' || side === undefined) {
    return entry;
  }
  return {
    ...entry,
    keyword: 'nullable',
    key: null,
    category: 'type',
    before: side === 'baseline' ? true : undefined,
    after: side === 'candidate' ? true : undefined,
  };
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
        entry: restoreNullable(entry, uses[0]?.edge),
        entryIndexes: [index],
        pairs: uses.map(use => use.pair),
        subschemas: uses[0]?.edge?.nodes,
      },
    ];
  });
  return mergeRelatedChanges(graph.schemas.candidate, changes);
}

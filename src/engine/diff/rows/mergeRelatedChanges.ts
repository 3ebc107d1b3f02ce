import { getOrInsert } from '../../collections';
import { listMissingValues } from '../../schema/comparison/compareValues';
import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import type { SchemaPairNode } from '../../schema/comparison/types';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { UNION_KEYWORDS } from '../../schema/query/keywordValues';
import { getValueLists } from './getValueLists';
import { combineDirections, type SchemaChange } from './SchemaChange';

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

function findAddedSchema(
  candidate: ComparedSchema,
  { entry, subschemas }: SchemaChange,
): SchemaNode | null {
  return entry.before === undefined && subschemas
    ? candidate.resolveAlias(subschemas.candidate)
    : null;
}

/** Returns the one of `siblings` whose row says what `change` would say. */
function findLeadingChange(
  candidate: ComparedSchema,
  change: SchemaChange,
  siblings: SchemaChange[],
): SchemaChange | undefined {
  if (differsOnlyInNull(change)) {
    return siblings.find(({ entry }) => entry.keyword === 'type');
  }
  const branch =
    UNION_KEYWORDS.includes(change.entry.keyword) && findAddedSchema(candidate, change);
  return siblings.find(
    sibling => sibling.kind === 'addedSubtype' && branch === findAddedSchema(candidate, sibling),
  );
}

/**
 * A list of values that becomes nullable changes in `type` and in `enum`, and a union with a
 * discriminator gains a branch and a mapping. Each is one change.
 */
export function mergeRelatedChanges(
  candidate: ComparedSchema,
  changes: SchemaChange[],
): SchemaChange[] {
  const leadersByPair = new Map<SchemaPairNode, SchemaChange[]>();
  for (const change of changes) {
    const { kind, entry, pairs } = change;
    if (kind === 'addedSubtype' || (kind === 'keyword' && entry.keyword === 'type')) {
      getOrInsert(leadersByPair, pairs[0], () => []).push(change);
    }
  }
  const remainingChanges: SchemaChange[] = [];
  for (const change of changes) {
    const leader = findLeadingChange(candidate, change, leadersByPair.get(change.pairs[0]) ?? []);
    if (leader === undefined) {
      remainingChanges.push(change);
    } else {
      const direction = combineDirections([leader.entry.direction, change.entry.direction]);
      leader.entry = { ...leader.entry, direction };
      leader.entryIndexes.push(...change.entryIndexes);
    }
  }
  return remainingChanges;
}

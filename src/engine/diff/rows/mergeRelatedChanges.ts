import { getOrInsert } from '../../collections';
import { listMissingValues } from '../../schema/comparison/compareValues';
import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import type { SchemaPairNode } from '../../schema/comparison/types';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { UNION_KEYWORDS } from '../../schema/query/keywordValues';
import { getValueLists } from './getValueLists';
import { combineDirections, type SchemaChange } from './SchemaChange';

const LEADING_KEYWORDS = ['type', ...UNION_KEYWORDS];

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
  if (change.kind !== 'addedSubtype' || change.entry.keyword !== 'mapping') {
    return undefined;
  }
  const subtype = findAddedSchema(candidate, change);
  return siblings.find(sibling => findAddedSchema(candidate, sibling) === subtype);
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
    if (kind === 'keyword' && LEADING_KEYWORDS.includes(entry.keyword)) {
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
      leader.kind = change.kind === 'addedSubtype' ? change.kind : leader.kind;
      leader.entry = { ...leader.entry, direction };
      leader.entryIndexes.push(...change.entryIndexes);
    }
  }
  return remainingChanges;
}

import { getOrInsert } from '../collections';
import type { JsonObject } from '../json/types';
import { getCanonicalKey } from '../json/values/getCanonicalKey';
import { CHANGES, LOOSENS, NO_EFFECT, TIGHTENS, type Effect } from '../schema/comparison/effects';
import { mapSides } from '../schema/comparison/sides';
import type { Change, KeywordSlot, SchemaPairNode } from '../schema/comparison/types';
import { getKeywordPointer, getNodePointer } from '../schema/document/SchemaNode';
import type { DiffCategory, DiffDirection, DiffEntry } from './types';

/** An entry and the changes that it lists. A shared definition can be part of several pairs. */
export type EntryRecord = { entry: DiffEntry; changes: Change[] };

export function getCategory(keyword: string): DiffCategory {
  return keyword === 'required' || keyword === 'type' ? keyword : 'constraint';
}

function getDirection(effect: Effect): DiffDirection {
  switch (effect & CHANGES) {
    case TIGHTENS:
      return 'tighten';
    case LOOSENS:
      return 'loosen';
    default:
      return 'change';
  }
}

function getSourcePointer({ owner, keyword, key, value }: KeywordSlot): string {
  if ((owner.schema as JsonObject)[keyword] === undefined) {
    return getNodePointer(owner);
  }
  return getKeywordPointer(owner, keyword, key === null || value === undefined ? undefined : key);
}

export function createEntry({ slots, key }: Change): DiffEntry {
  const { baseline, candidate } = slots;
  const { keyword } = candidate.value === undefined ? baseline : candidate;
  const isReplaced = key === null && baseline.value !== undefined && baseline.keyword !== keyword;
  return {
    pointer: getNodePointer(candidate.owner),
    keyword,
    ...(isReplaced && { replacedKeyword: baseline.keyword }),
    key,
    category: getCategory(keyword),
    direction: 'change',
    before: baseline.value,
    after: candidate.value,
    sourcePointers: mapSides(slots, getSourcePointer),
    failClosedSide: null,
  };
}

/** Lists each change once, with the direction that all its uses have in common. */
export function listGraphEntries(
  pairs: SchemaPairNode[],
  effects: Map<Change, Effect>,
): EntryRecord[] {
  const recordsByKey = new Map<string, EntryRecord & { effect: Effect }>();

  function addChange(change: Change | null): void {
    const effect = change && effects.get(change);
    if (!change || !effect) {
      return;
    }
    const entry = createEntry(change);
    const before = entry.before === undefined ? [] : [entry.before];
    const key = getCanonicalKey([entry.sourcePointers.candidate, entry.keyword, entry.key, before]);
    const record = getOrInsert(recordsByKey, key, () => ({
      entry,
      changes: [],
      effect: NO_EFFECT,
    }));
    record.changes.push(change);
    record.effect |= effect;
    record.entry.direction = getDirection(record.effect);
  }

  pairs.forEach(pair => {
    pair.changes.forEach(addChange);
    pair.edges.forEach(edge => addChange(edge.change));
  });
  return Array.from(recordsByKey.values());
}

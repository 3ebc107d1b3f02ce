import type { FieldEntry } from '../../../../engine/fields/types';
import type { SchemaSide } from '../../../../engine/schema/types';
import { SIDE_LABELS } from '../../../../models/labels';
import type { Tone } from '../../../../theme/tones';
import { isOneSided, isUndeclared } from '../classifyEntries';
import { hasMixedTypes } from './typeShares';

export type EntryTag = { label: string; tone: Tone };

/** `usableSides` are those whose fields are known. */
export function listEntryTags(
  entry: FieldEntry,
  usableSides: SchemaSide[],
  isChanged: boolean,
): EntryTag[] {
  const { declaredSides, statistics } = entry;
  const tags: EntryTag[] = hasMixedTypes(statistics) ? [{ label: 'Mixed', tone: 'warning' }] : [];
  if (isUndeclared(entry, usableSides)) {
    tags.push({ label: 'Not in schema', tone: 'neutral' });
  } else if (isOneSided(entry, usableSides)) {
    tags.push({ label: `${SIDE_LABELS[declaredSides[0]]} only`, tone: 'info' });
  } else if (isChanged) {
    tags.push({ label: 'Changed', tone: 'info' });
  }
  return tags;
}

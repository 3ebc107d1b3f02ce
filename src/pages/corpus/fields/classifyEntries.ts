import type { FieldEntry } from '../../../engine/fields/types';
import { SIDES } from '../../../engine/schema/comparison/sides';
import type { SchemaSide } from '../../../engine/schema/types';
import type { FieldBody } from '../../../store/fields/fieldBodiesQuery';

/** Lists the sides whose fields are known. */
export function listUsableSides({ schemaStates }: FieldBody): SchemaSide[] {
  return SIDES.filter(side => schemaStates[side] === 'usable');
}

/** A row for the root or for items that are all objects would only repeat the rows around it. */
export function hasOwnRow(entry: FieldEntry): boolean {
  return (
    entry.isCounted || (entry.statistics?.typeCounts.some(({ type }) => type !== 'object') ?? false)
  );
}

/** Without a usable side nothing is known. Items need no declaration beyond that of their array. */
export function isUndeclared(
  { steps, declaredSides }: FieldEntry,
  usableSides: SchemaSide[],
): boolean {
  const isItem = typeof steps[steps.length - 1] === 'number';
  return usableSides.length > 0 && declaredSides.length === 0 && !isItem;
}

/** True when a side that is known lacks a field that the other declares. */
export function isOneSided({ declaredSides }: FieldEntry, usableSides: SchemaSide[]): boolean {
  return declaredSides.length > 0 && declaredSides.length < usableSides.length;
}

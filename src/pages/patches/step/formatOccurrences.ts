import { parsePointer } from '../../../engine/pointer/parsePointer';
import type { FieldPointer } from '../../../engine/recipe/types';
import { WILDCARD } from '../../../engine/wildcards/listMatches';
import { formatQuantity } from '../../../models/formatCount';

export function isInsideArray(field: FieldPointer): boolean {
  return parsePointer(field)?.includes(WILDCARD) ?? false;
}

/** For example "22 payloads", or "22 items" for a field that one payload can have several times. */
export function formatOccurrences(field: FieldPointer, count: number): string {
  return formatQuantity(count, isInsideArray(field) ? 'item' : 'payload');
}

import { getEntrySchema, type SchemaEntry } from '../entries/OutlineEntry';
import { getSourceSchema } from '../getSourceSchema';
import { canAddField } from './canAddField';
import type { EntryAction } from './types';

const VALUE_ACTIONS: EntryAction[] = ['typeNames', 'isNullable', 'values', 'bounds'];

/** Lists the edits that make sense for `entry`. The type of a union is edited in its branches. */
export function listActions(entry: SchemaEntry): EntryAction[] {
  const { kind, document, nodes, ownerParts = [], holder, isRequired } = entry;
  const { parts, unions, typeMask } = getEntrySchema(entry);
  const isInText = parts
    .concat(ownerParts)
    .every(part => getSourceSchema(document, part) !== undefined);
  if (!isInText || kind === 'exclusion') {
    return [];
  }
  // The text spells a subtype of a discriminator as a name, and not as a schema.
  const isSubtype = nodes[0]?.path[0] === 'mapping';
  const hasValue =
    nodes.length > 0 && unions.length === 0 && typeMask !== 0 && kind !== 'condition';
  const isField = kind === 'field';
  return [
    ...(isRequired !== undefined && holder?.value.in !== 'path' ? (['isRequired'] as const) : []),
    ...(hasValue && !isSubtype ? VALUE_ACTIONS : []),
    ...(canAddField(entry) ? (['add'] as const) : []),
    ...(isField ? (['remove'] as const) : []),
  ];
}

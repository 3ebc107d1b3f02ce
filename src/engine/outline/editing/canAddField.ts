import { listDeclaredKeys } from '../../schema/query/childSchemas';
import { listKeywordValues } from '../../schema/query/keywordValues';
import { TYPE_MASKS } from '../../schema/typeMasks';
import { getFieldOwner } from '../entries/listChildren';
import { getEntrySchema, type SchemaEntry } from '../entries/OutlineEntry';

/** A union without fields of its own gets new ones in a branch, and an array in its item. */
export function canAddField(entry: SchemaEntry): boolean {
  const { parts, typeMask, values, unions } = getEntrySchema(getFieldOwner(entry));
  const isObject = (typeMask & TYPE_MASKS.object) !== 0 && values === null && parts.length > 0;
  const isUndecided = unions.length > 0 || listKeywordValues(parts, 'items').length > 0;
  return (
    entry.kind !== 'exclusion' && isObject && (!isUndecided || listDeclaredKeys(parts).length > 0)
  );
}

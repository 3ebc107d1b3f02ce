import type { JsonValue } from '../../json/types';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { listMissingValues } from '../../schema/comparison/compareValues';
import { listSubschemas } from '../../schema/query/subschemas';
import { getEntrySchema, type SchemaEntry } from '../entries/OutlineEntry';
import { findValueDomain } from '../findValueDomain';
import { findValueUnionKeyword, listValueTargets } from './editTargets';
import type { SchemaWriter } from './SchemaWriter';
import { getListedValues, setListedValues } from './typeAndValueKeywords';
import { keepNull } from './writeNullable';

/** Drops the branches whose values are all removed, and adds a branch for each new value. */
function writeUnionValues(
  writer: SchemaWriter,
  { document }: SchemaEntry,
  [node, keyword]: [SchemaNode, string],
  added: JsonValue[],
  removed: JsonValue[],
): void {
  const removedKeys = new Set(removed.map(getCanonicalKey));
  const sourceItems = (node.schema as Record<string, JsonValue[]>)[keyword];
  const removedItems = listSubschemas(document, node, keyword).flatMap((branch, index) => {
    const { values } = findValueDomain(document, [branch]);
    const isRemoved = values?.every(value => removedKeys.has(getCanonicalKey(value)));
    return isRemoved ? [sourceItems[index]] : [];
  });
  const items = writer.listItems(node, keyword);
  const usesConst = items.some(item => Object.hasOwn(Object(item), 'const'));
  writer.setKeyword(node, keyword, [
    ...items.filter(item => !removedItems.includes(item)),
    ...added.map((value): JsonValue => (usesConst ? { const: value } : { enum: [value] })),
  ]);
}

/** `values` leaves out null. Null for `values` lifts the restriction. */
export function writeValues(
  writer: SchemaWriter,
  entry: SchemaEntry,
  values: JsonValue[] | null,
  isNullable: boolean,
): void {
  const oldValues = (getEntrySchema(entry).values ?? []).filter(value => value !== null);
  const removed = listMissingValues(oldValues, values ?? []);
  listValueTargets(entry).forEach((node, index) => {
    const listed = getListedValues(writer, node);
    const unionKeyword = findValueUnionKeyword(entry, node);
    if (listed === null && unionKeyword !== undefined) {
      if (values === null) {
        writer.setKeyword(node, unionKeyword, undefined);
      } else {
        const added = listMissingValues(values, oldValues);
        writeUnionValues(writer, entry, [node, unionKeyword], added, removed);
      }
    } else if (listed === null || values === null) {
      setListedValues(writer, node, values);
      if (isNullable && values !== null) {
        keepNull(writer, entry, node);
      }
    } else {
      // A value must be in every list, so the nearest one is enough to remove it from.
      const kept = listMissingValues(listed, index === 0 ? removed : []);
      setListedValues(writer, node, kept.concat(listMissingValues(values, listed)));
    }
  });
}

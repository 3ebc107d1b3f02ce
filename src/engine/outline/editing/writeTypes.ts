import type { SchemaEntry } from '../entries/OutlineEntry';
import { listTypeTargets } from './editTargets';
import type { SchemaWriter } from './SchemaWriter';
import { findNullableKeyword } from './spelling';
import { setTypeNames } from './typeAndValueKeywords';
import { EditRefusal, type FieldSettings } from './types';
import { keepNull } from './writeNullable';

export function writeTypes(
  writer: SchemaWriter,
  entry: SchemaEntry,
  { typeNames, isNullable }: FieldSettings,
): void {
  for (const node of listTypeTargets(entry)) {
    const isSingleName = findNullableKeyword(node) !== null;
    if (isSingleName && typeNames.length > 1) {
      throw new EditRefusal(`${node.resource.draft} allows only one type.`);
    }
    const oldNames = writer.listItems(node, 'type');
    const keepsNullName = typeNames.length > 0 && oldNames.includes('null');
    setTypeNames(writer, node, keepsNullName ? [...typeNames, 'null'] : typeNames);
    if (isNullable && oldNames.length === 0 && typeNames.length > 0) {
      keepNull(writer, entry, node);
    }
    // These dialects require `items` of every array.
    if (isSingleName && typeNames[0] === 'array' && !writer.getKeyword(node, 'items')) {
      writer.setKeyword(node, 'items', {});
    }
  }
}

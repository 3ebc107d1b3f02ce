import type { JsonValue } from '../../json/types';
import type { Sides } from '../../schema/comparison/sides';
import type { ChangeEntry } from './SchemaChange';

function getValueList(keyword: string, value: JsonValue | undefined): JsonValue[] | null {
  if (keyword === 'const' && value !== undefined) {
    return [value];
  }
  return keyword === 'enum' && Array.isArray(value) ? value : null;
}

/** Returns the values that each side's `enum` or `const` allows, or null when it has neither. */
export function getValueLists(entry: ChangeEntry): Sides<JsonValue[] | null> {
  return {
    baseline: getValueList(entry.replacedKeyword ?? entry.keyword, entry.before),
    candidate: getValueList(entry.keyword, entry.after),
  };
}

import type { JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import type { Tag } from './findTags';

/** Returns undefined when `instance` has no value at the tag's location. */
export function readTagValue(instance: JsonValue, { path }: Tag): JsonValue | undefined {
  let value: JsonValue | undefined = instance;
  for (let index = 0; index < path.length && value !== undefined; index++) {
    const key = path[index];
    if (typeof key === 'number') {
      value = Array.isArray(value) ? value[key] : undefined;
    } else {
      value = isJsonObject(value) && Object.hasOwn(value, key) ? value[key] : undefined;
    }
  }
  return value;
}

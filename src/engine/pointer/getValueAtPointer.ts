import type { JsonValue } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import { parseArrayIndex, parsePointer } from './parsePointer';

export function getChildValue(parent: JsonValue | undefined, token: string): JsonValue | undefined {
  if (Array.isArray(parent)) {
    const index = parseArrayIndex(token);
    return index === null ? undefined : parent[index];
  }
  return isJsonObject(parent) && Object.hasOwn(parent, token) ? parent[token] : undefined;
}

/** Returns undefined when `pointer` is malformed or refers to no value. */
export function getValueAtPointer(root: JsonValue, pointer: string): JsonValue | undefined {
  return parsePointer(pointer)?.reduce<JsonValue | undefined>(getChildValue, root);
}

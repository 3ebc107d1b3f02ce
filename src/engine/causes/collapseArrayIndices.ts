import type { JsonValue } from '../json/types';
import { formatPointer } from '../pointer/formatPointer';
import { getChildValue } from '../pointer/getValueAtPointer';
import { parsePointer } from '../pointer/parsePointer';

export const NUMERIC_TOKEN = /\/\d+(?:\/|$)/;

/** Replaces each token of `pointer` that indexes an array of `instance` with `*`. */
export function collapseArrayIndices(instance: JsonValue, pointer: string): string {
  if (!NUMERIC_TOKEN.test(pointer)) {
    return pointer;
  }
  let parent = instance;
  const tokens = (parsePointer(pointer) ?? []).map(token => {
    const isIndex = Array.isArray(parent);
    parent = getChildValue(parent, token) ?? null;
    return isIndex ? '*' : token;
  });
  return formatPointer(tokens);
}

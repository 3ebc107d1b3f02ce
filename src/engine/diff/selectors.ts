import type { JsonValue } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import type { Selector } from '../schema/comparison/types';
import type { ChildKey } from '../schema/evaluation/types';

/** Lists the members or items of `instance` that `selector` leads to. */
export function listSelectedKeys(selector: Selector, instance: JsonValue): ChildKey[] {
  if (selector.kind === 'items' && Array.isArray(instance)) {
    const { startIndex, endIndex } = selector;
    return instance.slice(startIndex, endIndex).map((_, offset) => startIndex + offset);
  }
  if (!isJsonObject(instance)) {
    return [];
  }
  if (selector.kind === 'member') {
    return Object.hasOwn(instance, selector.name) ? [selector.name] : [];
  }
  return selector.kind === 'members' ? Object.keys(instance).filter(selector.matchesName) : [];
}

export function isInPlaceSelector({ kind }: Selector): boolean {
  return kind === 'self' || kind === 'dependent' || kind === 'conditional';
}

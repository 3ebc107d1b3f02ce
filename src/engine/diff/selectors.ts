import type { JsonValue } from '../json/types';
import { hasMember } from '../json/values/hasMember';
import { isJsonObject } from '../json/values/isJsonObject';
import type { Selector } from '../schema/comparison/types';
import { ALL_TYPES, TYPE_MASKS, type TypeMask } from '../schema/typeMasks';
import type { ChildKey } from '../schema/types';

/** Lists the members or items of `instance` that `selector` leads to. */
export function listSelectedKeys(selector: Selector, instance: JsonValue): ChildKey[] {
  if (selector.kind === 'items' && Array.isArray(instance)) {
    const { startIndex, endIndex } = selector;
    return instance.slice(startIndex, endIndex).map((_, offset) => startIndex + offset);
  }
  if (selector.kind === 'members' && isJsonObject(instance)) {
    return Object.keys(instance).filter(selector.matchesName);
  }
  return selector.kind === 'member' && hasMember(instance, selector.name) ? [selector.name] : [];
}

export function isInPlaceSelector({ kind }: Selector): boolean {
  return kind === 'self' || kind === 'dependent' || kind === 'conditional';
}

/** The types of the instances in which `selector` selects a value. */
export function getSelectingTypes(selector: Selector): TypeMask {
  switch (selector.kind) {
    case 'self':
      return selector.typeMask ?? ALL_TYPES;
    case 'conditional':
      return ALL_TYPES;
    case 'items':
      return TYPE_MASKS.array;
    default:
      return TYPE_MASKS.object;
  }
}

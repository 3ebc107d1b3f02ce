import type { JsonValue } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import type { ChildKey } from '../schema/types';
import type { Field } from './types';

/** `keys` lead to `value`, and change after the call. Returns false to skip the value's children. */
type FieldVisitor = (field: Field, value: JsonValue, keys: ChildKey[]) => boolean;

/** Visits each value of `instance` with its field, parents first. */
export function walkFields(root: Field, instance: JsonValue, visitValue: FieldVisitor): void {
  const keys: ChildKey[] = [];

  function walkValue(field: Field, value: JsonValue): void {
    if (!visitValue(field, value, keys) || typeof value !== 'object') {
      return;
    }
    const depth = keys.length;
    if (Array.isArray(value)) {
      for (let index = 0; index < value.length; index++) {
        keys[depth] = index;
        walkValue(field.getItem(index), value[index]);
      }
    } else if (isJsonObject(value)) {
      for (const name in value) {
        keys[depth] = name;
        walkValue(field.getMember(name), value[name]);
      }
    }
    keys.length = depth;
  }

  walkValue(root, instance);
}

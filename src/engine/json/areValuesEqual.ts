import { ExactNumber } from './ExactNumber';
import { isJsonObject } from './isJsonObject';
import { compareNumbers } from './numbers';
import type { JsonObject, JsonValue } from './types';

function areObjectsEqual(left: JsonObject, right: JsonObject): boolean {
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every(key => Object.hasOwn(right, key) && areValuesEqual(left[key], right[key]))
  );
}

/** Equality as RFC 6902, 4.6 defines it: member order and number spelling do not matter. */
export function areValuesEqual(left: JsonValue, right: JsonValue): boolean {
  if (left === right) {
    return true;
  }
  if (typeof left !== 'object' || left === null) {
    return false;
  }
  if (Array.isArray(left)) {
    return (
      Array.isArray(right) &&
      left.length === right.length &&
      left.every((item, index) => areValuesEqual(item, right[index]))
    );
  }
  if (left instanceof ExactNumber) {
    return right instanceof ExactNumber && compareNumbers(left, right) === 0;
  }
  return isJsonObject(right) && areObjectsEqual(left, right);
}

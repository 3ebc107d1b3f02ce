import { ExactNumber } from '../numbers/ExactNumber';
import { compareNumbers } from '../numbers/numbers';
import type { JsonObject, JsonValue } from '../types';
import { isJsonObject } from './isJsonObject';

// Recursion uses loops: Hermes allows too few nested calls of native methods such as `every`.

function areObjectsEqual(left: JsonObject, right: JsonObject): boolean {
  const keys = Object.keys(left);
  if (keys.length !== Object.keys(right).length) {
    return false;
  }
  for (let index = 0; index < keys.length; index++) {
    const key = keys[index];
    if (!Object.hasOwn(right, key) || !areValuesEqual(left[key], right[key])) {
      return false;
    }
  }
  return true;
}

function areArraysEqual(left: JsonValue[], right: JsonValue[]): boolean {
  if (left.length !== right.length) {
    return false;
  }
  for (let index = 0; index < left.length; index++) {
    if (!areValuesEqual(left[index], right[index])) {
      return false;
    }
  }
  return true;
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
    return Array.isArray(right) && areArraysEqual(left, right);
  }
  if (left instanceof ExactNumber) {
    return right instanceof ExactNumber && compareNumbers(left, right) === 0;
  }
  return isJsonObject(right) && areObjectsEqual(left, right);
}

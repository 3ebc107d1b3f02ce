import { ExactNumber } from '../numbers/ExactNumber';
import type { JsonType, JsonValue } from '../types';

const { isArray } = Array;

export function getJsonType(value: JsonValue): JsonType {
  const type = typeof value;
  if (type !== 'object') {
    return type as 'boolean' | 'string' | 'number';
  }
  if (value === null) {
    return 'null';
  }
  if (isArray(value)) {
    return 'array';
  }
  return value instanceof ExactNumber ? 'number' : 'object';
}

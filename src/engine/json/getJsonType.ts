import { ExactNumber } from './ExactNumber';
import type { JsonType, JsonValue } from './types';

export function getJsonType(value: JsonValue): JsonType {
  if (typeof value !== 'object') {
    return typeof value as 'boolean' | 'string' | 'number';
  }
  if (value === null) {
    return 'null';
  }
  if (Array.isArray(value)) {
    return 'array';
  }
  return value instanceof ExactNumber ? 'number' : 'object';
}

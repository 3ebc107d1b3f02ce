import { ExactNumber } from '../numbers/ExactNumber';
import type { JsonObject } from '../types';

export function isJsonObject(value: unknown): value is JsonObject {
  return (
    typeof value === 'object' &&
    value !== null &&
    !Array.isArray(value) &&
    !(value instanceof ExactNumber)
  );
}

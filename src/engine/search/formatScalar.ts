import { formatNumber, isJsonNumber } from '../json/numbers/numbers';
import type { JsonNumber } from '../json/types';

export type JsonScalar = null | boolean | string | JsonNumber;

/** Returns a string without quotes or escapes, and the JSON text of any other scalar. */
export function formatScalar(value: JsonScalar): string {
  return isJsonNumber(value) ? formatNumber(value) : String(value);
}

import { ExactNumber } from './ExactNumber';
import type { JsonValue } from './types';

/** Returns a string that two values share exactly when `areValuesEqual` holds for them. */
export function getCanonicalKey(value: JsonValue): string {
  if (typeof value === 'string') {
    return JSON.stringify(value);
  }
  if (typeof value !== 'object' || value === null) {
    return String(value);
  }
  if (Array.isArray(value)) {
    return `[${value.map(getCanonicalKey).join(',')}]`;
  }
  if (value instanceof ExactNumber) {
    const { sign, digits, exponent } = value.decimal;
    return `${sign < 0 ? '-' : ''}${digits}E${exponent}`;
  }
  const members = Object.keys(value)
    .sort()
    .map(key => JSON.stringify(key) + ':' + getCanonicalKey(value[key]));
  return `{${members.join(',')}}`;
}

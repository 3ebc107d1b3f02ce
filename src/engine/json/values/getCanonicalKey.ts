import { ExactNumber } from '../numbers/ExactNumber';
import type { JsonValue } from '../types';
import { mapInLoop } from './mapInLoop';

/** Returns a string that two values share exactly when `areValuesEqual` holds for them. */
export function getCanonicalKey(value: JsonValue): string {
  if (typeof value === 'string') {
    return JSON.stringify(value);
  }
  if (typeof value !== 'object' || value === null) {
    return String(value);
  }
  if (Array.isArray(value)) {
    return `[${mapInLoop(value, getCanonicalKey).join(',')}]`;
  }
  if (value instanceof ExactNumber) {
    const { sign, digits, exponent } = value.decimal;
    return `${sign < 0 ? '-' : ''}${digits}E${exponent}`;
  }
  const members = mapInLoop(
    Object.keys(value).sort(),
    key => JSON.stringify(key) + ':' + getCanonicalKey(value[key]),
  );
  return `{${members.join(',')}}`;
}

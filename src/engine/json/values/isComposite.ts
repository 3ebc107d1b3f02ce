import type { JsonValue } from '../types';

/** True for an object, an array or an exact number, which `===` and `Set` cannot compare. */
export function isComposite(value: JsonValue): boolean {
  return typeof value === 'object' && value !== null;
}

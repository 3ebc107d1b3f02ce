import type { FieldSummary } from './types';

/** True when no payload has an object or an array at the field. */
export function isScalarField({ types }: FieldSummary): boolean {
  return !types.includes('object') && !types.includes('array');
}

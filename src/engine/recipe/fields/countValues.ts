import type { SeenValue } from '../../fields/types';

/** Counts the occurrences of `values`. */
export function countValues(values: SeenValue[]): number {
  return values.reduce((sum, value) => sum + value.count, 0);
}

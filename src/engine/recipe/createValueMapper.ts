import type { ValueChange, ValueMapping } from './types';
import { getValueKey } from './valueTexts';

/**
 * A mapping is lossy when another one has the same `to`. That includes a mapping of a value to
 * itself, which states that the value is in use.
 */
export function createValueMapper(mappings: ValueMapping[]): (valueText: string) => ValueChange {
  const sourceCounts = new Map<string, number>();
  for (const { to } of mappings) {
    if (to !== null) {
      const key = getValueKey(to);
      sourceCounts.set(key, (sourceCounts.get(key) ?? 0) + 1);
    }
  }

  function getChange({ from, to }: ValueMapping): ValueChange {
    if (to === null) {
      return { kind: 'undecided', reason: 'No new value has been chosen for it.' };
    }
    const key = getValueKey(to);
    return key === getValueKey(from)
      ? { kind: 'unchanged' }
      : { kind: 'changed', valueText: to, isLossy: sourceCounts.get(key) !== 1 };
  }

  const changes = new Map(mappings.map(mapping => [getValueKey(mapping.from), getChange(mapping)]));
  return valueText => changes.get(getValueKey(valueText)) ?? { kind: 'unchanged' };
}

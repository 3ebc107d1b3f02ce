import { clipText } from '../text/clipText';
import type { DiscardedValues, LocatedValue, Operation } from './types';

const MAX_EXAMPLE_COUNT = 5;
const MAX_VALUE_LENGTH = 200;

export function createLocatedValue(pointer: string, valueText: string): LocatedValue {
  return { pointer, valueText: clipText(valueText, MAX_VALUE_LENGTH) };
}

/** True when `operation` removes or overwrites `preStateText`, the value that its `path` held. */
export function discardsPreState(operation: Operation, preStateText: string): boolean {
  const { op, path, from, valueText } = operation;
  return op !== 'test' && from !== path && valueText !== preStateText;
}

export function addDiscardedValue(
  discarded: DiscardedValues,
  pointer: string,
  valueText: string,
): void {
  discarded.count++;
  if (discarded.examples.length < MAX_EXAMPLE_COUNT) {
    discarded.examples.push(createLocatedValue(pointer, valueText));
  }
}

import type { JsonValue } from '../json/types';
import { isComposite } from '../json/values/isComposite';
import { stringifyJson } from '../json/values/stringifyJson';
import { formatPointer } from '../pointer/formatPointer';
import type { Field, ValueList } from './types';
import { ValueCounter } from './ValueCounter';
import { walkFields } from './walkFields';

/** Above the corpus limit, so that a field with one value in each payload is listed whole. */
export const MAX_LISTED_VALUE_COUNT = 5000;

type CheckedInstance = {
  instance: JsonValue;
  /** Returns the locations of the candidate's errors. It is not called for a payload without the field. */
  getRejectedPointers(): Set<string>;
};

/** Returns `list` with the scalars that `payloads` have at `target`, a field of `root`, added. */
export function addPayloadsToFieldValues(
  list: ValueList,
  root: Field,
  target: Field,
  payloads: CheckedInstance[],
): ValueList {
  const counter = new ValueCounter(list, MAX_LISTED_VALUE_COUNT);
  for (const { instance, getRejectedPointers } of payloads) {
    walkFields(root, instance, (field, value, keys) => {
      if (field === target && !isComposite(value)) {
        const rejectedPointers = getRejectedPointers();
        const isRejected = rejectedPointers.size > 0 && rejectedPointers.has(formatPointer(keys));
        counter.addValue(stringifyJson(value), isRejected);
      }
      return true;
    });
  }
  return counter.getList();
}

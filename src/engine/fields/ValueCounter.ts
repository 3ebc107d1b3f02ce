import { isOpeningBracket } from '../json/parsing/scanner';
import { getValueKey } from '../recipe/valueTexts';
import type { SeenValue, ValueList } from './types';

export const MAX_VALUE_LENGTH = 200;

export const EMPTY_VALUE_LIST: ValueList = { values: [], unlistedCount: 0 };

/** Continues a ValueList. `maxCount` applies to the rejected values and to the others separately. */
export class ValueCounter {
  private readonly valuesByKey: Map<string, SeenValue>;
  private readonly distinctCounts: { rejected: number; accepted: number };
  private readonly maxCount: number;
  private unlistedCount: number;

  constructor({ values, unlistedCount }: ValueList, maxCount: number) {
    const rejectedCount = values.filter(value => value.isRejected).length;
    this.valuesByKey = new Map(values.map(value => [getValueKey(value.valueText), { ...value }]));
    this.distinctCounts = { rejected: rejectedCount, accepted: values.length - rejectedCount };
    this.maxCount = maxCount;
    this.unlistedCount = unlistedCount;
  }

  /** Returns false when the value is not listed. */
  addValue(valueText: string, isRejected: boolean): boolean {
    const isListed = this.countValue(valueText, isRejected);
    this.unlistedCount += isListed ? 0 : 1;
    return isListed;
  }

  getList(): ValueList {
    const values = Array.from(this.valuesByKey.values());
    values.sort((left, right) => right.count - left.count);
    return { values, unlistedCount: this.unlistedCount };
  }

  private countValue(valueText: string, isRejected: boolean): boolean {
    if (isOpeningBracket(valueText[0]) || valueText.length > MAX_VALUE_LENGTH) {
      return false;
    }
    // A key is the text of an equal value, and most texts are their own key.
    const value = this.valuesByKey.get(valueText) ?? this.valuesByKey.get(getValueKey(valueText));
    if (value) {
      value.count++;
      value.isRejected ||= isRejected;
      return true;
    }
    const isWithinLimit =
      this.distinctCounts[isRejected ? 'rejected' : 'accepted']++ < this.maxCount;
    if (isWithinLimit) {
      this.valuesByKey.set(getValueKey(valueText), { valueText, count: 1, isRejected });
    }
    return isWithinLimit;
  }
}

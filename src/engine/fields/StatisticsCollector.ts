import { compareNumbers, formatNumber, parseNumber } from '../json/numbers/numbers';
import type { JsonNumber, JsonValue } from '../json/types';
import { stringifyJson } from '../json/values/stringifyJson';
import { clipText } from '../text/clipText';
import { countCodePoints } from '../text/textLength';
import { getValueType } from './getValueType';
import type { FieldStatistics, Range, ValueType } from './types';
import { ValueCounter } from './ValueCounter';

/** The survey crosses to the worker with each chunk, so it drops a field's values beyond these. */
export const MAX_DISTINCT_COUNT = 200;
export const MAX_TOTAL_VALUE_LENGTH = 4000;
const MAX_SAMPLE_LENGTH = 60;
const LEADING_DAY = /^\d{4}-(?:0[1-9]|1[0-2])-[0-3]\d(?:$|[T ])/;
const DAY_LENGTH = 10;

export const EMPTY_STATISTICS: FieldStatistics = {
  payloadCount: 0,
  valueCount: 0,
  typeCounts: [],
  numberRange: null,
  lengthRange: null,
  itemCountRange: null,
  dayRange: null,
  sampleText: null,
  values: [],
};

function extendRange<Bound extends number | string>(
  range: Range<Bound> | null,
  bound: Bound,
): Range<Bound> {
  if (range === null) {
    return { min: bound, max: bound };
  }
  if (bound < range.min) {
    return { min: bound, max: range.max };
  }
  return bound > range.max ? { min: range.min, max: bound } : range;
}

/** Continues the statistics of one field. */
export class StatisticsCollector {
  private readonly statistics: FieldStatistics;
  private numberRange: Range<JsonNumber> | null;
  private valueCounter: ValueCounter | null;
  private lastPayloadIndex = -1;

  constructor(statistics: FieldStatistics) {
    const { typeCounts, numberRange, values } = statistics;
    this.statistics = { ...statistics, typeCounts: typeCounts.map(entry => ({ ...entry })) };
    this.numberRange = numberRange && {
      min: parseNumber(numberRange.min),
      max: parseNumber(numberRange.max),
    };
    this.valueCounter =
      values && new ValueCounter({ values, unlistedCount: 0 }, MAX_DISTINCT_COUNT);
  }

  addValue(value: JsonValue, payloadIndex: number): void {
    const { statistics } = this;
    const type = getValueType(value);
    statistics.valueCount++;
    if (this.lastPayloadIndex !== payloadIndex) {
      this.lastPayloadIndex = payloadIndex;
      statistics.payloadCount++;
    }
    this.addType(type);
    if (type === 'array') {
      const { length } = value as JsonValue[];
      statistics.itemCountRange = extendRange(statistics.itemCountRange, length);
    } else if (type !== 'object') {
      this.addScalar(value, type);
    }
  }

  getStatistics(): FieldStatistics {
    const { numberRange } = this;
    const values = this.valueCounter && this.valueCounter.getList().values;
    const totalLength = (values ?? []).reduce((sum, { valueText }) => sum + valueText.length, 0);
    return {
      ...this.statistics,
      numberRange: numberRange && {
        min: formatNumber(numberRange.min),
        max: formatNumber(numberRange.max),
      },
      values: totalLength > MAX_TOTAL_VALUE_LENGTH ? null : values,
    };
  }

  private addType(type: ValueType): void {
    const { typeCounts } = this.statistics;
    let index = 0;
    while (index < typeCounts.length && typeCounts[index].type !== type) {
      index++;
    }
    (typeCounts[index] ??= { type, count: 0 }).count++;
  }

  private addScalar(value: JsonValue, type: ValueType): void {
    if (type === 'string') {
      this.addString(value as string);
    } else if (type === 'integer' || type === 'number') {
      this.addNumber(value as JsonNumber);
    }
    if (value !== null) {
      this.statistics.sampleText ??= clipText(stringifyJson(value), MAX_SAMPLE_LENGTH);
    }
    if (this.valueCounter?.addValue(stringifyJson(value), false) === false) {
      this.valueCounter = null;
    }
  }

  private addString(text: string): void {
    const { statistics } = this;
    const areAllDays = statistics.lengthRange === null || statistics.dayRange !== null;
    statistics.dayRange =
      areAllDays && LEADING_DAY.test(text)
        ? extendRange(statistics.dayRange, text.slice(0, DAY_LENGTH))
        : null;
    statistics.lengthRange = extendRange(statistics.lengthRange, countCodePoints(text));
  }

  private addNumber(value: JsonNumber): void {
    const range = (this.numberRange ??= { min: value, max: value });
    if (compareNumbers(value, range.min) < 0) {
      range.min = value;
    } else if (compareNumbers(value, range.max) > 0) {
      range.max = value;
    }
  }
}

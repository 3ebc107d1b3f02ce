import type { SeenValue } from '../../fields/types';
import { COMMON_DATE_FORMATS } from '../dates/dateFormats';
import { isDateInFormat } from '../dates/reformatDate';
import { countValues } from './countValues';
import type { ReadableDates } from './types';

/** Lists the common formats that read any of `values`, starting with those that read the most. */
export function countReadableDates(values: SeenValue[]): ReadableDates[] {
  return COMMON_DATE_FORMATS.map(({ format }) => ({
    format,
    count: countValues(values.filter(value => isDateInFormat(value.valueText, format))),
  }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
}

import type { FieldStatistics, Range, ValueType } from '../../../../engine/fields/types';
import { clipText } from '../../../../engine/text/clipText';
import { formatCount, formatQuantity, groupDigits } from '../../../../models/formatCount';

const MAX_NUMBER_LENGTH = 40;

/** `types` are those that `name` stands for. */
export type TypeShare = { name: ValueType; types: ValueType[]; count: number };

/** The most frequent comes first, and null last. Integers count as numbers once any has a fraction. */
export function listTypeShares({ typeCounts }: FieldStatistics): TypeShare[] {
  const getCount = (type: ValueType): number =>
    typeCounts.find(entry => entry.type === type)?.count ?? 0;
  return typeCounts
    .filter(({ type }) => type !== 'integer' || getCount('number') === 0)
    .map(({ type, count }): TypeShare =>
      type === 'number'
        ? { name: type, types: [type, 'integer'], count: count + getCount('integer') }
        : { name: type, types: [type], count },
    )
    .sort(
      (left, right) =>
        Number(left.name === 'null') - Number(right.name === 'null') || right.count - left.count,
    );
}

/** Null beside one other type is an optional value, and not a mix. */
export function hasMixedTypes(statistics: FieldStatistics | null): boolean {
  return (
    statistics !== null &&
    statistics.typeCounts.length > 1 &&
    listTypeShares(statistics).filter(({ name }) => name !== 'null').length > 1
  );
}

/** Groups the digits of the text itself, because a double would round them. */
function formatNumberText(text: string): string {
  return text.length > MAX_NUMBER_LENGTH
    ? clipText(text, MAX_NUMBER_LENGTH)
    : text.replace(/^-?\d+(?=$|\.\d+$)/, groupDigits);
}

function formatTextRange({ min, max }: Range<string>, format = (text: string) => text): string {
  return min === max ? format(min) : `${format(min)} to ${format(max)}`;
}

function formatCountRange({ min, max }: Range<number>, noun: string): string {
  const upperText = formatQuantity(max, noun);
  return min === max ? upperText : `${formatCount(min)} to ${upperText}`;
}

/** For example "0 to 1,840.5", "2 to 32 characters" or "1 to 12 items". Other types have none. */
export function describeRange(statistics: FieldStatistics, type: ValueType): string | null {
  const { numberRange, dayRange, lengthRange, itemCountRange } = statistics;
  switch (type) {
    case 'integer':
    case 'number':
      return numberRange && formatTextRange(numberRange, formatNumberText);
    case 'string':
      return dayRange
        ? formatTextRange(dayRange)
        : lengthRange && formatCountRange(lengthRange, 'character');
    case 'array':
      return itemCountRange?.max === 0
        ? 'always empty'
        : itemCountRange && formatCountRange(itemCountRange, 'item');
    default:
      return null;
  }
}

import { formatLongPointer } from '../../../Components/formatters/formatLongPointer';
import { truncateMiddle } from '../../../Components/formatters/truncateMiddle';
import type { DiffRow } from '../../../engine/diff/formatDiffRow';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { DIRECTION_APPEARANCE, DIRECTIONS } from './directionAppearance';

const MAX_NAME_LENGTH = 80;

export const ABSENT_VALUE_LABEL = 'none';

/** For example "maxLength" or "properties/note". A required name is the row's value already. */
export function formatKeyword({ keyword, key }: DiffRow): string {
  const name = key === null || keyword === 'required' ? keyword : `${keyword}/${key}`;
  return truncateMiddle(name, MAX_NAME_LENGTH);
}

/** For example "maxLength at /properties/id". */
export function formatChangeName(row: DiffRow): string {
  const keyword =
    row.keyword === 'required' && row.key !== null
      ? `required ${truncateMiddle(row.key, MAX_NAME_LENGTH)}`
      : formatKeyword(row);
  return `${keyword} at ${formatLongPointer(row.pointer)}`;
}

/** A whole row as one sentence, for screen readers. */
export function describeChange(row: DiffRow): string {
  const { label } = DIRECTION_APPEARANCE[row.direction];
  const values =
    row.enumChange === null
      ? `from ${row.beforeText ?? ABSENT_VALUE_LABEL} to ${row.afterText ?? ABSENT_VALUE_LABEL}`
      : `removed ${row.enumChange.removedText ?? ABSENT_VALUE_LABEL}, added ${row.enumChange.addedText ?? ABSENT_VALUE_LABEL}`;
  return `${label}: ${formatChangeName(row)}, ${values}`;
}

/** For example "3 tighten, 1 loosen, 2 changes". */
export function formatDirectionCounts(rows: DiffRow[]): string {
  return DIRECTIONS.flatMap(direction => {
    const count = rows.filter(row => row.direction === direction).length;
    if (count === 0) {
      return [];
    }
    return direction === 'change'
      ? formatQuantity(count, 'change')
      : `${formatCount(count)} ${direction}`;
  }).join(', ');
}

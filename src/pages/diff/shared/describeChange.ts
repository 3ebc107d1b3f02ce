import { formatLongPointer } from '../../../Components/formatters/formatLongPointer';
import { truncateMiddle } from '../../../Components/formatters/truncateMiddle';
import { SEVERITY_APPEARANCE } from '../../../Components/verdicts/outcomeAppearance';
import type { DiffRow } from '../../../engine/diff/rows/types';
import type { DiffDirection } from '../../../engine/diff/types';
import type { ChangeState } from '../../../models/acceptance';
import type { Change } from './listChanges';

const MAX_FIELD_LENGTH = 120;
const MAX_UNBROKEN_FIELD_LENGTH = 20;
const ABSENT_VALUE_LABEL = 'none';

export const DIRECTION_LABELS: Record<DiffDirection, string> = {
  tighten: 'Tighten',
  loosen: 'Loosen',
  change: 'Change',
};

export function formatField({ field }: Pick<DiffRow, 'field'>): string {
  return truncateMiddle(field, MAX_FIELD_LENGTH);
}

/** A zero-width space before each separator lets a long field wrap between its names. */
export function formatWrappableField(row: Pick<DiffRow, 'field'>): string {
  const text = formatField(row);
  return text.length > MAX_UNBROKEN_FIELD_LENGTH ? text.replace(/[./]/g, '\u200b$&') : text;
}

export function formatValueChange({
  beforeText,
  afterText,
}: Pick<DiffRow, 'beforeText' | 'afterText'>): string {
  return `${beforeText ?? ABSENT_VALUE_LABEL} → ${afterText ?? ABSENT_VALUE_LABEL}`;
}

/** For example "maxLength: 64 → 32". The field already names a property. */
export function formatValues(row: DiffRow): string {
  const values = formatValueChange(row);
  return row.keyword === 'properties' ? values : `${row.keyword}: ${values}`;
}

export function formatReason(reason: string): string {
  return `“${reason}”`;
}

function describeState(state: ChangeState): string {
  if (state.status === 'accepted') {
    return state.reason === '' ? 'Accepted' : `Accepted: ${state.reason}`;
  }
  return state.status === 'lapsed' ? 'Acceptance lapsed' : '';
}

/** A whole row, for screen readers. */
export function describeChange({ row, severity, state }: Change, reachText: string): string {
  const direction = row.direction === null ? '' : `${DIRECTION_LABELS[row.direction]}: `;
  const values = `from ${row.beforeText ?? ABSENT_VALUE_LABEL} to ${row.afterText ?? ABSENT_VALUE_LABEL}`;
  return [
    direction + formatField(row),
    row.message,
    SEVERITY_APPEARANCE[severity].label,
    describeState(state),
    reachText,
    `${row.keyword} at ${formatLongPointer(row.pointer)}, ${values}`,
  ]
    .filter(Boolean)
    .join('. ');
}

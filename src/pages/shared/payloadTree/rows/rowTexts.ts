import type { PayloadRow, ValueRow } from '../../../../engine/payloadTree/types';
import { formatCount, formatQuantity } from '../../../../models/formatCount';
import type { RowErrors } from './groupRowErrors';

/** An empty name, one with a control character, or one that starts or ends with a space. */
const NAME_THAT_NEEDS_QUOTES = /^$|^\s|\s$|[^\x20-\uffff]/;

/** Captures the name, unless it is spelled with an escape. */
export const MISSING_MEMBER_MESSAGE = /^must have property "([^"\\]+)"$/;

export function formatRowName(name: ValueRow['name']): string {
  if (typeof name !== 'string') {
    return name === null ? 'root' : String(name);
  }
  return NAME_THAT_NEEDS_QUOTES.test(name) ? JSON.stringify(name) : name;
}

/** The name of a row on its own, where an index alone would say little. */
export function formatRowTitle({ name }: ValueRow): string {
  return typeof name === 'number' ? `Item ${name}` : formatRowName(name);
}

export function formatRangeName(row: Extract<PayloadRow, { kind: 'range' }>): string {
  const ends = row.names?.map(formatRowName) ?? [row.startIndex, row.endIndex - 1].map(formatCount);
  return ends.join(' … ');
}

/** Such as "4 fields". Null for a scalar. */
export function formatChildCount(row: PayloadRow): string | null {
  if (row.kind === 'range') {
    return formatQuantity(row.endIndex - row.startIndex, row.names ? 'field' : 'item');
  }
  if (row.type !== 'object' && row.type !== 'array') {
    return null;
  }
  if (row.childCount === 0) {
    return `empty ${row.type}`;
  }
  return formatQuantity(row.childCount, row.type === 'object' ? 'field' : 'item');
}

/** Null for a scalar. */
export function getAddLabel({ type }: ValueRow): string | null {
  if (type === 'object') {
    return 'Add a field';
  }
  return type === 'array' ? 'Add an item' : null;
}

/** The first message in few words, and how many more there are. */
export function summarizeMessages(messages: string[]): string {
  const first = messages[0].replace(MISSING_MEMBER_MESSAGE, 'needs $1');
  return messages.length > 1 ? `${first} · ${formatCount(messages.length - 1)} more` : first;
}

/** What a screen reader says for a row. */
export function describeRow(row: PayloadRow, { messages, innerCount }: RowErrors): string {
  const parts =
    row.kind === 'range'
      ? [formatRangeName(row).replace(' … ', ' to ')]
      : [formatRowTitle(row), row.text];
  return [
    ...parts,
    formatChildCount(row),
    messages.length > 0 && `error: ${messages.join(', ')}`,
    innerCount > 0 && `${formatQuantity(innerCount, 'error')} inside`,
  ]
    .filter(Boolean)
    .join(', ');
}

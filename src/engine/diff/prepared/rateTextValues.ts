import type { MessageRole, SchemaSite } from '../../api/diff/types';
import { getTypeMask, TYPE_MASKS } from '../../schema/typeMasks';
import type { DiffRow } from '../rows/types';
import type { DiffEntry } from '../types';

/** The entries behind a row in one class of messages, and the sites that reach them. */
export type RowUse = { role: MessageRole; entries: DiffEntry[]; sites: SchemaSite[] };

const SCALAR_TYPES = TYPE_MASKS.string | TYPE_MASKS.number | TYPE_MASKS.boolean;

/** True when the receiver takes a string wherever the sender has a number or a boolean. */
function isReadAsString({ keyword, before, after }: DiffEntry, role: MessageRole): boolean {
  if (keyword !== 'type') {
    return false;
  }
  const [sent, received] = role === 'incoming' ? [before, after] : [after, before];
  const receivedTypes = getTypeMask(received);
  const unexpectedTypes = getTypeMask(sent) & ~(receivedTypes | SCALAR_TYPES);
  return (receivedTypes & TYPE_MASKS.string) !== 0 && unexpectedTypes === 0;
}

/** Outside JSON, every value is text, so `1` is as good a string as it is a number. */
export function rateTextValues(row: DiffRow, uses: RowUse[]): DiffRow {
  const isCompatible = uses.every(
    ({ role, entries, sites }) =>
      entries.length > 0 &&
      entries.every(entry => isReadAsString(entry, role)) &&
      sites.every(site => site.isText),
  );
  // Below `not` or an overlapping `oneOf`, a wider type can reject more.
  if (!isCompatible || row.severity === 'safe' || /\/(not|if|oneOf)(\/|$)/.test(row.pointer)) {
    return row;
  }
  const consequence = 'The value travels as text, so clients see no difference.';
  return { ...row, severity: 'safe', consequence, isUnproven: undefined };
}

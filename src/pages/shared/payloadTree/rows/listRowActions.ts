import type { ValueRow } from '../../../../engine/payloadTree/types';
import { getAddLabel } from './rowTexts';

export type RowActionName =
  'add' | 'duplicate' | 'copyPointer' | 'copyValue' | 'showField' | 'showText' | 'remove';

export type RowAction = { name: RowActionName; label: string };

/** `hasFields` is true for a payload that is in the corpus. */
export type RowCapabilities = { isReadOnly: boolean; hasFields: boolean };

/** What a row's sheet offers besides its form. A screen reader offers the same on the row. */
export function listRowActions(
  row: ValueRow,
  { isReadOnly, hasFields }: RowCapabilities,
): RowAction[] {
  const isRoot = row.name === null;
  const addLabel = getAddLabel(row);
  const actions: (RowAction | false)[] = [
    !isReadOnly && addLabel !== null && { name: 'add', label: addLabel },
    !isReadOnly && typeof row.name === 'number' && { name: 'duplicate', label: 'Duplicate' },
    !isRoot && { name: 'copyPointer', label: 'Copy pointer' },
    { name: 'copyValue', label: 'Copy value' },
    !isRoot && hasFields && { name: 'showField', label: 'See field' },
    { name: 'showText', label: 'Show in Text' },
    !isRoot && !isReadOnly && { name: 'remove', label: 'Remove' },
  ];
  return actions.filter(action => action !== false);
}

import type { EntryRow } from '../../../engine/outline/rows/types';
import type { SchemaSide } from '../../../engine/schema/types';
import { useAppDispatch } from '../../../store/hooks';
import { showDetail, showSchema } from '../../../store/state/navigationSlice';
import type { Change } from '../../diff/shared/listChanges';
import { useOpenChange } from './sheet/useOpenChange';

type RowActions = {
  /** Opens its sheet, or for a part of an operation its text. Null for a row that has neither. */
  openRow: (() => void) | null;
  /** Opens its only change, or else the list of them. */
  openChanges(): void;
};

export function useRowActions(
  side: SchemaSide,
  row: EntryRow,
  changes: Change[],
  openSheet: () => void,
): RowActions {
  const dispatch = useAppDispatch();
  const openChange = useOpenChange();
  const { kind, operation } = row;
  // An operation that fails closed opens at the cause.
  const pointer = operation?.fault?.pointer ?? row.pointer;
  const showText = pointer === undefined ? null : () => dispatch(showSchema({ side, pointer }));

  function openChanges(): void {
    if (operation) {
      dispatch(showDetail({ kind: 'operationChanges', operationKey: operation.key }));
    } else if (changes.length === 1) {
      openChange(changes[0]);
    } else {
      openSheet();
    }
  }

  return { openRow: kind === 'group' ? showText : openSheet, openChanges };
}

import { useState, type ReactElement } from 'react';
import { showToast } from '../../../../Components/feedback/Toast';
import type { EditOperation } from '../../../../engine/patch/applyEdit';
import type { PayloadRowList, ValueRow } from '../../../../engine/payloadTree/types';
import { appendToken } from '../../../../engine/pointer/formatPointer';
import { getParentPointer } from '../../../../engine/pointer/splitPointer';
import { useAppDispatch } from '../../../../store/hooks';
import { pushDetail } from '../../../../store/state/navigationSlice';
import type { RevealTarget } from '../../../../store/state/navigationTypes';
import { showFailureToast } from '../../actions/showFailureToast';
import { useCopyText } from '../../actions/useCopyText';
import type { RowErrors } from '../rows/groupRowErrors';
import type { RowActionName } from '../rows/listRowActions';
import { formatRowTitle } from '../rows/rowTexts';
import type { ParsedSubject } from '../types';
import { AddSheet } from './AddSheet';
import { applyTreeEdit } from './applyTreeEdit';
import { findSameRow } from './findSameRow';
import { ValueSheet } from './ValueSheet';

type RowSheetsOptions = {
  subject: ParsedSubject;
  list: PayloadRowList;
  rowErrors: Map<string, RowErrors>;
  /** While it is false, a sheet waits for the current rows. */
  isCurrent: boolean;
  showValue(pointer: string): void;
  onShowText(target: RevealTarget): void;
};

type RowSheets = {
  dialog: ReactElement | null;
  openValueSheet(row: ValueRow): void;
  runAction(row: ValueRow, name: RowActionName): void;
};

/** `subject` is the one that `row` was listed from. */
type RowTarget = { row: ValueRow; subject: ParsedSubject };

type OpenSheet = RowTarget & { kind: 'value' | 'add' };

/** `list` has the rows that were shown when the sheet was requested. */
type SheetRequest = { kind: OpenSheet['kind']; pointer: string; list: PayloadRowList };

async function applyOperation(
  subject: ParsedSubject,
  operation: EditOperation,
  onApplied: () => void,
): Promise<void> {
  const result = await applyTreeEdit(subject, [operation]);
  if (result?.ok) {
    onApplied();
  } else if (result) {
    showFailureToast(result.failure);
  }
}

export function useRowSheets(options: RowSheetsOptions): RowSheets {
  const { subject, list, rowErrors, isCurrent, showValue, onShowText } = options;
  const dispatch = useAppDispatch();
  const copyPointer = useCopyText('Pointer');
  const copyValue = useCopyText('Value');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [request, setRequest] = useState<SheetRequest | null>(null);

  if (request !== null && isCurrent) {
    const row = findSameRow(request.pointer, request.list, list);
    setRequest(null);
    setSheet(row && { kind: request.kind, row, subject });
  }

  const openSheet = (kind: OpenSheet['kind'], { pointer }: ValueRow): void =>
    setRequest({ kind, pointer, list });

  function runAction(target: RowTarget, name: RowActionName): unknown {
    const { row } = target;
    const { source, payloadId } = target.subject;
    const { pointer, sourceRange } = row;
    switch (name) {
      case 'add':
        return openSheet('add', row);
      case 'duplicate': {
        const path = appendToken(getParentPointer(pointer), Number(row.name) + 1);
        return applyOperation(target.subject, { op: 'copy', from: pointer, path }, () =>
          showValue(path),
        );
      }
      case 'copyPointer':
        return copyPointer(pointer);
      case 'copyValue':
        return copyValue(source.text.slice(sourceRange.startOffset, sourceRange.endOffset));
      case 'showField':
        return payloadId && dispatch(pushDetail({ kind: 'field', target: { payloadId, pointer } }));
      case 'showText':
        return onShowText({ pointer });
      case 'remove':
        return applyOperation(target.subject, { op: 'remove', path: pointer }, () =>
          showToast(`${formatRowTitle(row)} removed`),
        );
    }
  }

  function renderSheet({ kind, ...target }: OpenSheet): ReactElement {
    const sheetProps = { ...target, onEdited: showValue, onClose: () => setSheet(null) };
    return kind === 'add' ? (
      <AddSheet {...sheetProps} />
    ) : (
      <ValueSheet
        {...sheetProps}
        errorMessages={rowErrors.get(target.row.key)?.messages ?? []}
        onAction={name => runAction(target, name)}
      />
    );
  }

  return {
    dialog: sheet && renderSheet(sheet),
    openValueSheet: row => openSheet('value', row),
    runAction: (row, name) => runAction({ row, subject }, name),
  };
}

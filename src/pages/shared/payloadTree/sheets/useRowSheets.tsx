import { useState, type ReactElement } from 'react';
import { showToast } from '../../../../Components/feedback/Toast';
import type { TreeRowAction } from '../../../../Components/tree/TreeRow';
import type { EditOperation } from '../../../../engine/patch/applyEdit';
import type { ValueRow } from '../../../../engine/payloadTree/types';
import { appendToken } from '../../../../engine/pointer/formatPointer';
import { getParentPointer } from '../../../../engine/pointer/splitPointer';
import { useAppDispatch } from '../../../../store/hooks';
import { pushDetail } from '../../../../store/state/navigationSlice';
import type { RevealTarget } from '../../../../store/state/navigationTypes';
import { showFailureToast } from '../../actions/showFailureToast';
import { useCopyText } from '../../actions/useCopyText';
import type { RowErrors } from '../rows/groupRowErrors';
import { formatRowTitle, getAddLabel } from '../rows/rowTexts';
import type { ParsedSubject } from '../types';
import { AddSheet } from './AddSheet';
import { type RowAction, ValueSheet } from './ValueSheet';

type RowSheetsOptions = {
  subject: ParsedSubject;
  rowErrors: Map<string, RowErrors>;
  /** While it is false, no row can be acted on. */
  isCurrent: boolean;
  showValue(pointer: string): void;
  onShowText(target: RevealTarget): void;
};

type RowSheets = {
  dialog: ReactElement | null;
  openValueSheet(row: ValueRow): void;
  openAddSheet(row: ValueRow): void;
  /** What the row's sheet offers, for screen readers to run without opening it. */
  listActions(row: ValueRow): TreeRowAction[];
};

/** `subject` is the one that `row` was listed from. */
type OpenSheet = { kind: 'value' | 'add'; row: ValueRow; subject: ParsedSubject };

export function useRowSheets(options: RowSheetsOptions): RowSheets {
  const { subject, rowErrors, isCurrent, showValue, onShowText } = options;
  const { source, draft, payloadId } = subject;
  const dispatch = useAppDispatch();
  const copyPointer = useCopyText('Pointer');
  const copyValue = useCopyText('Value');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  function openSheet(kind: OpenSheet['kind'], row: ValueRow): void {
    if (isCurrent) {
      setSheet({ kind, row, subject });
    }
  }

  async function applyOperation(operation: EditOperation, onApplied: () => void): Promise<void> {
    const result = isCurrent ? await draft?.applyEdit([operation]) : undefined;
    if (result?.ok) {
      onApplied();
    } else if (result) {
      showFailureToast(result.failure);
    }
  }

  function listEditActions(row: ValueRow): RowAction[] {
    const { pointer, name } = row;
    const addLabel = getAddLabel(row);
    const actions: RowAction[] = [];
    if (addLabel !== null) {
      actions.push({ label: addLabel, closesSheet: true, onPress: () => openSheet('add', row) });
    }
    if (typeof name === 'number') {
      const path = appendToken(getParentPointer(pointer), name + 1);
      const onPress = (): void =>
        void applyOperation({ op: 'copy', from: pointer, path }, () => showValue(path));
      actions.push({ label: 'Duplicate', closesSheet: true, onPress });
    }
    return actions;
  }

  function listActions(row: ValueRow): RowAction[] {
    const { pointer, sourceRange } = row;
    const actions: (RowAction | false)[] = [
      ...(draft ? listEditActions(row) : []),
      pointer !== '' && { label: 'Copy pointer', onPress: () => copyPointer(pointer) },
      {
        label: 'Copy value',
        onPress: () => copyValue(source.text.slice(sourceRange.startOffset, sourceRange.endOffset)),
      },
      payloadId !== undefined &&
        pointer !== '' && {
          label: 'See field',
          closesSheet: true,
          onPress: () => dispatch(pushDetail({ kind: 'field', target: { payloadId, pointer } })),
        },
      { label: 'Show in Text', closesSheet: true, onPress: () => onShowText({ pointer }) },
      draft !== undefined &&
        pointer !== '' && {
          label: 'Remove',
          closesSheet: true,
          isDestructive: true,
          onPress: () =>
            applyOperation({ op: 'remove', path: pointer }, () =>
              showToast(`${formatRowTitle(row)} removed`),
            ),
        },
    ];
    return actions.filter(action => action !== false);
  }

  function renderSheet({ kind, ...target }: OpenSheet): ReactElement {
    const sheetProps = { ...target, onEdited: showValue, onClose: () => setSheet(null) };
    return kind === 'add' ? (
      <AddSheet {...sheetProps} />
    ) : (
      <ValueSheet
        {...sheetProps}
        errorMessages={rowErrors.get(target.row.key)?.messages ?? []}
        actions={listActions(target.row)}
      />
    );
  }

  return {
    dialog: sheet && renderSheet(sheet),
    openValueSheet: row => openSheet('value', row),
    openAddSheet: row => openSheet('add', row),
    listActions,
  };
}

import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow } from '../../../Components/controls/ButtonRow';
import { showToast } from '../../../Components/feedback/Toast';
import { useIsKeyboardVisible } from '../../../Components/hooks/useIsKeyboardVisible';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { isValidJson } from '../../../models/payload';
import { useAppDispatch } from '../../../store/hooks';
import { showPatchTargets } from '../../../store/patches/showPatchTargets';
import { useAssignPayloads } from '../assignment/useAssignPayloads';
import { useIsApiProject } from '../queries/useIsApiProject';
import { SelectionSummary } from '../selection/SelectionSummary';
import { DeletePayloadsDialog } from './DeletePayloadsDialog';
import { useExportPayloads } from './useExportPayloads';
import type { PayloadSelection } from './usePayloadSelection';

// On a phone, three buttons share one row, and four take two rows.
const MIN_WIDTH_OF_THREE_BUTTONS = 84;
const MIN_WIDTH_OF_FOUR_BUTTONS = 136;

type SelectionBarProps = {
  selection: PayloadSelection;
  isFiltered: boolean;
  /** In Replay, the selected payloads whose text is no longer the one that the row describes. */
  editedCount?: number;
};

function listDeletionNotices(props: SelectionBarProps): string[] {
  const { selection, isFiltered, editedCount = 0 } = props;
  const groups = [
    { count: selection.hiddenCount, clause: `the ${isFiltered ? 'filter' : 'search'} hides` },
    { count: editedCount, clause: 'changed after the replay' },
  ];
  return groups
    .filter(({ count }) => count > 0)
    .map(
      ({ count, clause }) => `This includes ${formatQuantity(count, 'payload')} that ${clause}.`,
    );
}

/** What can be done with the selected payloads, in Corpus and in Replay. */
export function SelectionBar(props: SelectionBarProps): ReactElement {
  const { selection, editedCount = 0 } = props;
  const { selectedPayloads } = selection;
  const dispatch = useAppDispatch();
  const isApi = useIsApiProject() === true;
  const isKeyboardVisible = useIsKeyboardVisible();
  const exporter = useExportPayloads();
  const assignment = useAssignPayloads(selection.endSelection);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isEmpty = selectedPayloads.length === 0;
  const countSuffix = isEmpty ? '' : ` ${formatCount(selectedPayloads.length)}`;

  function showInPatchLab(): void {
    const targetIds = selectedPayloads.filter(isValidJson).map(payload => payload.id);
    const skippedCount = selectedPayloads.length - targetIds.length;
    dispatch(showPatchTargets(targetIds));
    if (skippedCount > 0) {
      const subject = formatQuantity(skippedCount, 'payload that does', 'payloads that do');
      showToast(`Left out ${subject} not parse`, 'warning');
    }
  }

  const bar = (
    <BottomActionBar>
      <View>
        <SelectionSummary
          selection={selection}
          selectedCount={selectedPayloads.length}
          hiddenCount={selection.hiddenCount}
          note={editedCount > 0 ? `${formatCount(editedCount)} edited since the replay` : undefined}
        />
        <ButtonRow minButtonWidth={isApi ? MIN_WIDTH_OF_FOUR_BUTTONS : MIN_WIDTH_OF_THREE_BUTTONS}>
          {isApi && (
            <Button
              variant="secondary"
              label="Assign"
              accessibilityLabel={`Assign${countSuffix}`}
              isDisabled={isEmpty}
              onPress={() => assignment.openPicker(selectedPayloads.map(payload => payload.id))}
            />
          )}
          <Button
            variant="secondary"
            label="Patch"
            accessibilityLabel={`Patch${countSuffix}`}
            isDisabled={!selectedPayloads.some(isValidJson)}
            onPress={showInPatchLab}
          />
          <Button
            variant="secondary"
            label="Export"
            isDisabled={isEmpty}
            onPress={() => exporter.openMenu(selectedPayloads)}
          />
          <Button
            variant="destructive"
            label="Delete"
            accessibilityLabel={`Delete${countSuffix}`}
            isDisabled={isEmpty}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </ButtonRow>
      </View>
    </BottomActionBar>
  );
  return (
    <>
      {!isKeyboardVisible && bar}
      {exporter.dialog}
      {assignment.dialog}
      {isConfirmingDeletion && (
        <DeletePayloadsDialog
          payloads={selectedPayloads}
          notices={listDeletionNotices(props)}
          onDeleted={selection.endSelection}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

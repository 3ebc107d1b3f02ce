import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow } from '../../../Components/controls/ButtonRow';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { formatCount } from '../../../models/formatCount';
import { LIMITS } from '../../../models/limits';
import { usePayloadCount } from '../../shared/queries/workspaceHooks';
import type { PayloadSelection } from './usePayloadSelection';

// On a phone, three buttons share one row, and four take two rows.
const MIN_WIDTH_OF_THREE_BUTTONS = 112;
const MIN_WIDTH_OF_FOUR_BUTTONS = 136;

type CorpusActionBarProps = {
  selection: PayloadSelection;
  onAdd(): void;
  /** Absent outside an API project. */
  onAssign?(): void;
  onExport(): void;
  onDelete(): void;
};

export function CorpusActionBar({
  selection,
  onAdd,
  onAssign,
  onExport,
  onDelete,
}: CorpusActionBarProps): ReactElement {
  const isFull = usePayloadCount() >= LIMITS.payloadCount;
  const selectedCount = selection.selectedPayloads.length;
  return (
    <BottomActionBar>
      {selection.isActive ? (
        <ButtonRow
          minButtonWidth={onAssign ? MIN_WIDTH_OF_FOUR_BUTTONS : MIN_WIDTH_OF_THREE_BUTTONS}
        >
          <Button
            variant="secondary"
            label={selection.isAllSelected ? 'Deselect all' : 'Select all'}
            onPress={selection.toggleAll}
          />
          {onAssign && (
            <Button
              label={selectedCount === 0 ? 'Assign' : `Assign ${formatCount(selectedCount)}`}
              isDisabled={selectedCount === 0}
              onPress={onAssign}
            />
          )}
          <Button
            variant="secondary"
            label="Export"
            isDisabled={selectedCount === 0}
            onPress={onExport}
          />
          <Button
            variant="destructive"
            label={selectedCount === 0 ? 'Delete' : `Delete ${formatCount(selectedCount)}`}
            isDisabled={selectedCount === 0}
            onPress={onDelete}
          />
        </ButtonRow>
      ) : (
        <Button icon="plus" label="Add payloads" isDisabled={isFull} onPress={onAdd} />
      )}
    </BottomActionBar>
  );
}

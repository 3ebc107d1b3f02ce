import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow } from '../../../Components/controls/ButtonRow';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { useCloseThenRun } from '../../../Components/dialogs/useCloseThenRun';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import type { Assignment } from '../../../engine/api/types';
import { QueryErrorState } from '../queries/QueryErrorState';
import { AssignmentTargetList } from './AssignmentTargetList';
import { useAssignmentTargets } from './useAssignmentTargets';

type AssignmentDialogProps = {
  title: string;
  message: string;
  /** The key of the target to mark as the current one. */
  currentKey: string | null;
  canClear: boolean;
  /** Called after `onClose`, with null for Clear assignment. */
  onAssign(assignment: Assignment | null): void;
  onClose(): void;
};

/** Lets the user choose one body or component of the open project's API. */
export function AssignmentDialog({
  title,
  message,
  currentKey,
  canClear,
  onAssign,
  onClose,
}: AssignmentDialogProps): ReactElement {
  const query = useAssignmentTargets();
  const closeThenRun = useCloseThenRun(onClose);

  return (
    <Dialog
      title={title}
      message={message}
      contentLayout="list"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          {canClear && (
            <Button
              variant="secondary"
              label="Clear assignment"
              onPress={() => closeThenRun(() => onAssign(null))}
            />
          )}
        </ButtonRow>
      }
    >
      {query.status === 'loading' && <LoadingState label="Reading the descriptions" />}
      {query.status === 'error' && (
        <QueryErrorState title="The descriptions could not be read" query={query} />
      )}
      {query.status === 'ready' && (
        <AssignmentTargetList
          targets={query.value}
          currentKey={currentKey}
          onSelect={({ assignment }) => closeThenRun(() => onAssign(assignment))}
        />
      )}
    </Dialog>
  );
}

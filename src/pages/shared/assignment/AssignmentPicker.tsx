import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow } from '../../../Components/controls/ButtonRow';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { useCloseThenRun } from '../../../Components/dialogs/useCloseThenRun';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import type { Assignment } from '../../../engine/api/types';
import { formatQuantity } from '../../../models/formatCount';
import type { Payload } from '../../../models/payload';
import { QueryErrorState } from '../queries/QueryErrorState';
import { usePayloads } from '../queries/workspaceHooks';
import { AssignmentTargetList } from './AssignmentTargetList';
import { getTargetKey } from './listAssignmentTargets';
import { useAssignmentTargets } from './useAssignmentTargets';

type AssignmentPickerProps = {
  payloadIds: string[];
  /** Called after `onClose`. A null `assignment` clears those of `payloadIds`. */
  onAssign(payloadIds: string[], assignment: Assignment | null): void;
  onClose(): void;
};

/** The key of the target that all of `payloads` are assigned to, or null. */
function findSharedKey(payloads: Payload[]): string | null {
  const keys = new Set(
    payloads.map(({ assignment }) => (assignment ? getTargetKey(assignment) : null)),
  );
  return keys.size === 1 ? [...keys][0] : null;
}

export function AssignmentPicker({
  payloadIds,
  onAssign,
  onClose,
}: AssignmentPickerProps): ReactElement {
  const query = useAssignmentTargets();
  const closeThenRun = useCloseThenRun(onClose);
  const selectedIds = new Set(payloadIds);
  const payloads = usePayloads().filter(({ id }) => selectedIds.has(id));
  const assignedIds = payloads.filter(({ assignment }) => assignment).map(({ id }) => id);

  return (
    <Dialog
      title={`Assign ${formatQuantity(payloads.length, 'payload')}`}
      message={`Choose the body to replay ${payloads.length === 1 ? 'it' : 'them'} against.`}
      contentLayout="list"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          {assignedIds.length > 0 && (
            <Button
              variant="secondary"
              label="Clear assignment"
              onPress={() => closeThenRun(() => onAssign(assignedIds, null))}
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
          currentKey={findSharedKey(payloads)}
          onSelect={({ assignment }) => closeThenRun(() => onAssign(payloadIds, assignment))}
        />
      )}
    </Dialog>
  );
}

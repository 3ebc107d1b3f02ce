import type { ReactElement } from 'react';
import type { Assignment } from '../../../engine/api/types';
import { formatQuantity } from '../../../models/formatCount';
import type { Payload } from '../../../models/payload';
import { usePayloads } from '../queries/workspaceHooks';
import { AssignmentDialog } from './AssignmentDialog';
import { getTargetKey } from './listAssignmentTargets';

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
  const selectedIds = new Set(payloadIds);
  const payloads = usePayloads().filter(({ id }) => selectedIds.has(id));
  const assignedIds = payloads.filter(({ assignment }) => assignment).map(({ id }) => id);

  return (
    <AssignmentDialog
      title={`Assign ${formatQuantity(payloads.length, 'payload')}`}
      message={`Choose the body to replay ${payloads.length === 1 ? 'it' : 'them'} against.`}
      currentKey={findSharedKey(payloads)}
      canClear={assignedIds.length > 0}
      onAssign={assignment => onAssign(assignment === null ? assignedIds : payloadIds, assignment)}
      onClose={onClose}
    />
  );
}

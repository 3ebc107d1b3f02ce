import { type ReactNode, useState } from 'react';
import { showToast } from '../../../Components/feedback/Toast';
import type { Assignment } from '../../../engine/api/types';
import { formatAssignment } from '../../../models/formatAddress';
import { formatQuantity } from '../../../models/formatCount';
import { assignPayloads } from '../../../store/payloads/assignPayloads';
import { useRunAction } from '../actions/useRunAction';
import { useProjectId } from '../queries/workspaceHooks';
import { AssignmentPicker } from './AssignmentPicker';

type AssignAction = { openPicker(payloadIds: string[]): void; dialog: ReactNode };

/** Lets the user choose the schema of some payloads of an API project. The caller renders `dialog`. */
export function useAssignPayloads(onAssigned?: () => void): AssignAction {
  const runAction = useRunAction();
  const projectId = useProjectId();
  const [pickedIds, setPickedIds] = useState<string[] | null>(null);

  async function assignAndReport(
    payloadIds: string[],
    assignment: Assignment | null,
  ): Promise<void> {
    if (!(await runAction(assignPayloads({ projectId, payloadIds, assignment }))).ok) {
      return;
    }
    const payloads = formatQuantity(payloadIds.length, 'payload');
    showToast(
      assignment === null
        ? `Cleared the assignment of ${payloads}`
        : `Assigned ${payloads} to ${formatAssignment(assignment)}`,
    );
    onAssigned?.();
  }

  return {
    openPicker: setPickedIds,
    dialog: pickedIds && (
      <AssignmentPicker
        payloadIds={pickedIds}
        onAssign={assignAndReport}
        onClose={() => setPickedIds(null)}
      />
    ),
  };
}

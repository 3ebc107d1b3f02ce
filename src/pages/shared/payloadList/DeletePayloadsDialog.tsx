import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { showToast } from '../../../Components/feedback/Toast';
import { quoteName } from '../../../Components/formatters/quoteName';
import { formatQuantity } from '../../../models/formatCount';
import type { Payload } from '../../../models/payload';
import { useAppStore } from '../../../store/hooks';
import { deletePayloads } from '../../../store/payloads/deletePayloads';
import { goBack, selectDetailEntries } from '../../../store/state/navigationSlice';
import { useRunAction } from '../actions/useRunAction';
import { useProjectId } from '../queries/workspaceHooks';

type DeletePayloadsDialogProps = {
  payloads: Payload[];
  /** Sentences about the payloads that the user may not expect among them. */
  notices?: string[];
  onDeleted?(): void;
  onClose(): void;
};

function describePayloads(payloads: Payload[]): string {
  return payloads.length === 1
    ? quoteName(payloads[0].fileName)
    : formatQuantity(payloads.length, 'payload');
}

export function DeletePayloadsDialog(props: DeletePayloadsDialogProps): ReactElement {
  const { payloads, notices = [], onDeleted, onClose } = props;
  const store = useAppStore();
  const runAction = useRunAction();
  const projectId = useProjectId();

  async function deleteAndReport(): Promise<void> {
    const payloadIds = payloads.map(payload => payload.id);
    if (!(await runAction(deletePayloads({ projectId, payloadIds }))).ok) {
      return;
    }
    const detail = selectDetailEntries(store.getState()).at(-1)?.detail;
    if (detail?.kind === 'payloadEditor' && payloadIds.some(id => id === detail.payloadId)) {
      store.dispatch(goBack());
    }
    showToast(`Deleted ${describePayloads(payloads)}`);
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={`Delete ${describePayloads(payloads)}?`}
      message={[...notices, 'This cannot be undone. Snapshots keep their own copies.'].join(' ')}
      confirmLabel="Delete"
      onConfirm={deleteAndReport}
      onClose={onClose}
    />
  );
}

import { type ReactElement, useCallback, useState } from 'react';
import { ActionMenu, type MenuItem } from '../../../Components/dialogs/ActionMenu';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { NameDialog } from '../../../Components/dialogs/NameDialog';
import { showToast } from '../../../Components/feedback/Toast';
import { formatFingerprint } from '../../../Components/formatters/formatFingerprint';
import { truncateMiddle } from '../../../Components/formatters/truncateMiddle';
import { formatAddress } from '../../../models/formatAddress';
import { formatQuantity } from '../../../models/formatCount';
import type { Payload } from '../../../models/payload';
import { useAppDispatch, useAppStore } from '../../../store/hooks';
import { deletePayloads } from '../../../store/payloads/deletePayloads';
import { renamePayload } from '../../../store/payloads/renamePayload';
import { goBack, selectDetailEntries } from '../../../store/state/navigationSlice';
import { useCopyText } from '../../shared/actions/useCopyText';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useSubmitName } from '../../shared/actions/useSubmitName';
import { useAssignPayloads } from '../../shared/assignment/useAssignPayloads';
import { useIsApiProject } from '../../shared/queries/useIsApiProject';
import { useProjectId } from '../../shared/queries/workspaceHooks';

const MAX_NAME_LENGTH = 60;

type OpenDialog =
  | { kind: 'menu' | 'rename'; payload: Payload }
  | { kind: 'delete'; payloads: Payload[]; hiddenCount: number };

type PayloadDialogs = {
  openMenu(payload: Payload): void;
  /** `hiddenCount` of the `payloads` are not listed under the current search. */
  confirmDeletion(payloads: Payload[], hiddenCount?: number): void;
  dialog: ReactElement;
};

function describePayloads(payloads: Payload[]): string {
  return payloads.length === 1
    ? `“${truncateMiddle(payloads[0].fileName, MAX_NAME_LENGTH)}”`
    : formatQuantity(payloads.length, 'payload');
}

function describeDeletion(hiddenCount: number): string {
  const warning = 'This cannot be undone. Snapshots keep their own copies.';
  return hiddenCount === 0
    ? warning
    : `This includes ${formatQuantity(hiddenCount, 'payload')} that the search hides. ${warning}`;
}

/** A payload's menu, and the dialogs that assign, rename and delete. */
export function usePayloadDialogs(onDeleted?: () => void): PayloadDialogs {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const submitName = useSubmitName();
  const copyFingerprint = useCopyText('Fingerprint');
  const projectId = useProjectId();
  const isApi = useIsApiProject();
  const assignment = useAssignPayloads();
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const openMenu = useCallback((payload: Payload) => setOpenDialog({ kind: 'menu', payload }), []);
  const confirmDeletion = (payloads: Payload[], hiddenCount = 0): void =>
    setOpenDialog({ kind: 'delete', payloads, hiddenCount });

  async function deleteAndReport(payloads: Payload[]): Promise<void> {
    const payloadIds = payloads.map(payload => payload.id);
    if (!(await runAction(deletePayloads({ projectId, payloadIds }))).ok) {
      return;
    }
    const detail = selectDetailEntries(store.getState()).at(-1)?.detail;
    if (detail?.kind === 'payloadEditor' && payloadIds.some(id => id === detail.payloadId)) {
      dispatch(goBack());
    }
    showToast(`Deleted ${describePayloads(payloads)}`);
    onDeleted?.();
  }

  function createAssignItem(payload: Payload): MenuItem {
    return {
      label: 'Assign',
      description: payload.assignment
        ? formatAddress(payload)
        : 'To an operation, a webhook or a component',
      icon: 'link-variant',
      onPress: () => assignment.openPicker([payload.id]),
    };
  }

  function renderDialog(dialog: OpenDialog): ReactElement {
    switch (dialog.kind) {
      case 'menu':
        return (
          <ActionMenu
            title={dialog.payload.fileName}
            onClose={closeDialog}
            items={[
              ...(isApi ? [createAssignItem(dialog.payload)] : []),
              {
                label: 'Rename',
                icon: 'pencil-outline',
                onPress: () => setOpenDialog({ kind: 'rename', payload: dialog.payload }),
              },
              {
                label: 'Copy fingerprint',
                description: `SHA-256 ${formatFingerprint(dialog.payload.sha256)}`,
                icon: 'content-copy',
                onPress: () => copyFingerprint(dialog.payload.sha256),
              },
              {
                label: 'Delete',
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: () => confirmDeletion([dialog.payload]),
              },
            ]}
          />
        );
      case 'rename':
        return (
          <NameDialog
            title="Rename payload"
            label="File name"
            autoCapitalize="none"
            initialName={dialog.payload.fileName}
            submitLabel="Rename"
            onSubmit={fileName =>
              submitName(renamePayload({ projectId, payloadId: dialog.payload.id, fileName }))
            }
            onClose={closeDialog}
          />
        );
      case 'delete':
        return (
          <ConfirmDialog
            isDestructive
            title={`Delete ${describePayloads(dialog.payloads)}?`}
            message={describeDeletion(dialog.hiddenCount)}
            confirmLabel="Delete"
            onConfirm={() => deleteAndReport(dialog.payloads)}
            onClose={closeDialog}
          />
        );
    }
  }

  return {
    openMenu,
    confirmDeletion,
    dialog: (
      <>
        {openDialog && renderDialog(openDialog)}
        {assignment.dialog}
      </>
    ),
  };
}

import { type ReactElement, useCallback, useState } from 'react';
import { ActionMenu, type MenuItem } from '../../../Components/dialogs/ActionMenu';
import { NameDialog } from '../../../Components/dialogs/NameDialog';
import { formatAddress } from '../../../models/formatAddress';
import { formatFingerprint } from '../../../models/formatFingerprint';
import type { Payload } from '../../../models/payload';
import { renamePayload } from '../../../store/payloads/renamePayload';
import { useCopyText } from '../../shared/actions/useCopyText';
import { useSubmitAction } from '../../shared/actions/useSubmitAction';
import { useAssignPayloads } from '../../shared/assignment/useAssignPayloads';
import { DeletePayloadsDialog } from '../../shared/payloadList/DeletePayloadsDialog';
import { useIsApiProject } from '../../shared/queries/useIsApiProject';
import { useProjectId } from '../../shared/queries/workspaceHooks';

type OpenDialog = { kind: 'menu' | 'rename' | 'delete'; payload: Payload };

type PayloadDialogs = { openMenu(payload: Payload): void; dialog: ReactElement };

/** A payload's menu, and the dialogs that assign, rename and delete. */
export function usePayloadDialogs(): PayloadDialogs {
  const submitName = useSubmitAction();
  const copyFingerprint = useCopyText('Fingerprint');
  const projectId = useProjectId();
  const isApi = useIsApiProject();
  const assignment = useAssignPayloads();
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const openMenu = useCallback((payload: Payload) => setOpenDialog({ kind: 'menu', payload }), []);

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
                onPress: () => setOpenDialog({ kind: 'delete', payload: dialog.payload }),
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
        return <DeletePayloadsDialog payloads={[dialog.payload]} onClose={closeDialog} />;
    }
  }

  return {
    openMenu,
    dialog: (
      <>
        {openDialog && renderDialog(openDialog)}
        {assignment.dialog}
      </>
    ),
  };
}

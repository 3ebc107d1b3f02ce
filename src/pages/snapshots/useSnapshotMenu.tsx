import { type ReactNode, useState } from 'react';
import { ActionMenu, type MenuItem } from '../../Components/dialogs/ActionMenu';
import { ConfirmDialog } from '../../Components/dialogs/ConfirmDialog';
import { showToast } from '../../Components/feedback/Toast';
import { SIDE_LABELS } from '../../models/labels';
import { SCHEMA_SIDES } from '../../models/schema';
import type { Snapshot } from '../../models/snapshot';
import { useAppDispatch } from '../../store/hooks';
import { deleteSnapshot } from '../../store/snapshots/deleteSnapshot';
import { showDetail } from '../../store/state/navigationSlice';
import { useRunAction } from '../shared/actions/useRunAction';
import { useProjectId } from '../shared/queries/workspaceHooks';

type SnapshotMenu = { open(snapshot: Snapshot): void; dialog: ReactNode };

export function useSnapshotMenu(): SnapshotMenu {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const projectId = useProjectId();
  const [menuTarget, setMenuTarget] = useState<Snapshot | null>(null);
  const [deletionTarget, setDeletionTarget] = useState<Snapshot | null>(null);

  function listMenuItems(snapshot: Snapshot): MenuItem[] {
    const viewItems = SCHEMA_SIDES.map((side): MenuItem => {
      const source = { sha256: snapshot[`${side}Sha`] };
      const document = { title: SIDE_LABELS[side], subtitle: snapshot.label, source };
      return {
        label: `View ${side}`,
        icon: 'code-json',
        onPress: () => dispatch(showDetail({ kind: 'document', ...document })),
      };
    });
    return [
      ...viewItems,
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => setDeletionTarget(snapshot),
      },
    ];
  }

  async function deleteAndReport(snapshotId: string): Promise<void> {
    if ((await runAction(deleteSnapshot({ projectId, snapshotId }))).ok) {
      showToast('Snapshot deleted');
    }
  }

  return {
    open: setMenuTarget,
    dialog: (
      <>
        {menuTarget && (
          <ActionMenu
            title={menuTarget.label}
            items={listMenuItems(menuTarget)}
            onClose={() => setMenuTarget(null)}
          />
        )}
        {deletionTarget && (
          <ConfirmDialog
            isDestructive
            title={`Delete “${deletionTarget.label}”?`}
            message="The current schemas and corpus stay as they are. This cannot be undone."
            confirmLabel="Delete"
            onConfirm={() => deleteAndReport(deletionTarget.id)}
            onClose={() => setDeletionTarget(null)}
          />
        )}
      </>
    ),
  };
}

import { type ReactNode, useState } from 'react';
import { showToast } from '../../Components/feedback/Toast';
import type { ListedSnapshot } from '../../models/snapshot';
import { useAppDispatch } from '../../store/hooks';
import { restoreSnapshot } from '../../store/snapshots/restoreSnapshot';
import { showLinkedSection } from '../../store/state/navigationSlice';
import { useRunAction } from '../shared/actions/useRunAction';
import { useProjectId } from '../shared/queries/workspaceHooks';
import { useReplay } from '../shared/replay/useReplay';
import { RestoreDialog, type RestoreRequest } from './RestoreDialog';

type RestoreAction = { start(request: RestoreRequest): void; dialog: ReactNode };

export function useRestoreSnapshot(snapshots: ListedSnapshot[]): RestoreAction {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { startReplay } = useReplay();
  const projectId = useProjectId();
  const [request, setRequest] = useState<RestoreRequest | null>(null);

  async function restoreAndReport({ snapshot, replaysAfterwards }: RestoreRequest): Promise<void> {
    if (!(await runAction(restoreSnapshot({ projectId, snapshotId: snapshot.id }))).ok) {
      return;
    }
    showToast(`Restored “${snapshot.label}”`);
    if (replaysAfterwards) {
      dispatch(showLinkedSection('replay'));
      startReplay();
    }
  }

  return {
    start: setRequest,
    dialog: request && (
      <RestoreDialog
        {...request}
        existingBackup={snapshots.find(snapshot => snapshot.equalsCurrentState)}
        onConfirm={() => restoreAndReport(request)}
        onClose={() => setRequest(null)}
      />
    ),
  };
}

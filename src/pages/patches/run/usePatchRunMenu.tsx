import { type ReactNode, useState } from 'react';
import type { MenuItem } from '../../../Components/dialogs/ActionMenu';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { showToast } from '../../../Components/feedback/Toast';
import { quoteName } from '../../../Components/formatters/quoteName';
import { formatQuantity } from '../../../models/formatCount';
import { type ClassifiedTarget, hasRunResult, type PatchRun } from '../../../models/patchRun';
import { contentTextQuery } from '../../../store/content/contentTextQuery';
import { useAppDispatch } from '../../../store/hooks';
import { deletePatchRun } from '../../../store/patches/deletePatchRun';
import { exportPatchRun, type PatchExportKind } from '../../../store/patches/exportPatchRun';
import { copyRunRecipe } from '../../../store/recipes/manageRecipes';
import { closeDetails } from '../../../store/state/navigationSlice';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { useOpenPatch } from '../editor/useOpenPatch';

export function usePatchRunMenu(
  run: PatchRun,
  entries: ClassifiedTarget[],
): { items: MenuItem[]; dialogs: ReactNode } {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const patchOpener = useOpenPatch();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const address = { projectId: useProjectId(), runId: run.id };
  const patchedCount = entries.length - run.targetCounts.failed - run.targetCounts.undecided;
  const migratedCount = entries.filter(hasRunResult).length;

  async function exportFiles(kind: PatchExportKind): Promise<void> {
    const result = await runAction(exportPatchRun({ ...address, kind }));
    if (result.ok) {
      showToast(`Saved “${result.value.fileName}”`);
    }
  }

  async function editPatch(): Promise<void> {
    const result = await runAction(
      contentTextQuery.initiate({ sha256: run.patchSha }, { subscribe: false }),
    );
    if (result.ok) {
      const payloadIds = entries.map(entry => entry.target.payloadId);
      patchOpener.openPatch(result.value, {
        selection: { kind: 'payloads', payloadIds, label: null },
        expandsWildcards: false,
      });
    }
  }

  async function copyRecipe(): Promise<void> {
    const result = await runAction(
      copyRunRecipe({ projectId: address.projectId, patchSha: run.patchSha }),
    );
    if (result.ok) {
      showToast(`${quoteName(result.value.name)} is now the current recipe`);
    }
  }

  async function deleteRun(): Promise<void> {
    if ((await runAction(deletePatchRun(address))).ok) {
      dispatch(closeDetails());
      showToast('Patch run deleted');
    }
  }

  const items: MenuItem[] = [
    {
      label: 'Export migrated payloads',
      description: `${formatQuantity(migratedCount, 'payload')} with this run’s result`,
      icon: 'file-export-outline',
      isDisabled: migratedCount === 0,
      onPress: () => exportFiles('migrated-payloads'),
    },
    {
      label: 'Export inverses',
      description: 'One JSON Patch per payload, to roll back',
      icon: 'undo-variant',
      isDisabled: patchedCount === 0,
      onPress: () => exportFiles('inverses'),
    },
    {
      label: 'Export patches',
      description: 'One JSON Patch per payload, without wildcards',
      icon: 'code-json',
      isDisabled: patchedCount === 0,
      onPress: () => exportFiles('patches'),
    },
    run.recipeName === null
      ? { label: 'Copy to the editor', icon: 'pencil-outline', onPress: editPatch }
      : { label: 'Copy to a new recipe', icon: 'content-copy', onPress: copyRecipe },
    {
      label: 'Delete run',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setIsConfirmingDelete(true),
    },
  ];

  const unrevertedCount = run.targetCounts.applied + run.targetCounts.conflict;
  const dialogs = (
    <>
      {patchOpener.dialog}
      {isConfirmingDelete && (
        <ConfirmDialog
          isDestructive
          title="Delete this patch run?"
          message={
            unrevertedCount > 0
              ? `Its inverse is deleted too, so you can no longer revert ${formatQuantity(unrevertedCount, 'payload')}.`
              : 'It is removed from the history. No payload changes.'
          }
          confirmLabel="Delete"
          onConfirm={deleteRun}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
  return { items, dialogs };
}

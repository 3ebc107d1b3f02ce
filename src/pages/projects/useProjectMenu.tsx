import { useState, type ReactElement } from 'react';
import { ActionMenu } from '../../Components/dialogs/ActionMenu';
import { ConfirmDialog } from '../../Components/dialogs/ConfirmDialog';
import { NameDialog } from '../../Components/dialogs/NameDialog';
import { showToast } from '../../Components/feedback/Toast';
import { formatQuantity } from '../../models/formatCount';
import type { Project } from '../../models/project';
import { deleteProject } from '../../store/projects/deleteProject';
import { duplicateProject } from '../../store/projects/duplicateProject';
import { renameProject } from '../../store/projects/renameProject';
import { openProject } from '../../store/workspace/openProject';
import { useRunAction } from '../shared/actions/useRunAction';
import { useSubmitAction } from '../shared/actions/useSubmitAction';
import { useDraftPrompt } from '../shared/drafts/useDraftPrompt';

type OpenDialog = { kind: 'menu' | 'rename' | 'delete'; project: Project };

type ProjectMenu = { openMenu(project: Project): void; dialog: ReactElement | null };

/** A card's menu, and the dialogs that it leads to. */
export function useProjectMenu(): ProjectMenu {
  const runAction = useRunAction();
  const submitName = useSubmitAction();
  const askAboutDrafts = useDraftPrompt();
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  async function duplicateAndReport(project: Project): Promise<void> {
    const result = await runAction(duplicateProject({ projectId: project.id }));
    if (result.ok) {
      showToast(`Created “${result.value.projectName}”`);
    }
  }

  async function startDuplication(project: Project): Promise<void> {
    // Only a loaded project has its drafts in the store.
    await runAction(openProject({ projectId: project.id }));
    askAboutDrafts({ actionName: 'A duplicate', runAction: () => duplicateAndReport(project) });
  }

  async function deleteAndReport(project: Project): Promise<void> {
    const result = await runAction(deleteProject({ projectId: project.id }));
    if (result.ok) {
      showToast(`Deleted “${project.name}”`);
    }
  }

  function renderDialog({ kind, project }: OpenDialog): ReactElement {
    switch (kind) {
      case 'menu':
        return (
          <ActionMenu
            title={project.name}
            onClose={closeDialog}
            items={[
              {
                label: 'Rename',
                icon: 'pencil-outline',
                onPress: () => setOpenDialog({ kind: 'rename', project }),
              },
              {
                label: 'Duplicate',
                icon: 'content-duplicate',
                onPress: () => startDuplication(project),
              },
              {
                label: 'Delete',
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: () => setOpenDialog({ kind: 'delete', project }),
              },
            ]}
          />
        );
      case 'rename':
        return (
          <NameDialog
            title="Rename project"
            label="Project name"
            initialName={project.name}
            submitLabel="Rename"
            onSubmit={projectName =>
              submitName(renameProject({ projectId: project.id, projectName }))
            }
            onClose={closeDialog}
          />
        );
      case 'delete':
        return (
          <ConfirmDialog
            isDestructive
            title={`Delete “${project.name}”?`}
            message={`Its schemas, snapshots, patch history and ${formatQuantity(project.payloadCount, 'payload')} are deleted from this device. This cannot be undone.`}
            confirmLabel="Delete"
            onConfirm={() => deleteAndReport(project)}
            onClose={closeDialog}
          />
        );
    }
  }

  return {
    openMenu: project => setOpenDialog({ kind: 'menu', project }),
    dialog: openDialog && renderDialog(openDialog),
  };
}

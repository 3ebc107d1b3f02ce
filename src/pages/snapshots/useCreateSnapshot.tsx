import { useState } from 'react';
import { NameDialog } from '../../Components/dialogs/NameDialog';
import { showToast } from '../../Components/feedback/Toast';
import { createSnapshot } from '../../store/snapshots/createSnapshot';
import type { PageAction } from '../shared/actions/PageAction';
import { useSubmitAction } from '../shared/actions/useSubmitAction';
import { useDraftPrompt } from '../shared/drafts/useDraftPrompt';
import { useProjectId, useSnapshotCount } from '../shared/queries/workspaceHooks';

export function useCreateSnapshot(): PageAction {
  const projectId = useProjectId();
  const snapshotCount = useSnapshotCount();
  const submitName = useSubmitAction();
  const askAboutDrafts = useDraftPrompt();
  const [isOpen, setIsOpen] = useState(false);
  return {
    start: () => askAboutDrafts({ actionName: 'A snapshot', runAction: () => setIsOpen(true) }),
    dialog: isOpen && (
      <NameDialog
        title="New snapshot"
        message="Keeps both schemas, the corpus and the review as they are saved now."
        label="Label"
        initialName={`Snapshot ${snapshotCount + 1}`}
        submitLabel="Create"
        onSubmit={label =>
          submitName(createSnapshot({ projectId, label }), () => showToast('Snapshot created'))
        }
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}

import { useState } from 'react';
import type { MenuItem } from '../../../Components/dialogs/ActionMenu';
import { showToast } from '../../../Components/feedback/Toast';
import { promoteCandidate } from '../../../store/snapshots/promoteCandidate';
import type { PageAction } from '../actions/PageAction';
import { useRunAction } from '../actions/useRunAction';
import { useDraftPrompt } from '../drafts/useDraftPrompt';
import { useProjectId, useSchemas } from '../queries/workspaceHooks';
import { PromotionDialog } from './PromotionDialog';

type PromotionAction = PageAction &
  Required<Pick<MenuItem, 'label' | 'description' | 'icon' | 'isDisabled'>>;

export function usePromoteCandidate(): PromotionAction {
  const projectId = useProjectId();
  const { baseline, candidate } = useSchemas();
  const runAction = useRunAction();
  const askAboutDrafts = useDraftPrompt();
  const [isOpen, setIsOpen] = useState(false);
  const isDisabled = baseline.sha256 === candidate.sha256;

  async function promoteAndReport(): Promise<void> {
    const result = await runAction(promoteCandidate({ projectId }));
    if (result.ok) {
      showToast(
        `The candidate is now the baseline. To undo, restore “${result.value.snapshotLabel}”.`,
      );
    }
  }

  return {
    label: 'Make the candidate the baseline',
    description: isDisabled ? 'Their saved texts are the same' : 'Takes a snapshot first',
    icon: 'arrow-up-bold-circle-outline',
    isDisabled,
    start: () =>
      askAboutDrafts({
        actionName: 'Making the candidate the baseline',
        readsDocument: ({ kind }) => kind === 'schema',
        runAction: () => setIsOpen(true),
      }),
    dialog: isOpen && (
      <PromotionDialog onConfirm={promoteAndReport} onClose={() => setIsOpen(false)} />
    ),
  };
}

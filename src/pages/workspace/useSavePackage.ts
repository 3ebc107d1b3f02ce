import { showToast } from '../../Components/feedback/Toast';
import { useAppSelector } from '../../store/hooks';
import { savePackage } from '../../store/packages/savePackage';
import { selectHasDraft } from '../../store/state/draftsSlice';
import type { PageAction } from '../shared/actions/PageAction';
import { useRunAction } from '../shared/actions/useRunAction';
import { useDraftPrompt } from '../shared/drafts/useDraftPrompt';
import { useProjectId } from '../shared/queries/workspaceHooks';

export function useSavePackage(): PageAction {
  const runAction = useRunAction();
  const askAboutDrafts = useDraftPrompt();
  const projectId = useProjectId();
  const hasPatchText = useAppSelector(state =>
    selectHasDraft(state, { projectId, draftKey: 'patch' }),
  );

  async function saveAndReport(): Promise<void> {
    const result = await runAction(savePackage({ projectId }));
    if (result.ok) {
      const note = hasPatchText ? ', without the text in Patch Lab’s editor' : '';
      showToast(`Saved “${result.value.fileName}”${note}`);
    }
  }

  return {
    start: () => askAboutDrafts({ actionName: 'A package', runAction: saveAndReport }),
    dialog: null,
  };
}

import { showToast } from '../../Components/Toast';
import { savePackage } from '../../store/packages/savePackage';
import type { PageAction } from '../hooks/PageAction';
import { useRunAction } from '../hooks/useRunAction';
import { useWorkspace } from '../hooks/useWorkspace';

export function useSavePackage(): PageAction {
  const runAction = useRunAction();
  const projectId = useWorkspace().project.id;

  async function saveAndReport(): Promise<void> {
    const result = await runAction(savePackage({ projectId }));
    if (result.ok) {
      showToast(`Saved “${result.value.fileName}”`);
    }
  }

  return { start: saveAndReport, dialog: null };
}

import { dismissKeyboard } from '../../../Components/JsonEditor/dismissKeyboard';
import { useAppDispatch } from '../../../store/hooks';
import { runDryRun } from '../../../store/patches/runDryRun';
import { showDetail } from '../../../store/state/navigationSlice';
import type { PatchRequest } from '../../../store/state/patchTypes';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useDraftPrompt } from '../../shared/drafts/useDraftPrompt';

export function useStartDryRun(): (request: PatchRequest) => void {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const askAboutDrafts = useDraftPrompt();

  async function runAndShow(request: PatchRequest): Promise<void> {
    dismissKeyboard();
    if ((await runAction(runDryRun(request))).ok) {
      dispatch(showDetail({ kind: 'dryRun' }));
    }
  }

  return request =>
    askAboutDrafts({
      actionName: 'A patch',
      // The dry run also validates each result against the saved schemas.
      readsDocument: document =>
        document.kind === 'schema' || request.payloadIds.some(id => id === document.payloadId),
      runAction: () => runAndShow(request),
    });
}

import { useAppDispatch } from '../../../store/hooks';
import { showDetail } from '../../../store/state/navigationSlice';
import type { PageAction } from '../../shared/actions/PageAction';
import { useDraftPrompt } from '../../shared/drafts/useDraftPrompt';

export function useShareCopy(): PageAction {
  const dispatch = useAppDispatch();
  const askAboutDrafts = useDraftPrompt();
  const showPage = (): void => void dispatch(showDetail({ kind: 'shareCopy' }));
  return {
    start: () => askAboutDrafts({ actionName: 'A copy', runAction: showPage }),
    dialog: null,
  };
}

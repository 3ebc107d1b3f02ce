import type { Snapshot } from '../../models/snapshot';
import { useAppDispatch } from '../../store/hooks';
import { showDetail } from '../../store/state/navigationSlice';
import { useDraftPrompt } from '../shared/drafts/useDraftPrompt';

export function useCompareSnapshot(): (snapshot: Snapshot) => void {
  const dispatch = useAppDispatch();
  const askAboutDrafts = useDraftPrompt();
  return ({ label, baselineSha, candidateSha }) => {
    const shas = { baseline: baselineSha, candidate: candidateSha };
    askAboutDrafts({
      actionName: 'The comparison',
      readsDocument: ({ draftKey }) => draftKey === 'schema:candidate',
      runAction: () => dispatch(showDetail({ kind: 'snapshotComparison', label, shas })),
    });
  };
}

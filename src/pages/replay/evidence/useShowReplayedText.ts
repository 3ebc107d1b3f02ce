import { getPayloadDraftKey } from '../../../models/editorDraft';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectHasDraft } from '../../../store/state/draftsSlice';
import { pushDetail } from '../../../store/state/navigationSlice';
import type { RevealTarget } from '../../../store/state/navigationTypes';
import type { ReplayedPayload } from './useReplayedPayload';

/** Opens the payload's editor if it shows the replayed text, and otherwise that text read-only. */
export function useShowReplayedText({
  result,
  reference: { projectId },
  status,
}: ReplayedPayload): (reveal?: RevealTarget) => void {
  const dispatch = useAppDispatch();
  const draftKey = getPayloadDraftKey(result.payloadId);
  const hasDraft = useAppSelector(state => selectHasDraft(state, { projectId, draftKey }));
  return reveal => {
    if (status === 'unchanged' && !hasDraft) {
      dispatch(pushDetail({ kind: 'payloadEditor', payloadId: result.payloadId, reveal }));
      return;
    }
    dispatch(
      pushDetail({
        kind: 'document',
        title: result.fileName,
        subtitle: 'As it was replayed',
        source: { sha256: result.payloadSha },
        reveal,
      }),
    );
  };
}

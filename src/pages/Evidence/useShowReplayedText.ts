import { useAppDispatch } from '../../store/hooks';
import { pushDetail } from '../../store/navigation/navigationSlice';
import type { RevealTarget } from '../../store/navigation/types';
import type { ReplayedPayload } from './findReplayedPayload';

/** Opens the payload's editor, or the replayed text when the payload has changed since the run. */
export function useShowReplayedText({
  result,
  status,
}: ReplayedPayload): (reveal?: RevealTarget) => void {
  const dispatch = useAppDispatch();
  return reveal => {
    if (status === 'unchanged') {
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

import { evidenceQuery } from '../../../store/evidence/evidenceQueries';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
import type { RevealTarget } from '../../../store/state/navigationTypes';
import { useQuery } from '../../shared/queries/useQuery';
import type { ReplayedPayload } from './useReplayedPayload';

/** Opens the payload's editor if it shows the replayed text, and otherwise that text read-only. */
export function useShowReplayedText({
  result,
  reference,
  isEditorCurrent,
}: ReplayedPayload): (reveal?: RevealTarget) => void {
  const dispatch = useAppDispatch();
  const { baselineSha, candidateSha, schemaOptions } = reference;
  const evidence = useQuery(evidenceQuery, reference);
  return reveal => {
    if (isEditorCurrent) {
      dispatch(pushDetail({ kind: 'payloadEditor', payloadId: result.payloadId, reveal }));
      return;
    }
    dispatch(
      pushDetail({
        kind: 'replayedPayload',
        fileName: result.fileName,
        sha256: result.payloadSha,
        isValidJson: result.verdict !== 'parse_error',
        schemas: { baselineSha, candidateSha, schemaOptions },
        address: (evidence.status === 'ready' && evidence.value.address) || {},
        reveal,
      }),
    );
  };
}

import type { ReactElement } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { replaceDetail } from '../../store/navigation/navigationSlice';
import type { DetailParams } from '../../store/navigation/types';
import { DetailFrame } from '../frames/DetailFrame';
import { EvidenceBody } from './EvidenceBody';
import { useEvidenceHeader } from './useEvidenceHeader';

export function EvidencePage({ payloadId }: DetailParams['evidence']): ReactElement {
  const dispatch = useAppDispatch();
  const header = useEvidenceHeader(payloadId, adjacentId =>
    dispatch(replaceDetail({ kind: 'evidence', payloadId: adjacentId })),
  );
  return (
    <DetailFrame {...header}>
      <EvidenceBody payloadId={payloadId} />
    </DetailFrame>
  );
}

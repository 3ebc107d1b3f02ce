import { useContext, type ReactElement } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { replaceDetail } from '../../../store/state/navigationSlice';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { DetailContext } from '../../shared/frames/DetailContext';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { EvidenceBody } from './EvidenceBody';
import { EvidencePane } from './EvidencePane';
import { useEvidenceHeader } from './useEvidenceHeader';

export function EvidencePage({ payloadId }: DetailParams['evidence']): ReactElement {
  const dispatch = useAppDispatch();
  const placement = useContext(DetailContext);
  const showPayload = (adjacentId: string): void => {
    dispatch(replaceDetail({ kind: 'evidence', payloadId: adjacentId }));
  };
  const header = useEvidenceHeader(payloadId, showPayload);

  if (placement?.isFirstInPane) {
    return <EvidencePane payloadId={payloadId} onShowPayload={showPayload} />;
  }
  return (
    <DetailFrame {...header}>
      <EvidenceBody payloadId={payloadId} />
    </DetailFrame>
  );
}

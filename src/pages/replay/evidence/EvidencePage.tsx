import { useContext, type ReactElement } from 'react';
import { Header } from '../../../Components/layout/Header';
import { useAppDispatch } from '../../../store/hooks';
import { replaceDetail } from '../../../store/state/navigationSlice';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { DetailContext } from '../../shared/frames/DetailContext';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { EvidenceBody } from './EvidenceBody';
import { useEvidenceHeader } from './useEvidenceHeader';

export function EvidencePage({ payloadId }: DetailParams['evidence']): ReactElement {
  const dispatch = useAppDispatch();
  const placement = useContext(DetailContext);
  const showPayload = (adjacentId: string): void => {
    dispatch(replaceDetail({ kind: 'evidence', payloadId: adjacentId }));
  };
  const header = useEvidenceHeader(payloadId, showPayload);
  const body = <EvidenceBody payloadId={payloadId} />;

  // One row is always explained beside the matrix, so there it has no Close button.
  if (placement?.isFirstInPane) {
    return (
      <>
        <Header {...header} />
        {body}
      </>
    );
  }
  return <DetailFrame {...header}>{body}</DetailFrame>;
}

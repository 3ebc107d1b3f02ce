import type { ReactElement } from 'react';
import { Header } from '../../Components/Header';
import { useAppDispatch } from '../../store/hooks';
import { showDetail } from '../../store/navigation/navigationSlice';
import { EvidenceBody } from './EvidenceBody';
import { useEvidenceHeader } from './useEvidenceHeader';

/** Fills the pane beside the matrix without navigating, so Back and rotation do not depend on it. */
export function EvidencePreview({ payloadId }: { payloadId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const header = useEvidenceHeader(payloadId, adjacentId =>
    dispatch(showDetail({ kind: 'evidence', payloadId: adjacentId })),
  );
  return (
    <>
      <Header {...header} />
      <EvidenceBody payloadId={payloadId} />
    </>
  );
}

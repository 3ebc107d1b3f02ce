import type { ReactElement } from 'react';
import { Header } from '../../../Components/layout/Header';
import { EvidenceBody } from './EvidenceBody';
import { useEvidenceHeader } from './useEvidenceHeader';

type EvidencePaneProps = { payloadId: string; onShowPayload(payloadId: string): void };

/** The evidence beside the matrix. One row is always explained there, so it has no Close button. */
export function EvidencePane({ payloadId, onShowPayload }: EvidencePaneProps): ReactElement {
  const header = useEvidenceHeader(payloadId, onShowPayload);
  return (
    <>
      <Header {...header} />
      <EvidenceBody payloadId={payloadId} />
    </>
  );
}

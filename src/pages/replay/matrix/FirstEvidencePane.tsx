import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { showDetail } from '../../../store/state/navigationSlice';
import { selectListedResults } from '../../shared/replay/selectListedResults';
import { EvidencePane } from '../evidence/EvidencePane';

/** It is shown without navigating, so that Back and rotation behave as if nothing were open. */
export function FirstEvidencePane(): ReactElement {
  const dispatch = useAppDispatch();
  const payloadId = useAppSelector(state => selectListedResults(state).at(0)?.payloadId);
  return (
    <>
      {payloadId !== undefined && (
        <EvidencePane
          payloadId={payloadId}
          onShowPayload={id => dispatch(showDetail({ kind: 'evidence', payloadId: id }))}
        />
      )}
    </>
  );
}

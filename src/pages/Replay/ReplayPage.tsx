import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showDetail } from '../../store/navigation/navigationSlice';
import { selectFilteredResults } from '../../store/replay/replaySelectors';
import { useLayout } from '../../theme/useLayout';
import { EvidencePane } from '../Evidence/EvidencePane';
import { SectionFrame } from '../frames/SectionFrame';
import { useWorkspace } from '../hooks/useWorkspace';
import { ImpactMatrix } from './ImpactMatrix';
import { NoResultsState } from './NoResultsState';
import { ReplayBanners } from './ReplayBanners';
import { ReplayOverview } from './ReplayOverview';
import { VerdictFilterChips } from './VerdictFilterChips';

export function ReplayPage(): ReactElement {
  const dispatch = useAppDispatch();
  const { isSplit } = useLayout();
  const { payloads, replay } = useWorkspace();
  const results = useAppSelector(selectFilteredResults);

  if (payloads.length === 0 || replay === null || replay.results.length === 0) {
    return (
      <SectionFrame title="Replay">
        <NoResultsState />
      </SectionFrame>
    );
  }

  const chips = <VerdictFilterChips replay={replay} />;
  const top = (
    <>
      <ReplayBanners />
      {chips}
    </>
  );
  const header = (
    <>
      {!isSplit && <ReplayBanners />}
      <ReplayOverview replay={replay} />
      {!isSplit && chips}
    </>
  );
  // It is shown without navigating, so that Back and rotation behave as if nothing were open.
  const firstEvidence = results.length > 0 && (
    <EvidencePane
      payloadId={results[0].payloadId}
      onShowPayload={payloadId => dispatch(showDetail({ kind: 'evidence', payloadId }))}
    />
  );
  return (
    <SectionFrame title="Replay" top={isSplit && top} aside={firstEvidence}>
      <ImpactMatrix allResults={replay.results} results={results} header={header} />
    </SectionFrame>
  );
}

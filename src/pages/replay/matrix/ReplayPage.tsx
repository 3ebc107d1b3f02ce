import type { ReactElement } from 'react';
import { DeferredMount } from '../../../Components/layout/DeferredMount';
import { useAppSelector } from '../../../store/hooks';
import { useLayout } from '../../../theme/useLayout';
import { SectionFrame } from '../../shared/frames/SectionFrame';
import { useLatestReplay, usePayloadCount } from '../../shared/queries/workspaceHooks';
import { selectListedResults } from '../../shared/replay/selectListedResults';
import { ImpactMatrix } from './ImpactMatrix';
import { NoResultsState } from './NoResultsState';
import { ReplayBanners } from './ReplayBanners';
import { ReplayOverview } from './ReplayOverview';
import { SchemaOnlyResult } from './SchemaOnlyResult';
import { VerdictFilterChips } from './VerdictFilterChips';

export function ReplayPage(): ReactElement {
  const { isSplit } = useLayout();
  const payloadCount = usePayloadCount();
  const replay = useLatestReplay();
  const hasMatches = useAppSelector(state => selectListedResults(state).length > 0);

  if (replay !== null && replay.results.length === 0) {
    return (
      <SectionFrame title="Replay">
        <SchemaOnlyResult replay={replay} />
      </SectionFrame>
    );
  }
  if (payloadCount === 0 || replay === null) {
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
  return (
    <SectionFrame title="Replay" top={isSplit && top} keepsSecondPane={hasMatches}>
      <DeferredMount>
        <ImpactMatrix allResults={replay.results} header={header} />
      </DeferredMount>
    </SectionFrame>
  );
}

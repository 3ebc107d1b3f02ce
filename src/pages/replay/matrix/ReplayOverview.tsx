import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../Components/layout/Card';
import type { LatestReplay } from '../../../models/workspace';
import { useAppSelector } from '../../../store/hooks';
import { selectReplayFilter } from '../../../store/state/replaySlice';
import { selectSearchText } from '../../../store/state/searchSlice';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { ScanRow } from '../../scans/ScanRow';
import { useScan } from '../../shared/queries/workspaceHooks';
import { useReplay } from '../../shared/replay/useReplay';
import { RunComparisonRow } from '../history/RunComparisonRow';
import { CauseList } from './CauseList';
import { FailClosedNotice } from './FailClosedNotice';
import { OmittedScanRow } from './OmittedScanRow';
import { OperationSummary } from './OperationSummary';
import { PayloadFilterCard } from './PayloadFilterCard';
import { ReplayProgressCard } from './ReplayProgressCard';
import { SummaryCard } from './SummaryCard';
import { useSetFilter } from './useSetFilter';

/** What precedes the matrix: the answer, then its causes and operations, or the selected one. */
export function ReplayOverview({ replay }: { replay: LatestReplay }): ReactElement {
  const { isReplaying } = useReplay();
  const { isSplit } = useLayout();
  const isScanOmitted = useScan()?.summary === null;
  const setFilter = useSetFilter();
  const filter = useAppSelector(selectReplayFilter);
  const isSearching = useAppSelector(state => selectSearchText(state, 'replay') !== '');
  // The matches take the top of the page while the keyboard or an API's long overview would hide
  // them. In a single pane, the verdict chips must stay under the user's finger instead.
  const isApi = replay.run.findings.operationCounts !== null;
  const isFiltered = isSplit ? filter.kind !== 'all' : filter.kind === 'payloads';
  const showsSummary = replay.results.length === 0 || !(isSearching || (isApi && isFiltered));
  const showsGroups = showsSummary && filter.kind !== 'payloads';
  // The causes of a candidate that fails closed only repeat the notice.
  const hasCauses = replay.causes.length > 0 && replay.run.unsupported.candidate.length === 0;
  return (
    <View style={styles.overview}>
      {isReplaying && <ReplayProgressCard />}
      {isReplaying && (
        <Card style={styles.scan}>
          <ScanRow />
        </Card>
      )}
      {!isReplaying && <FailClosedNotice run={replay.run} />}
      {!isReplaying && showsSummary && (
        <SummaryCard replay={replay}>
          {replay.pastRunCount > 0 && <RunComparisonRow replay={replay} onFilter={setFilter} />}
          <ScanRow />
          {isScanOmitted && <OmittedScanRow />}
        </SummaryCard>
      )}
      {filter.kind === 'payloads' && <PayloadFilterCard filter={filter} />}
      {showsGroups && hasCauses && <CauseList replay={replay} />}
      {showsGroups && <OperationSummary replay={replay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scan: { marginTop: spacing.md },
  overview: { marginBottom: spacing.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LatestReplay } from '../../../models/workspace';
import { useAppSelector } from '../../../store/hooks';
import { selectReplayFilter, selectReplaySearchText } from '../../../store/state/replaySlice';
import { spacing } from '../../../theme/metrics';
import { useReplay } from '../../shared/replay/useReplay';
import { OperationSummary } from '../operations/OperationSummary';
import { CauseList } from './CauseList';
import { FailClosedNotice } from './FailClosedNotice';
import { PayloadFilterCard } from './PayloadFilterCard';
import { ReplayProgressCard } from './ReplayProgressCard';
import { SummaryCard } from './SummaryCard';

/** What precedes the matrix: the answer, then its causes and operations, or the selected one. */
export function ReplayOverview({ replay }: { replay: LatestReplay }): ReactElement {
  const { isReplaying } = useReplay();
  const payloadFilter = useAppSelector(state => {
    const filter = selectReplayFilter(state);
    return filter.kind === 'payloads' ? filter : null;
  });
  // A search takes the top of the page, so that its matches are above the keyboard.
  const isSearching = useAppSelector(state => selectReplaySearchText(state) !== '');
  const showsGroups = payloadFilter === null && !isSearching;
  // The summary of an API is tall enough to push the selected payloads off the screen.
  const showsSummary = replay.run.findings.operationCounts === null ? !isSearching : showsGroups;
  // The causes of a candidate that fails closed only repeat the notice.
  const hasCauses = replay.causes.length > 0 && replay.run.unsupported.candidate.length === 0;
  return (
    <View style={styles.overview}>
      {isReplaying && <ReplayProgressCard />}
      {!isReplaying && showsSummary && (
        <>
          <FailClosedNotice run={replay.run} />
          <SummaryCard replay={replay} />
        </>
      )}
      {payloadFilter !== null && <PayloadFilterCard filter={payloadFilter} />}
      {showsGroups && hasCauses && <CauseList replay={replay} />}
      {showsGroups && <OperationSummary replay={replay} />}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { marginBottom: spacing.sm } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LatestReplay } from '../../../models/workspace';
import { useAppSelector } from '../../../store/hooks';
import { selectReplayFilter } from '../../../store/state/replaySlice';
import { spacing } from '../../../theme/metrics';
import { useReplay } from '../../shared/replay/useReplay';
import { CauseList } from './CauseList';
import { FailClosedNotice } from './FailClosedNotice';
import { PayloadFilterCard } from './PayloadFilterCard';
import { ReplayProgressCard } from './ReplayProgressCard';
import { SummaryCard } from './SummaryCard';

/** What precedes the matrix: the answer, then its causes or the one that is selected. */
export function ReplayOverview({ replay }: { replay: LatestReplay }): ReactElement {
  const { isReplaying } = useReplay();
  const payloadFilter = useAppSelector(state => {
    const filter = selectReplayFilter(state);
    return filter.kind === 'payloads' ? filter : null;
  });
  // The causes of a candidate that fails closed only repeat the notice.
  const hasCauses = replay.causes.length > 0 && replay.run.unsupported.candidate.length === 0;
  return (
    <View style={styles.overview}>
      {isReplaying ? (
        <ReplayProgressCard />
      ) : (
        <>
          <FailClosedNotice run={replay.run} />
          <SummaryCard replay={replay} />
        </>
      )}
      {payloadFilter !== null && <PayloadFilterCard filter={payloadFilter} />}
      {payloadFilter === null && hasCauses && <CauseList replay={replay} />}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { marginBottom: spacing.sm } });

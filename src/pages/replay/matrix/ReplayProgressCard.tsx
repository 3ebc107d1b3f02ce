import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { ProgressBar } from '../../../Components/feedback/ProgressBar';
import { Card } from '../../../Components/layout/Card';
import { Text } from '../../../Components/primitives/Text';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { useAppSelector } from '../../../store/hooks';
import { selectReplayJob } from '../../../store/state/jobsSlice';
import { spacing } from '../../../theme/metrics';
import { usePayloadCount, useProjectId } from '../../shared/queries/workspaceHooks';
import { useReplay } from '../../shared/replay/useReplay';

/** The only subscriber to the job's progress, so that an update renders nothing else. */
export function ReplayProgressCard(): ReactElement {
  const projectId = useProjectId();
  const payloadCount = usePayloadCount();
  const { stopReplay } = useReplay();
  const job = useAppSelector(state => selectReplayJob(state, projectId));
  const progress = job?.progress ?? { completedCount: 0, totalCount: payloadCount };
  return (
    <Card isPadded>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            Replaying…
          </Text>
          <Text variant="caption" color="textSecondary" hasTabularFigures>
            {`${formatCount(progress.completedCount)} of ${formatQuantity(progress.totalCount, 'payload')}`}
          </Text>
        </View>
        <Button
          variant="secondary"
          size="small"
          label="Cancel"
          isDisabled={!job?.isCancellable}
          onPress={stopReplay}
        />
      </View>
      <ProgressBar label="Replay progress" progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});

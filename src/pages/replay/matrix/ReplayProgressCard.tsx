import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { ProgressBar } from '../../../Components/feedback/ProgressBar';
import { Card } from '../../../Components/layout/Card';
import { Text } from '../../../Components/primitives/Text';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { NO_PROGRESS } from '../../../models/progress';
import { useAppSelector } from '../../../store/hooks';
import { selectReplayJob } from '../../../store/state/jobsSlice';
import { spacing } from '../../../theme/metrics';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { useReplay } from '../../shared/replay/useReplay';

/** The only subscriber to the job's progress, so that an update renders nothing else. */
export function ReplayProgressCard(): ReactElement {
  const projectId = useProjectId();
  const { stopReplay } = useReplay();
  const job = useAppSelector(state => selectReplayJob(state, projectId));
  const progress = job?.progress ?? NO_PROGRESS;
  const isComparing = progress.totalCount === 0 || job?.stage === 'comparing';
  return (
    <Card isPadded>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            Replaying…
          </Text>
          <Text variant="caption" color="textSecondary" hasTabularFigures>
            {isComparing
              ? 'Comparing the two versions'
              : `${formatCount(progress.completedCount)} of ${formatQuantity(progress.totalCount, 'payload')}`}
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

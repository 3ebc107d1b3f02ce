import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../Components/feedback/ProgressBar';
import { Card } from '../../../Components/layout/Card';
import { Text } from '../../../Components/primitives/Text';
import type { Progress } from '../../../models/progress';
import { spacing } from '../../../theme/metrics';
import { useTimeLeft } from './useTimeLeft';

type FileProgressCardProps = {
  title: string;
  /** Such as "238,500 checked". The time left follows it. */
  caption: string;
  /** Names the bar for screen readers. */
  progressLabel: string;
  progress: Progress;
};

/** The live result of work on a file. Nothing in it is announced, because it changes constantly. */
export function FileProgressCard({
  title,
  caption,
  progressLabel,
  progress,
}: FileProgressCardProps): ReactElement {
  const timeLeft = useTimeLeft(progress);
  return (
    <Card isPadded>
      <Text role="heading" variant="title" hasTabularFigures>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" hasTabularFigures>
        {timeLeft === null ? caption : `${caption} · ${timeLeft}`}
      </Text>
      <View style={styles.bar}>
        <ProgressBar label={progressLabel} progress={progress} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: spacing.xs } });

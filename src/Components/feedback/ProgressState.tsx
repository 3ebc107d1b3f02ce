import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Progress } from '../../models/progress';
import { spacing } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { useIsProgressDue } from '../hooks/useIsProgressDue';
import { LoadingState } from './LoadingState';
import { ProgressBar } from './ProgressBar';

type ProgressStateProps = {
  label: string;
  progressLabel: string;
  progress: Progress;
  onCancel(): void;
};

/** A LoadingState that gains a progress bar and Cancel once the work has taken long enough. */
export function ProgressState({
  label,
  progressLabel,
  progress,
  onCancel,
}: ProgressStateProps): ReactElement {
  if (!useIsProgressDue()) {
    return <LoadingState label={label} />;
  }
  return (
    <View style={styles.container}>
      <View style={styles.content}>
        <LoadingState label={label} />
        <ProgressBar label={progressLabel} progress={progress} />
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  content: { width: 240, gap: spacing.lg },
});

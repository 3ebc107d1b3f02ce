import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../Components/accessibility/useAnnouncement';
import { Banner } from '../../../Components/feedback/Banner';
import { ErrorBanner } from '../../../Components/feedback/ErrorBanner';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import type { StepEditing } from './useStepEditing';

type UnsavedStepBannerProps = { editing: StepEditing; onRetry(): void };

/** Says why an edit is not stored: it breaks a rule, or else its write failed. */
export function UnsavedStepBanner({ editing, onRetry }: UnsavedStepBannerProps): ReactElement {
  const { problem, discardEdit } = editing;
  useAnnouncement(problem?.message);
  return problem ? (
    <Banner
      tone="warning"
      icon="alert-outline"
      title="Not saved yet."
      message="Finish the marked part."
      action={{ label: 'Discard', onPress: discardEdit }}
      style={styles.banner}
    />
  ) : (
    <ErrorBanner title="This step could not be saved." onRetry={onRetry} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: PAGE_PADDING, marginTop: spacing.sm },
});

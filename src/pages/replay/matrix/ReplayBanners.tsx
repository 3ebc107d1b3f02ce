import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { useAppSelector } from '../../../store/hooks';
import { selectWasReplayCancelled } from '../../../store/state/replaySlice';
import { spacing } from '../../../theme/metrics';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { StaleBanner } from '../../shared/replay/StaleBanner';
import { useReplay } from '../../shared/replay/useReplay';

/** Says when the results are not those of the current inputs, or not of the latest attempt. */
export function ReplayBanners(): ReactElement | null {
  const projectId = useProjectId();
  const { isReplaying } = useReplay();
  const wasCancelled = useAppSelector(state => selectWasReplayCancelled(state, projectId));
  if (isReplaying) {
    return null;
  }
  return (
    <>
      {wasCancelled && (
        <Banner
          tone="neutral"
          icon="stop-circle-outline"
          title="Replay cancelled."
          message="These are the previous results."
          style={styles.banner}
        />
      )}
      <StaleBanner />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });

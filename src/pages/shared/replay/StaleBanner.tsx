import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { spacing } from '../../../theme/metrics';
import { useLatestReplay, usePayloads, useProject, useSchemas } from '../queries/workspaceHooks';
import { describeStaleness } from './describeStaleness';
import { useReplay } from './useReplay';

/** Renders nothing unless the latest replay is stale. It has its own margin below. */
export function StaleBanner(): ReactElement | null {
  const project = useProject();
  const payloads = usePayloads();
  const schemas = useSchemas();
  const replay = useLatestReplay();
  const { isReplaying, startReplay, stopReplay } = useReplay();
  const message = useMemo(
    () => describeStaleness({ project, payloads, schemas, replay }),
    [project, payloads, schemas, replay],
  );
  if (message === null) {
    return null;
  }
  if (isReplaying) {
    return (
      <Banner
        tone="accent"
        icon="play-circle-outline"
        title="Replaying…"
        message="The results update when it finishes."
        action={{ label: 'Cancel', onPress: stopReplay }}
        style={styles.banner}
      />
    );
  }
  // After the last payload is deleted, Replay offers to add some instead.
  const canReplay = payloads.length > 0 || replay?.results.length === 0;
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title="Results are stale."
      message={message}
      action={canReplay ? { label: 'Replay now', onPress: startReplay } : undefined}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { Text } from '../../../Components/primitives/Text';
import { VERDICT_APPEARANCE } from '../../../Components/verdicts/verdictAppearance';
import { VerdictTag } from '../../../Components/verdicts/VerdictTag';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { StaleBanner } from '../../shared/replay/StaleBanner';
import { useReplay } from '../../shared/replay/useReplay';
import type { ReplayedPayload } from './useReplayedPayload';
import { useShowReplayedText } from './useShowReplayedText';

/** The header can truncate a longer name, so the page repeats it in full. */
const MAX_TITLE_LENGTHS = { narrow: 30, wide: 60 };

function ChangeBanner({ payload }: { payload: ReplayedPayload }): ReactElement | null {
  const { isSplit } = useLayout();
  const { isReplaying, startReplay } = useReplay();
  const showReplayedText = useShowReplayedText(payload);
  // Beside the matrix, Replay already shows the stale banner and the progress.
  if (payload.status === 'unchanged' || isReplaying) {
    return isSplit ? null : <StaleBanner />;
  }
  const isDeleted = payload.status === 'deleted';
  const viewAction = { label: 'View text', onPress: () => showReplayedText() };
  return (
    <Banner
      tone="warning"
      icon={isDeleted ? 'delete-outline' : 'pencil-outline'}
      title={isDeleted ? 'Deleted since this replay.' : 'Edited since this replay.'}
      message="This is the text that was replayed."
      action={isDeleted || isSplit ? viewAction : { label: 'Replay now', onPress: startReplay }}
      style={styles.banner}
    />
  );
}

/** The verdict, after anything that has outdated it. */
export function EvidenceIntro({ payload }: { payload: ReplayedPayload }): ReactElement {
  const { verdict, fileName } = payload.result;
  const { isCompact, isSplit, hasLargeText } = useLayout();
  const headerWidth = isCompact || isSplit || hasLargeText ? 'narrow' : 'wide';
  return (
    <>
      <ChangeBanner payload={payload} />
      {fileName.length > MAX_TITLE_LENGTHS[headerWidth] && (
        <Text variant="caption" style={styles.fileName}>
          {fileName}
        </Text>
      )}
      <View style={styles.verdict}>
        <VerdictTag verdict={verdict} />
        <Text variant="caption" color="textSecondary">
          {VERDICT_APPEARANCE[verdict].description}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  fileName: { marginBottom: spacing.sm },
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});

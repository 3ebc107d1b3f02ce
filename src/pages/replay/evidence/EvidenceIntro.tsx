import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { Card } from '../../../Components/layout/Card';
import { getRouteName } from '../../../Components/operations/getRouteName';
import { OperationRow } from '../../../Components/operations/OperationRow';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { getResultAppearance } from '../../../Components/verdicts/getResultAppearance';
import type { RouteSummary } from '../../../engine/api/types';
import { capitalize } from '../../../engine/text/capitalize';
import { formatBodyLabel } from '../../../models/labels';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { StaleBanner } from '../../shared/replay/StaleBanner';
import { useReplay } from '../../shared/replay/useReplay';
import { describeVerdictMeaning } from './describeVerdictMeaning';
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
  const viewAction = { label: 'View payload', onPress: () => showReplayedText() };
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

function RouteCard({ route }: { route: RouteSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const operationKey = route.operation?.key;
  return (
    <Card style={styles.route}>
      <OperationRow
        operation={getRouteName(route)}
        subtitle={`${capitalize(formatBodyLabel(route))} · ${route.role}`}
        accessibilityHint={operationKey && 'Opens the changes of this operation'}
        onPress={
          operationKey === undefined
            ? undefined
            : () => dispatch(pushDetail({ kind: 'operationChanges', operationKey }))
        }
      />
    </Card>
  );
}

/** The verdict and what it means, after anything that has outdated it. */
export function EvidenceIntro({ payload }: { payload: ReplayedPayload }): ReactElement {
  const { fileName, route } = payload.result;
  const { description, ...tag } = getResultAppearance(payload.result);
  const meaning = describeVerdictMeaning(payload.result);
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
        <Tag {...tag} />
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      {meaning !== undefined && <Text style={styles.meaning}>{meaning}</Text>}
      {route !== null && <RouteCard route={route} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  fileName: { marginBottom: spacing.sm },
  meaning: { marginTop: spacing.sm },
  route: { marginTop: spacing.md },
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});

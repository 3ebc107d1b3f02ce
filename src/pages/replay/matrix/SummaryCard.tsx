import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeTime } from '../../../Components/formatters/formatTime';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { getOutcomeTag } from '../../../Components/verdicts/outcomeAppearance';
import { VerdictBar } from '../../../Components/verdicts/VerdictBar';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { describeTrafficCoverage } from '../../../models/labels';
import { formatOutcomeDetails, getOutcome, isScanCounted } from '../../../models/outcome';
import type { OutcomeTopic } from '../../../models/outcomeRule';
import { sumVerdictCounts } from '../../../models/replay';
import type { LatestReplay } from '../../../models/workspace';
import { useAppDispatch } from '../../../store/hooks';
import { showDetail, showLinkedSection, showSchema } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { useHasScanCoverageRow } from '../../scans/useHasScanCoverageRow';
import { getFollowUp } from './getFollowUp';

/** `children` are further rows, which precede the one about traffic. */
type SummaryCardProps = { replay: LatestReplay; children?: ReactNode };

export function SummaryCard({
  replay: { run, results },
  children,
}: SummaryCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const hasScanCoverageRow = useHasScanCoverageRow();
  const outcome = getOutcome(run);
  const hasScan = isScanCounted(outcome);
  const { kind, headline, details } = outcome;
  const followUp = getFollowUp(run, outcome);
  const { checkedCounts, operationCounts } = run.findings;
  // A detail is shown in the row of its topic, and below the bar when that row is absent.
  const hasRow: Record<OutcomeTopic, boolean> = {
    payloads: false,
    acceptances: false,
    scan: false,
    scanCoverage: hasScanCoverageRow,
    changes: followUp?.target === 'diff',
    operations: true,
    coverage: operationCounts !== null,
  };
  const formatRowDetails = (rowTopic: OutcomeTopic): string =>
    formatOutcomeDetails(details.filter(({ topic }) => topic === rowTopic && hasRow[topic]));
  const note = formatOutcomeDetails(details.filter(({ topic }) => !hasRow[topic]));
  const scopeSuffix = hasScan ? 'in the corpus ·' : 'replayed';
  const scope =
    results.length === 0
      ? 'Schemas compared'
      : `${formatCount(results.length - run.counts.unmatched)} ${scopeSuffix}`;
  return (
    <Card>
      <View style={styles.summary}>
        {kind !== 'not_checked' && <Tag {...getOutcomeTag(outcome)} />}
        <Text role="heading" variant="title">
          {headline}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${scope} ${formatRelativeTime(run.finishedAt)} · informational only`}
        </Text>
        {kind !== 'not_checked' && !hasScan && sumVerdictCounts(checkedCounts) > 0 && (
          <View style={styles.bar}>
            <VerdictBar counts={checkedCounts} />
          </View>
        )}
        {note !== '' && (
          <Text variant="caption" color="textSecondary" style={styles.note}>
            {note}
          </Text>
        )}
      </View>
      {followUp !== null && (
        <ListRow
          icon={followUp.icon}
          iconColor="accent"
          title={followUp.label}
          titleVariant="captionStrong"
          titleColor="accent"
          subtitle={formatRowDetails('changes')}
          accessibilityLabel={followUp.label}
          hasChevron
          onPress={() =>
            dispatch(
              followUp.target === 'diff' || followUp.target === 'reports'
                ? showLinkedSection(followUp.target)
                : showSchema({ side: followUp.target }),
            )
          }
        />
      )}
      {children}
      {operationCounts !== null && (
        <ListRow
          icon="radar"
          title={describeTrafficCoverage(operationCounts, run.findings)}
          titleVariant="captionMedium"
          subtitle={formatRowDetails('coverage')}
          hasChevron
          onPress={() => dispatch(showDetail({ kind: 'replayOperations', group: 'all' }))}
        />
      )}
      {operationCounts !== null && operationCounts.failClosed > 0 && (
        <ListRow
          icon="shield-alert-outline"
          iconColor="stillFailing"
          title={`${formatQuantity(operationCounts.failClosed, 'operation')} could not be checked`}
          titleVariant="captionMedium"
          hasChevron
          onPress={() => dispatch(showDetail({ kind: 'replayOperations', group: 'failClosed' }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  bar: { marginTop: spacing.xs },
  note: { marginTop: spacing.xs },
});

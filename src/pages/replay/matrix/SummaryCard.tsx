import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeTime } from '../../../Components/formatters/formatTime';
import { Card } from '../../../Components/layout/Card';
import { Row } from '../../../Components/layout/Row';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { OUTCOME_APPEARANCE } from '../../../Components/verdicts/outcomeAppearance';
import { VerdictBar } from '../../../Components/verdicts/VerdictBar';
import { formatCount } from '../../../models/formatCount';
import { getOutcome } from '../../../models/outcome';
import type { LatestReplay } from '../../../models/workspace';
import { useAppDispatch } from '../../../store/hooks';
import { showLinkedSection, showSchema } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { getFollowUp } from './getFollowUp';

export function SummaryCard({ replay: { run, results } }: { replay: LatestReplay }): ReactElement {
  const dispatch = useAppDispatch();
  const { kind, headline, details } = getOutcome(run);
  const followUp = getFollowUp(run);
  const scope =
    results.length === 0 ? 'Schemas compared' : `${formatCount(results.length)} replayed`;
  const detailText = details.length > 0 && (
    <Text variant="caption" color="textSecondary">
      {details.join('\n')}
    </Text>
  );
  return (
    <Card>
      <View style={styles.summary}>
        {kind !== 'not_checked' && <Tag {...OUTCOME_APPEARANCE[kind]} />}
        <Text role="heading" variant="title">
          {headline}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${scope} ${formatRelativeTime(run.finishedAt)} · informational only`}
        </Text>
        {kind !== 'not_checked' && results.length > 0 && (
          <View style={styles.bar}>
            <VerdictBar counts={run.counts} />
          </View>
        )}
      </View>
      {followUp === null ? (
        detailText && <Row>{detailText}</Row>
      ) : (
        <Row
          hasChevron
          onPress={() =>
            dispatch(
              followUp.target === 'diff'
                ? showLinkedSection('diff')
                : showSchema({ side: followUp.target }),
            )
          }
        >
          <View style={styles.followUp}>
            {detailText}
            <Text variant="captionStrong" color="accent">
              {followUp.label}
            </Text>
          </View>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  bar: { marginTop: spacing.xs },
  followUp: { flex: 1, gap: spacing.xxs },
});

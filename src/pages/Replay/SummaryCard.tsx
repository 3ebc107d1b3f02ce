import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../Components/Card';
import { formatRelativeTime } from '../../Components/formatters/formatTime';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { VerdictBar } from '../../Components/VerdictBar';
import { formatCount } from '../../models/formatCount';
import type { LatestReplay } from '../../models/workspace';
import { useAppDispatch } from '../../store/hooks';
import { showLinkedSection, showSchema } from '../../store/navigation/navigationSlice';
import { readEmptySides } from '../../store/replay/readEmptySides';
import { spacing } from '../../theme/metrics';
import { useQuery } from '../hooks/useQuery';
import { summarizeRun, type RunSummary } from './summarizeRun';

const LINK_LABELS = {
  baseline: 'Edit the baseline',
  candidate: 'Edit the candidate',
  diff: 'Review the changes',
};

function CaveatRow({ message, link }: NonNullable<RunSummary['caveat']>): ReactElement {
  const dispatch = useAppDispatch();
  const messageText = (
    <Text variant="caption" color="textSecondary">
      {message}
    </Text>
  );
  if (link === null) {
    return <Row>{messageText}</Row>;
  }
  return (
    <Row
      hasChevron
      onPress={() =>
        dispatch(link === 'diff' ? showLinkedSection('diff') : showSchema({ side: link }))
      }
    >
      <View style={styles.caveat}>
        {messageText}
        <Text variant="captionStrong" color="accent">
          {LINK_LABELS[link]}
        </Text>
      </View>
    </Row>
  );
}

export function SummaryCard({ replay }: { replay: LatestReplay }): ReactElement {
  const { run, results } = replay;
  const { baselineSha, candidateSha } = run;
  const query = useQuery(readEmptySides, { baselineSha, candidateSha });
  const { headline, caveat } = summarizeRun(run, query.status === 'ready' ? query.value : null);
  return (
    <Card>
      <View style={styles.summary}>
        <Text role="heading" variant="title">
          {headline}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {`${formatCount(results.length)} replayed ${formatRelativeTime(run.finishedAt)} · informational only`}
        </Text>
        <VerdictBar counts={run.counts} />
      </View>
      {caveat && <CaveatRow {...caveat} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  caption: { marginTop: spacing.xxs, marginBottom: spacing.sm },
  caveat: { flex: 1, gap: spacing.xxs },
});

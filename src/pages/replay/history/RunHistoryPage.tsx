import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { formatDateTime } from '../../../Components/formatters/formatTime';
import { CardSectionList } from '../../../Components/layout/CardSectionList';
import { Row } from '../../../Components/layout/Row';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Text } from '../../../Components/primitives/Text';
import { OutcomeSummary } from '../../../Components/verdicts/OutcomeSummary';
import { formatQuantity } from '../../../models/formatCount';
import { formatFingerprintPrefix } from '../../../models/formatFingerprint';
import { MAX_RUN_COUNT, type RunRecord } from '../../../models/runHistory';
import { useAppDispatch } from '../../../store/hooks';
import { runHistoryQuery } from '../../../store/replay/runHistory';
import { pushDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useQuery } from '../../shared/queries/useQuery';
import { useProjectId, useSchemas } from '../../shared/queries/workspaceHooks';

type BaselineGroup = { baselineSha: string; items: RunRecord[] };

/** Consecutive runs of one baseline are the rounds of one review. */
function groupByBaseline(records: RunRecord[]): BaselineGroup[] {
  const groups: BaselineGroup[] = [];
  for (const record of records) {
    const group = groups.at(-1);
    if (group?.baselineSha === record.baselineSha) {
      group.items.push(record);
    } else {
      groups.push({ baselineSha: record.baselineSha, items: [record] });
    }
  }
  return groups;
}

function RunList({ records }: { records: RunRecord[] }): ReactElement {
  const dispatch = useAppDispatch();
  const { baseline } = useSchemas();
  const groups = useMemo(() => groupByBaseline(records), [records]);
  if (records.length === 0) {
    return <EmptyState icon="history" title="No replays yet" />;
  }
  return (
    <CardSectionList
      hasTallRows
      sections={groups}
      renderHeading={group => (
        <SectionHeading
          isFirst={group === groups[0]}
          title={
            group.baselineSha === baseline.sha256
              ? 'Current baseline'
              : `Earlier baseline ${formatFingerprintPrefix(group.baselineSha)}`
          }
        />
      )}
      renderRow={record => (
        <Row hasChevron onPress={() => dispatch(pushDetail({ kind: 'run', runId: record.id }))}>
          <OutcomeSummary
            variant="row"
            outcome={record.outcome}
            caption={formatDateTime(record.finishedAt)}
            style={styles.summary}
          />
        </Row>
      )}
      footer={
        <Text variant="caption" color="textSecondary" style={styles.footer}>
          The last {MAX_RUN_COUNT} replays are kept, on this device only.
        </Text>
      }
    />
  );
}

export function RunHistoryPage(): ReactElement {
  const query = useQuery(runHistoryQuery, useProjectId());
  const subtitle =
    query.status === 'ready' ? formatQuantity(query.value.length, 'replay') : undefined;
  return (
    <DetailFrame title="History" subtitle={subtitle}>
      {query.status === 'loading' && <LoadingState label="Loading the history" />}
      {query.status === 'error' && (
        <QueryErrorState title="The history could not be loaded" query={query} />
      )}
      {query.status === 'ready' && <RunList records={query.value} />}
    </DetailFrame>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingVertical: spacing.xxs },
  footer: { marginTop: spacing.md, paddingHorizontal: spacing.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { ErrorBanner } from '../../../Components/feedback/ErrorBanner';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { Row } from '../../../Components/layout/Row';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { SourceExcerpt } from '../../../Components/source/SourceExcerpt';
import { VerdictTag } from '../../../Components/verdicts/VerdictTag';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { dryRunTargetQuery } from '../../../store/patches/patchQueries';
import { pushDetail } from '../../../store/state/navigationSlice';
import type { DryRunTarget } from '../../../store/state/patchTypes';
import { spacing } from '../../../theme/metrics';
import { describeFailure } from '../../shared/actions/describeFailure';
import { useQuery } from '../../shared/queries/useQuery';
import type { SourceKind } from '../common/describeSource';
import { OperationList } from '../common/OperationList';
import { describeBlockReason } from './summarizeDryRun';

type TargetPreviewProps = { dryRunId: string; kind: SourceKind; target: DryRunTarget };

/** What the patch or the recipe does to one payload. */
export function TargetPreview({ dryRunId, kind, target }: TargetPreviewProps): ReactElement {
  const dispatch = useAppDispatch();
  const { payloadId, fileName, outcome, verdicts } = target;
  const blockReason = describeBlockReason(kind, target);
  const query = useQuery(dryRunTargetQuery, blockReason === null ? { dryRunId, payloadId } : null);

  if (blockReason !== null) {
    const hasFailed = outcome.status === 'failed';
    return (
      <Banner
        tone={hasFailed ? 'danger' : 'warning'}
        icon={hasFailed ? 'close-circle' : 'help-circle'}
        title={`${blockReason.title}.`}
        message={`${blockReason.message.replace(/\.$/, '')}. This payload stays unchanged.`}
      />
    );
  }
  if (query.status === 'loading') {
    return <LoadingState label="Patching" />;
  }
  if (query.status === 'error') {
    return (
      <ErrorBanner
        title="The result could not be shown."
        message={describeFailure(query.failure)}
        onRetry={query.retry}
      />
    );
  }

  const { operations, changedLines, resultText } = query.value;
  const { hunks, omittedLineCount } = changedLines;
  const note =
    hunks.length === 0
      ? 'No line changes.'
      : `and ${formatQuantity(omittedLineCount, 'more changed line')}`;
  const showDocument = (): void => {
    const source = { text: resultText };
    dispatch(pushDetail({ kind: 'document', title: fileName, subtitle: 'Dry run result', source }));
  };
  return (
    <>
      <OperationList summary={operations} kind={kind} />
      <SectionHeading title="Result" />
      <Card>
        {verdicts !== null && verdicts.before !== verdicts.after && (
          <Row style={styles.verdicts}>
            <VerdictTag verdict={verdicts.before} />
            <Icon name="arrow-right" size={16} />
            <VerdictTag verdict={verdicts.after} />
          </Row>
        )}
        {hunks.map((lines, index) => (
          <SourceExcerpt key={index} lines={lines} />
        ))}
        {(hunks.length === 0 || omittedLineCount > 0) && (
          <Row>
            <Text variant="caption" color="textSecondary">
              {note}
            </Text>
          </Row>
        )}
        <ListRow hasChevron title="View resulting document" onPress={showDocument} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  verdicts: { flexWrap: 'wrap', alignContent: 'center', gap: spacing.sm },
});

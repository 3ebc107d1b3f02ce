import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../../Components/accessibility/useAnnouncement';
import { ErrorBanner } from '../../../../Components/feedback/ErrorBanner';
import { Card } from '../../../../Components/layout/Card';
import { ListRow } from '../../../../Components/layout/ListRow';
import { Text } from '../../../../Components/primitives/Text';
import { ShareBar } from '../../../../Components/verdicts/ShareBar';
import { formatCount } from '../../../../models/formatCount';
import type { RecipePreview } from '../../../../models/recipePreview';
import { useAppDispatch } from '../../../../store/hooks';
import { showSchema } from '../../../../store/state/navigationSlice';
import { spacing } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/useTheme';
import { describeFailure } from '../../../shared/actions/describeFailure';
import { usePayloadCount } from '../../../shared/queries/workspaceHooks';
import { countCheckedPayloads, describeOtherPayloads, describeResult } from './describeResult';
import { DiscardRow } from './DiscardRow';
import { FindingRow } from './FindingRow';
import { listFindings } from './listFindings';
import { useFailClosedSide } from './useFailClosedSide';
import type { LiveResult, RecipeOutcome } from './useLiveResult';

function BusyLine({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.busyLine}>
      <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      <Text variant="caption" color="textSecondary">
        {`${label}…`}
      </Text>
    </View>
  );
}

function PassBar({ preview }: { preview: RecipePreview }): ReactElement {
  const { passingAfterCount, failingPayloadIds } = preview;
  return (
    <ShareBar
      label={`${formatCount(passingAfterCount)} passing, ${formatCount(failingPayloadIds.length)} failing`}
      shares={[
        { count: passingAfterCount, tone: 'success' },
        { count: failingPayloadIds.length, tone: 'danger' },
      ]}
    />
  );
}

type OutcomeCardProps = { outcome: RecipeOutcome; isUpdating: boolean };

function OutcomeCard({ outcome, isUpdating }: OutcomeCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const failClosed = useFailClosedSide();
  const { preview } = outcome;
  const { headline, detail } = describeResult(outcome);
  const notes = [detail, describeOtherPayloads(preview, usePayloadCount())].filter(Boolean);
  // The row about the schema already says why no payload was checked.
  const hasSchemaRow = failClosed !== null || preview.isCandidateEmpty;
  const findings = listFindings(outcome).filter(
    finding => !hasSchemaRow || finding.kind !== 'unchecked',
  );
  useAnnouncement(isUpdating ? null : headline);
  return (
    <Card>
      <View style={styles.summary}>
        <Text role="heading" variant="bodyStrong" color={isUpdating ? 'textSecondary' : 'text'}>
          {headline}
        </Text>
        {countCheckedPayloads(preview) > 0 && <PassBar preview={preview} />}
        {isUpdating && <BusyLine label="Updating" />}
        {!isUpdating && notes.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {notes.join(' ')}
          </Text>
        )}
      </View>
      {failClosed && (
        <ListRow
          icon="shield-alert-outline"
          iconColor="stillFailing"
          title={`The ${failClosed.side} fails closed`}
          subtitle={failClosed.problem.reason}
          hasChevron
          onPress={() =>
            dispatch(showSchema({ side: failClosed.side, pointer: failClosed.problem.pointer }))
          }
        />
      )}
      {preview.isCandidateEmpty && (
        <ListRow
          icon="shield-alert-outline"
          iconColor="stillFailing"
          title="The candidate is empty"
          subtitle="An empty schema accepts any JSON"
          hasChevron
          onPress={() => dispatch(showSchema({ side: 'candidate', pointer: '' }))}
        />
      )}
      {findings.map(finding => (
        <FindingRow key={finding.kind} finding={finding} />
      ))}
      {preview.discarded.count > 0 && <DiscardRow summary={preview.discarded} />}
    </Card>
  );
}

/** What the recipe would do to its targets. */
export function ResultCard({ result: { query, outcome } }: { result: LiveResult }): ReactElement {
  if (query.status === 'error') {
    return (
      <ErrorBanner
        title="The result could not be computed."
        message={describeFailure(query.failure)}
        onRetry={query.retry}
      />
    );
  }
  if (outcome === null) {
    return (
      <Card isPadded style={styles.loadingCard}>
        <BusyLine label="Checking the payloads" />
      </Card>
    );
  }
  return <OutcomeCard outcome={outcome} isUpdating={query.status === 'loading'} />;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  // The height of a summary, so that the steps do not move when it arrives.
  loadingCard: { minHeight: 92, justifyContent: 'center' },
  busyLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spinner: { width: 16, height: 16, transform: [{ scale: 0.7 }] },
});

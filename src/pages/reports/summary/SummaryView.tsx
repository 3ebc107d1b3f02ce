import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow, MIN_TEXT_BUTTON_WIDTH } from '../../../Components/controls/ButtonRow';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import type { ReviewSummary } from '../../../formats/report/summary/createReviewSummary';
import { formatMarkdownSummary } from '../../../formats/report/summary/formatMarkdownSummary';
import { reviewSummaryQuery } from '../../../store/reports/reviewSummary';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { useCopyText } from '../../shared/actions/useCopyText';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useQuery } from '../../shared/queries/useQuery';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { StaleBanner } from '../../shared/replay/StaleBanner';
import { useExportReport } from '../useExportReport';
import { ReviewSummaryCard } from './ReviewSummaryCard';
import { SummaryActions } from './SummaryActions';

function ShareBar({ summary }: { summary: ReviewSummary }): ReactElement {
  const { isNarrow } = useLayout();
  const copySummary = useCopyText('Summary');
  const exportReport = useExportReport();
  return (
    <BottomActionBar>
      <ButtonRow minButtonWidth={MIN_TEXT_BUTTON_WIDTH}>
        <Button
          variant="secondary"
          label={isNarrow ? 'Copy' : 'Copy as Markdown'}
          accessibilityLabel="Copy as Markdown"
          onPress={() => copySummary(formatMarkdownSummary(summary))}
        />
        <Button label="Share" onPress={exportReport.start} />
      </ButtonRow>
    </BottomActionBar>
  );
}

export function SummaryView(): ReactElement {
  const { isSplit } = useLayout();
  const query = useQuery(reviewSummaryQuery, { projectId: useProjectId() });
  if (query.status === 'loading') {
    return <LoadingState label="Preparing the summary" />;
  }
  if (query.status === 'error') {
    return <QueryErrorState title="The summary could not be created" query={query} />;
  }
  const summary = query.value;
  return (
    <>
      <PageScrollView>
        <StaleBanner />
        <View style={isSplit ? styles.columns : styles.stack}>
          <View style={isSplit && styles.summaryColumn}>
            <ReviewSummaryCard summary={summary} />
          </View>
          <View style={isSplit && styles.actionColumn}>
            <SummaryActions note={summary.note} />
          </View>
        </View>
      </PageScrollView>
      <ShareBar summary={summary} />
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.lg },
  summaryColumn: { flex: 3 },
  actionColumn: { flex: 2 },
});

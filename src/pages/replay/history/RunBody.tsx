import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../Components/controls/SegmentedControl';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { formatShortTime } from '../../../Components/formatters/formatTime';
import { Card } from '../../../Components/layout/Card';
import { Text } from '../../../Components/primitives/Text';
import { OutcomeSummary } from '../../../Components/verdicts/OutcomeSummary';
import { capitalize } from '../../../engine/text/capitalize';
import type { RunComparison } from '../../../models/compareRuns';
import { findComparedRun, type RunRecord } from '../../../models/runHistory';
import { useAppDispatch } from '../../../store/hooks';
import { runContentsQuery } from '../../../store/replay/runHistory';
import { pushDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useQuery } from '../../shared/queries/useQuery';
import { usePayloads, useProjectId } from '../../shared/queries/workspaceHooks';
import { StaleBanner } from '../../shared/replay/StaleBanner';
import { describeInputs } from './describeComparison';
import { listComparisonSections, listVerdictSections } from './listRunSections';
import { RunSectionList } from './RunSectionList';
import { useRunComparison } from './useRunComparison';

type RunView = 'comparison' | 'verdicts';

/** What differs between the runs' inputs, and what the comparison leaves out. */
function describeScope(comparison: RunComparison, skipsRuns: boolean): string {
  const inputs = describeInputs(comparison);
  return [
    ...(inputs.length > 0 ? inputs : ['the schemas and the corpus are the same']),
    ...(skipsRuns ? ['the replays in between were not checked'] : []),
    ...(comparison.breakingChanges ? [] : ['the breaking changes were not kept for comparison']),
  ]
    .map(phrase => `${capitalize(phrase)}.`)
    .join(' ');
}

/** The outcome of `records[index]`, then what it changed or its verdicts. */
export function RunBody({ records, index }: { records: RunRecord[]; index: number }): ReactElement {
  const dispatch = useAppDispatch();
  const { isSplit } = useLayout();
  const payloads = usePayloads();
  const run = records[index];
  const earlierRun = findComparedRun(records, index);
  const contentsQuery = useQuery(runContentsQuery, { projectId: useProjectId(), runId: run.id });
  const comparisonQuery = useRunComparison(earlierRun, run);
  const [chosenView, setChosenView] = useState<RunView>('comparison');
  const view = earlierRun === undefined ? 'verdicts' : chosenView;
  const query = view === 'comparison' ? comparisonQuery : contentsQuery;
  const value = query.status === 'ready' ? query.value : null;

  const sections = useMemo(() => {
    if (value === null) {
      return [];
    }
    const fileNames = new Map(payloads.map(({ id, fileName }) => [id, fileName]));
    return 'verdicts' in value
      ? listVerdictSections(run, value.verdicts, fileNames)
      : listComparisonSections(value, fileNames);
  }, [value, run, payloads]);

  if (query.status === 'error') {
    return <QueryErrorState title="The replay could not be loaded" query={query} />;
  }

  const isLatest = index === 0;
  const header = (
    <View style={styles.header}>
      <View>
        {/* Beside the matrix, Replay already shows the stale banner. */}
        {isLatest && !isSplit && <StaleBanner />}
        <Card isPadded>
          <OutcomeSummary outcome={run.outcome} variant="page" />
        </Card>
      </View>
      {earlierRun && (
        <SegmentedControl<RunView>
          label="View"
          segments={[
            { value: 'comparison', label: `Since ${formatShortTime(earlierRun.finishedAt)}` },
            { value: 'verdicts', label: 'Verdicts' },
          ]}
          selectedValue={view}
          onSelect={setChosenView}
        />
      )}
      {view === 'comparison' && comparisonQuery.status === 'ready' && (
        <Text variant="caption" color="textSecondary" style={styles.scope}>
          {describeScope(comparisonQuery.value, earlierRun !== records[index + 1])}
        </Text>
      )}
    </View>
  );
  const emptyTitle =
    view === 'verdicts' ? 'No payloads were replayed' : 'No regression is new or fixed';
  return (
    <RunSectionList
      sections={sections}
      header={header}
      emptyState={
        value === null ? (
          <LoadingState label="Loading the replay" />
        ) : (
          <EmptyState isInline icon="history" tone="neutral" title={emptyTitle} />
        )
      }
      footer={
        isLatest || sections.length === 0 ? undefined : (
          <Text variant="caption" color="textSecondary" style={[styles.scope, styles.footer]}>
            Only the latest replay keeps its evidence. A payload opens as it is today.
          </Text>
        )
      }
      onOpenPayload={payloadId =>
        dispatch(pushDetail({ kind: isLatest ? 'evidence' : 'payloadEditor', payloadId }))
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  scope: { paddingHorizontal: spacing.xs },
  footer: { marginTop: spacing.md },
});

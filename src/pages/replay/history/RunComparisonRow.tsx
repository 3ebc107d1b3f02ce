import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../Components/controls/IconButton';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { formatShortTime } from '../../../Components/formatters/formatTime';
import { ListRow } from '../../../Components/layout/ListRow';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { Touchable } from '../../../Components/primitives/Touchable';
import { capitalize } from '../../../engine/text/capitalize';
import type { RunComparison } from '../../../models/compareRuns';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import type { ReplayFilter } from '../../../models/replay';
import { findComparedRun } from '../../../models/runHistory';
import type { LatestReplay } from '../../../models/workspace';
import { useAppDispatch } from '../../../store/hooks';
import { runHistoryQuery } from '../../../store/replay/runHistory';
import { showDetail } from '../../../store/state/navigationSlice';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { useQuery } from '../../shared/queries/useQuery';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { describeInputs, listComparisonNotes } from './describeComparison';
import { useRunComparison } from './useRunComparison';

type RunComparisonRowProps = { replay: LatestReplay; onFilter(filter: ReplayFilter): void };

type ComparisonProps = Pick<RunComparisonRowProps, 'onFilter'> & {
  comparison: RunComparison;
  time: string;
};

function formatNotes(notes: string[]): string {
  return notes.map(capitalize).join('\n');
}

function ComparisonSummary({ comparison, time, onFilter }: ComparisonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { hasLargeText } = useLayout();
  const showRun = (): void => void dispatch(showDetail({ kind: 'run', runId: null }));
  const links = [
    { word: 'fixed', color: 'stable' as const, regressions: comparison.fixedRegressions },
    { word: 'new', color: 'regression' as const, regressions: comparison.newRegressions },
  ].filter(({ regressions }) => regressions.length > 0);
  const notes = listComparisonNotes(comparison);

  if (links.length === 0) {
    const hasSameInputs = describeInputs(comparison).length === 0;
    const [
      headline = hasSameInputs ? 'no change' : 'no new regression or breaking change',
      ...others
    ] = notes;
    return (
      <ListRow
        icon="history"
        title={`Since ${time}: ${headline}`}
        titleVariant="captionMedium"
        subtitle={formatNotes(others)}
        hasChevron
        onPress={showRun}
      />
    );
  }
  // Screen readers skip the outer target, which would hide the links, and use the chevron.
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      feedback="highlight"
      onPress={showRun}
      style={styles.row}
    >
      <Icon name="history" size={22} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <View style={[styles.time, !hasLargeText && styles.overlappedTime]}>
            <Text variant="captionMedium">{`Since ${time}:`}</Text>
          </View>
          <View style={[styles.line, styles.links]}>
            {links.map(({ word, color, regressions }, index) => (
              <LinkButton
                key={word}
                label={`${formatCount(regressions.length)} ${word}${index < links.length - 1 ? ',' : ''}`}
                accessibilityLabel={`Show ${formatQuantity(regressions.length, `${word} regression`)}`}
                color={color}
                onPress={() =>
                  onFilter({
                    kind: 'payloads',
                    label: `${capitalize(word)} since ${time}`,
                    payloadIds: regressions.map(({ payloadId }) => payloadId),
                    cause: null,
                  })
                }
              />
            ))}
          </View>
        </View>
        {notes.length > 0 && (
          <Text
            variant="caption"
            color="textSecondary"
            style={[styles.notes, !hasLargeText && styles.raisedNotes]}
          >
            {formatNotes(notes)}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-right"
        size={20}
        color="textSecondary"
        label={`Show what changed since ${time}`}
        onPress={showRun}
      />
    </Touchable>
  );
}

/** Says what the latest run changed. Until that is known, it is a link to the history. */
export function RunComparisonRow({ replay, onFilter }: RunComparisonRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const history = useQuery(runHistoryQuery, useProjectId());
  // The history is read separately from the workspace, so for a moment it can be of another run.
  const records =
    history.status === 'ready' && history.value[0]?.id === replay.run.id ? history.value : null;
  const earlierRun = records ? findComparedRun(records, 0) : undefined;
  const comparison = useRunComparison(earlierRun, records?.[0]);

  if (earlierRun !== undefined && comparison.status === 'ready') {
    const time = formatShortTime(earlierRun.finishedAt);
    return <ComparisonSummary comparison={comparison.value} time={time} onFilter={onFilter} />;
  }
  return (
    <ListRow
      icon="history"
      title={formatQuantity(replay.pastRunCount, 'earlier replay')}
      titleVariant="captionMedium"
      hasChevron
      onPress={() => dispatch(showDetail({ kind: 'runHistory' }))}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.xs },
  links: { flexShrink: 1 },
  time: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  notes: { marginBottom: 10, pointerEvents: 'none' },
  // At the regular size, the links' targets are much taller than their text.
  overlappedTime: { marginBottom: -24 },
  raisedNotes: { marginTop: -11 },
});

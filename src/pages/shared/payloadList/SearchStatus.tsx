import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../Components/accessibility/useAnnouncement';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { Banner } from '../../../Components/feedback/Banner';
import { ProgressBar } from '../../../Components/feedback/ProgressBar';
import { useIsProgressDue } from '../../../Components/hooks/useIsProgressDue';
import { Text } from '../../../Components/primitives/Text';
import type { Failure } from '../../../models/failure';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import type { Progress } from '../../../models/progress';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSearchProgress } from '../../../store/search/selectSearchProgress';
import { resumeSearch, type SearchedList, stopSearch } from '../../../store/state/searchSlice';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import { describeFailure } from '../actions/describeFailure';
import type { PayloadSelection } from './usePayloadSelection';

type RunningProps = { list: SearchedList; listedCount: number; progress: Progress };

function RunningStatus({ list, listedCount, progress }: RunningProps): ReactElement {
  const dispatch = useAppDispatch();
  const isProgressDue = useIsProgressDue();
  return (
    <View aria-busy style={styles.line}>
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary" hasTabularFigures>
          {`Searching values… ${formatCount(listedCount)} found so far`}
        </Text>
        {isProgressDue && <ProgressBar label="Search progress" progress={progress} />}
      </View>
      {isProgressDue && (
        <LinkButton
          label="Cancel"
          accessibilityLabel="Cancel search"
          onPress={() => dispatch(stopSearch({ list, failure: { code: 'cancelled' } }))}
        />
      )}
    </View>
  );
}

type StoppedProps = { list: SearchedList; progress: Progress; failure: Failure };

function StoppedStatus({ list, progress, failure }: StoppedProps): ReactElement {
  const dispatch = useAppDispatch();
  const isCancelled = failure.code === 'cancelled';
  const title = isCancelled ? 'Search stopped.' : 'The search failed.';
  const remainder = formatQuantity(progress.totalCount - progress.completedCount, 'payload');
  const message =
    `The values of ${remainder} were not searched. ${describeFailure(failure)}`.trim();
  useAnnouncement(`${title} ${message}`);
  return (
    <Banner
      tone={isCancelled ? 'warning' : 'danger'}
      icon={isCancelled ? 'stop-circle-outline' : 'alert-circle-outline'}
      title={title}
      message={message}
      action={{
        label: isCancelled ? 'Resume' : 'Try again',
        onPress: () => dispatch(resumeSearch(list)),
      }}
      style={styles.banner}
    />
  );
}

type SearchStatusProps = {
  list: SearchedList;
  listedCount: number;
  totalCount: number;
  selection: PayloadSelection;
};

function CompleteStatus({ listedCount, totalCount, selection }: SearchStatusProps): ReactElement {
  const text = `${formatCount(listedCount)} of ${formatQuantity(totalCount, 'payload')}`;
  useAnnouncement(text);
  return (
    <View style={styles.line}>
      <Text variant="caption" color="textSecondary" hasTabularFigures style={styles.text}>
        {text}
      </Text>
      {!selection.isActive && selection.canToggleAll && (
        <LinkButton label="Select all" onPress={selection.toggleAll} />
      )}
    </View>
  );
}

/** Says how many rows match, or why that is not known yet. Renders nothing without a search. */
export function SearchStatus(props: SearchStatusProps): ReactElement | null {
  const { list, listedCount } = props;
  const search = useAppSelector(state => selectSearchProgress(state, list));
  switch (search.status) {
    case 'inactive':
      return null;
    case 'running':
      return <RunningStatus list={list} listedCount={listedCount} progress={search.progress} />;
    case 'stopped':
      return <StoppedStatus list={list} progress={search.progress} failure={search.failure} />;
    case 'complete':
      return <CompleteStatus {...props} />;
  }
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xs, paddingVertical: spacing.xs },
  banner: { marginVertical: spacing.sm },
});

import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { useIsProgressDue } from '../../../Components/hooks/useIsProgressDue';
import { ListRow } from '../../../Components/layout/ListRow';
import type { ExplainedCounterexample } from '../../../store/diff/types';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { describeFailure } from '../../shared/actions/describeFailure';
import { describeExample, NO_EXAMPLE_MESSAGE, NO_EXAMPLE_TITLE } from '../example/describeExample';
import { useCounterexample } from '../example/useCounterexample';
import { createChangeTarget } from '../shared/changeTargets';
import type { Change } from '../shared/listChanges';

function describeOrigin({ sourceFileName, route }: ExplainedCounterexample): string {
  if (sourceFileName === null) {
    return 'Built from the schemas alone';
  }
  return route === null ? 'Built from your payloads' : 'Built from your traffic';
}

function SearchingRow({ onCancel }: { onCancel(): void }): ReactElement {
  const { colors } = useTheme();
  const isProgressDue = useIsProgressDue();
  return (
    <ListRow
      icon="flask-outline"
      title="Searching for an example"
      subtitle="One that only one version accepts"
      trailing={<ActivityIndicator aria-hidden color={colors.accent} />}
      accessory={
        isProgressDue && <LinkButton label="Cancel" onPress={onCancel} style={styles.cancel} />
      }
    />
  );
}

export function ExampleRow({ change }: { change: Change }): ReactElement {
  const dispatch = useAppDispatch();
  const [isCancelled, setIsCancelled] = useState(false);
  const search = useCounterexample(isCancelled ? null : change);

  if (isCancelled) {
    return (
      <ListRow
        icon="refresh"
        iconColor="accent"
        title="Search for an example again"
        subtitle="The search was cancelled"
        onPress={() => setIsCancelled(false)}
      />
    );
  }
  if (search.status === 'loading') {
    return <SearchingRow onCancel={() => setIsCancelled(true)} />;
  }
  if (search.status === 'error') {
    return (
      <ListRow
        icon="refresh"
        iconColor="regression"
        title="Search for an example again"
        subtitle={describeFailure(search.failure)}
        onPress={search.retry}
      />
    );
  }
  if (search.value === null) {
    return (
      <ListRow icon="flask-empty-outline" title={NO_EXAMPLE_TITLE} subtitle={NO_EXAMPLE_MESSAGE} />
    );
  }
  return (
    <ListRow
      icon="flask-outline"
      iconColor="accent"
      title={describeExample(search.value, change.row).title}
      subtitle={describeOrigin(search.value)}
      hasChevron
      onPress={() => dispatch(pushDetail({ kind: 'example', target: createChangeTarget(change) }))}
    />
  );
}

const styles = StyleSheet.create({ cancel: { paddingRight: spacing.lg } });

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../Components/layout/ListRow';
import type { ExplainedCounterexample } from '../../../store/diff/types';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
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

export function ExampleRow({ change }: { change: Change }): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const search = useCounterexample(change);

  if (search.status === 'loading') {
    return (
      <ListRow
        icon="flask-outline"
        title="Searching for an example"
        subtitle="One that only one version accepts"
        trailing={<ActivityIndicator aria-hidden color={colors.accent} />}
      />
    );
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

import type { ReactElement } from 'react';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { ChangeGate } from '../shared/ChangeGate';
import { formatField } from '../shared/describeChange';
import type { Change } from '../shared/listChanges';
import { AddToCorpusBar } from './AddToCorpusBar';
import { CounterexampleResult } from './CounterexampleResult';
import { NO_EXAMPLE_MESSAGE, NO_EXAMPLE_TITLE } from './describeExample';
import { useCounterexample } from './useCounterexample';

/** The Change page has found the example. The search runs again only after a schema was edited. */
function ExampleBody({ change }: { change: Change }): ReactElement {
  const search = useCounterexample(change);
  if (search.status === 'loading') {
    return <LoadingState label="Searching for an example" />;
  }
  if (search.status === 'error') {
    return <QueryErrorState title="The search could not finish" query={search} />;
  }
  if (search.value === null) {
    return (
      <EmptyState
        icon="flask-empty-outline"
        tone="neutral"
        title={NO_EXAMPLE_TITLE}
        message={NO_EXAMPLE_MESSAGE}
      />
    );
  }
  return (
    <>
      <PageScrollView>
        <CounterexampleResult counterexample={search.value} row={change.row} />
      </PageScrollView>
      <AddToCorpusBar counterexample={search.value} row={change.row} />
    </>
  );
}

export function ExamplePage({ target }: DetailParams['example']): ReactElement {
  return (
    <ChangeGate title="Example" target={target}>
      {({ change }) => (
        <DetailFrame title="Example" subtitle={formatField(change.row)}>
          <ExampleBody change={change} />
        </DetailFrame>
      )}
    </ChangeGate>
  );
}

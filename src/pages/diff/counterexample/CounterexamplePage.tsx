import type { ReactElement } from 'react';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import type { DiffRow } from '../../../engine/diff/formatDiffRow';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { DiffErrorState } from '../list/DiffErrorState';
import { useDiff } from '../list/useDiff';
import { CounterexampleSearch } from './CounterexampleSearch';

type CounterexamplePageProps = DetailParams['counterexample'];

/** Back can return here after a schema was edited, which moves or removes entries. */
function findEntryIndex(rows: DiffRow[], props: CounterexamplePageProps): number {
  const isMatch = (row: DiffRow | undefined): boolean =>
    row?.pointer === props.pointer && row.keyword === props.keyword;
  return isMatch(rows[props.entryIndex]) ? props.entryIndex : rows.findIndex(isMatch);
}

export function CounterexamplePage(props: CounterexamplePageProps): ReactElement {
  const diff = useDiff();

  function renderBody(): ReactElement {
    if (diff.status === 'loading') {
      return <LoadingState label="Comparing the schemas" />;
    }
    if (diff.status === 'error') {
      return <DiffErrorState failure={diff.failure} onRetry={diff.retry} />;
    }
    const entryIndex = findEntryIndex(diff.value.rows, props);
    if (entryIndex === -1) {
      return (
        <EmptyState
          icon="compare-remove"
          title="This change is no longer in the diff"
          message="A schema was edited after you opened it."
        />
      );
    }
    return (
      <CounterexampleSearch diff={diff.value} reference={diff.reference} entryIndex={entryIndex} />
    );
  }

  return (
    <DetailFrame title="Example" subtitle="Diff">
      {renderBody()}
    </DetailFrame>
  );
}

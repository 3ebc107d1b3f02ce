import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDiffSearchText } from '../../../store/state/diffSlice';
import { showDetail } from '../../../store/state/navigationSlice';
import { useDefaultDetail } from '../../shared/frames/useDefaultDetail';
import { createWordMatcher } from '../../shared/search/createWordMatcher';
import {
  listOperationSummaries,
  type OperationGroup,
  type OperationSummary,
} from '../operations/listOperationSummaries';
import { OperationSummaryRow } from '../operations/OperationSummaryRow';
import { GroupedList } from '../shared/GroupedList';
import type { ObservedDiff } from '../shared/useObservedDiff';
import { DiffSearchField } from './DiffSearchField';
import { NoMatchesState } from './NoMatchesState';
import { useScrollRestoration } from './useScrollRestoration';

const GROUP_TITLES: Record<OperationGroup, string> = {
  failsClosed: 'Failing closed',
  breaking: 'With breaking changes',
  review: 'With changes to review',
  accepted: 'With accepted changes',
  safe: 'With safe changes only',
  unchanged: 'Unchanged',
};

function getGroupTitle({ group }: OperationSummary): string {
  return GROUP_TITLES[group];
}

type OperationsViewProps = { diff: ObservedDiff; diffKey: string; header: ReactElement };

export function OperationsView({ diff, diffKey, header }: OperationsViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const searchText = useDeferredValue(useAppSelector(selectDiffSearchText));
  const summaries = useMemo(() => listOperationSummaries(diff), [diff]);
  const matches = useMemo(() => {
    const isMatch = createWordMatcher(searchText);
    return summaries.filter(({ operation }) => isMatch(operation.label));
  }, [summaries, searchText]);
  const firstMatch = matches.at(0);
  const detail = useDefaultDetail(
    firstMatch && { kind: 'operationChanges', operationKey: firstMatch.operation.key },
  );
  const selectedKey = detail?.kind === 'operationChanges' ? detail.operationKey : null;
  const scrollProps = useScrollRestoration(`${diffKey} operations ${searchText}`);

  function renderRow(summary: OperationSummary): ReactElement {
    const operationKey = summary.operation.key;
    return (
      <OperationSummaryRow
        summary={summary}
        isSelected={operationKey === selectedKey}
        onPress={() => dispatch(showDetail({ kind: 'operationChanges', operationKey }))}
      />
    );
  }

  return (
    <GroupedList
      scrollProps={scrollProps}
      rows={matches}
      getGroupTitle={getGroupTitle}
      renderRow={renderRow}
      header={
        <>
          {header}
          <DiffSearchField label="Search operations" rowCount={summaries.length} />
        </>
      }
      emptyState={<NoMatchesState message="Search by a method or a part of a path." />}
    />
  );
}

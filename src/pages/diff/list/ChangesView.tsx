import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChips } from '../../../Components/controls/FilterChips';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { Text } from '../../../Components/primitives/Text';
import type { Role } from '../../../engine/schema/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { setDiffFilter } from '../../../store/state/diffSlice';
import { selectHasOpenDetail, showDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { useDefaultDetail } from '../../shared/frames/useDefaultDetail';
import { useSelection } from '../../shared/selection/useSelection';
import { ChangeSelectionBar } from '../acceptance/ChangeSelectionBar';
import { ChangeList } from '../shared/ChangeList';
import { createChangeTarget, findChange } from '../shared/changeTargets';
import { type Change, isSelectable } from '../shared/listChanges';
import { useFilteredChanges } from '../shared/useFilteredChanges';
import type { ObservedDiff } from '../shared/useObservedDiff';
import { ChangesToolbar } from './ChangesToolbar';
import { NoMatchesState } from './NoMatchesState';
import { useScrollRestoration } from './useScrollRestoration';

const ROLE_NOTES: Record<Role, string> = {
  incoming:
    'Severities are for payloads that you receive, such as requests. For responses, change the role in Schema Bay.',
  outgoing: 'Severities are for payloads that you send, such as responses and events.',
  both: 'Each severity is the worse of the two for payloads that you receive and that you send.',
};

type ChangesViewProps = { diff: ObservedDiff; diffKey: string; header: ReactElement };

export function ChangesView({ diff, diffKey, header }: ChangesViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const { changes, chips, filter, searchText } = useFilteredChanges(diff);
  const firstChange = changes.at(0);
  const detail = useDefaultDetail(
    firstChange && { kind: 'change', target: createChangeTarget(firstChange) },
  );
  const selectableIds = useMemo(
    () => changes.filter(isSelectable).map(({ row }) => row.identity),
    [changes],
  );
  const selection = useSelection(selectableIds);
  const selectedChange =
    detail && 'target' in detail && 'rowIndex' in detail.target
      ? findChange(changes, detail.target)
      : undefined;
  const isOpened = useAppSelector(selectHasOpenDetail);
  const scrollProps = useScrollRestoration(`${diffKey} changes ${filter} ${searchText}`);
  const showChange = useCallback(
    (change: Change) =>
      dispatch(showDetail({ kind: 'change', target: createChangeTarget(change) })),
    [dispatch],
  );

  const emptyState =
    diff.changes.length > 0 ? (
      <NoMatchesState message="Search by a field, a sentence or an operation." />
    ) : (
      <EmptyState
        isInline
        icon="equal"
        tone="neutral"
        title="No changes found"
        message="Nothing changed in the parts that could be read."
      />
    );
  const roleNote = diff.operations === null && changes.length > 0 && (
    <Text variant="caption" color="textSecondary" style={styles.note}>
      {ROLE_NOTES[changes[0].row.role]}
    </Text>
  );
  const list = (
    <ChangeList
      scrollProps={scrollProps}
      diff={diff}
      rows={changes}
      selectedChange={selectedChange}
      revealedItem={isOpened ? selectedChange : undefined}
      selection={selection}
      onOpen={showChange}
      header={
        <>
          {header}
          {diff.changes.length > 1 && (
            <FilterChips
              label="Filter changes"
              chips={chips}
              selectedValue={filter}
              onSelect={value => dispatch(setDiffFilter(value))}
            />
          )}
          <ChangesToolbar changes={diff.changes} selection={selection} />
        </>
      }
      emptyState={emptyState}
      footer={roleNote || undefined}
    />
  );
  return (
    <>
      <View style={styles.list}>{list}</View>
      {selection.isActive && <ChangeSelectionBar changes={diff.changes} selection={selection} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  note: { marginTop: spacing.md, paddingHorizontal: spacing.xs },
});

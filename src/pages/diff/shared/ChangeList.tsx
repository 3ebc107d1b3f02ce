import type { ReactElement } from 'react';
import type { Selection } from '../../shared/selection/useSelection';
import { ChangeRow } from './ChangeRow';
import { GroupedList, type GroupedListProps } from './GroupedList';
import { CATEGORY_TITLES, type Change } from './listChanges';
import type { ObservedDiff } from './useObservedDiff';

type ChangeListProps = Omit<GroupedListProps<Change>, 'getGroupTitle' | 'renderRow'> & {
  diff: ObservedDiff;
  selectedChange?: Change;
  selection?: Selection;
  onOpen?(change: Change): void;
};

function getCategoryTitle({ row }: Change): string {
  return CATEGORY_TITLES[row.category];
}

export function ChangeList({
  diff,
  selectedChange,
  selection,
  onOpen,
  ...listProps
}: ChangeListProps): ReactElement {
  return (
    <GroupedList
      getGroupTitle={getCategoryTitle}
      renderRow={change => (
        <ChangeRow
          change={change}
          diff={diff}
          isSelected={change === selectedChange}
          isChecked={
            selection?.isActive ? selection.selectedIds.has(change.row.identity) : undefined
          }
          onOpen={onOpen}
          onToggle={selection?.toggleId}
        />
      )}
      {...listProps}
    />
  );
}

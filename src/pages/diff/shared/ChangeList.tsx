import type { ReactElement } from 'react';
import { ChangeRow } from './ChangeRow';
import { GroupedList, type GroupedListProps } from './GroupedList';
import { CATEGORY_TITLES, type Change } from './listChanges';
import type { ObservedDiff } from './useObservedDiff';

type ChangeListProps = Omit<GroupedListProps<Change>, 'getGroupTitle' | 'renderRow'> & {
  diff: ObservedDiff;
  selectedChange?: Change;
  onOpen?(change: Change): void;
};

function getCategoryTitle({ row }: Change): string {
  return CATEGORY_TITLES[row.category];
}

export function ChangeList({
  diff,
  selectedChange,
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
          onOpen={onOpen}
        />
      )}
      {...listProps}
    />
  );
}

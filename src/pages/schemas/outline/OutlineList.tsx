import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { Icon, type IconName } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import type { TreeItem } from '../../../Components/tree/TreeItem';
import { TreeList } from '../../../Components/tree/TreeList';
import { TreeRow } from '../../../Components/tree/TreeRow';
import {
  CHILD_PAGE_SIZE,
  type OutlinePage,
  type OutlineRow,
} from '../../../engine/outline/rows/types';
import type { SchemaSide } from '../../../engine/schema/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { SIDE_LABELS } from '../../../models/labels';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectRevealedOutlineRow,
  showMoreOutlineRows,
} from '../../../store/state/schemaOutlineSlice';
import { spacing } from '../../../theme/metrics';
import { OutlineEntryRow } from './OutlineEntryRow';
import type { SheetTarget } from './sheet/EntrySheet';
import type { OutlineChanges } from './useOutlineChanges';

type OutlineListProps = {
  side: SchemaSide;
  page: OutlinePage;
  /** The one that `page` was listed for. */
  searchText: string;
  /** Null while the page has no current marks. */
  listChanges: OutlineChanges['listChanges'] | null;
  onOpenSheet(target: SheetTarget): void;
};

type ListedRow = OutlineRow | (TreeItem & { kind: 'add' });

const ADD_ROW: ListedRow = { kind: 'add', key: 'add', depth: 0, position: 1, siblingCount: 1 };

function ActionRow(props: {
  item: TreeItem;
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactElement {
  const { item, icon, label, onPress } = props;
  return (
    <TreeRow item={item} accessibilityLabel={label} onPress={onPress}>
      <View style={styles.icon}>
        <Icon name={icon} color="accent" />
      </View>
      <Text variant="bodyStrong" color="accent" style={styles.label}>
        {label}
      </Text>
    </TreeRow>
  );
}

function describeNoMatches({ groups }: OutlinePage): string {
  if (groups.some(({ count }) => count > 0)) {
    return 'Another group above has matches.';
  }
  return groups.length > 0
    ? 'Search for a method, a path, a summary, a component or a field.'
    : 'Search for a field by its name, or by a path such as customer.email.';
}

/** Memoized, because a request for other rows renders the outline twice before they arrive. */
export const OutlineList = memo(function OutlineList({
  side,
  page,
  searchText,
  listChanges,
  onOpenSheet,
}: OutlineListProps): ReactElement {
  const dispatch = useAppDispatch();
  const revealedRow = useAppSelector(selectRevealedOutlineRow);
  const { rows, omittedCount, groupName, canAddField } = page;
  const [firstRow] = rows;
  // Another search or group starts at its top.
  const listKey = `${groupName} ${searchText}`;
  const [start, setStart] = useState<{ listKey: string; key: string } | null>(null);
  if (firstRow !== undefined && start?.listKey !== listKey) {
    setStart({ listKey, key: firstRow.key });
  }
  // A plain schema's definitions come last, and are no fields.
  const definitionsIndex = rows.findIndex(row => row.kind === 'group' && row.depth === 0);
  const addIndex = definitionsIndex === -1 ? rows.length : definitionsIndex;
  const items = canAddField ? [...rows.slice(0, addIndex), ADD_ROW, ...rows.slice(addIndex)] : rows;

  function renderRow(row: ListedRow): ReactElement {
    if (row.kind === 'add') {
      return (
        <ActionRow
          item={row}
          icon="plus"
          label="Add a field"
          onPress={() =>
            firstRow.kind === 'root' && onOpenSheet({ row: firstRow, mode: 'addField' })
          }
        />
      );
    }
    if (row.kind !== 'more') {
      return (
        <OutlineEntryRow
          side={side}
          row={row}
          changes={listChanges && listChanges(row.changeIndexes)}
          isSelected={row.key === revealedRow?.key}
          onOpenSheet={() => onOpenSheet({ row, mode: 'details' })}
        />
      );
    }
    const childCount = row.position - 1;
    const hiddenCount = row.siblingCount - childCount;
    const rest = hiddenCount > CHILD_PAGE_SIZE ? ` of ${formatCount(hiddenCount)}` : '';
    return (
      <ActionRow
        item={row}
        icon="dots-horizontal"
        label={`Show ${Math.min(hiddenCount, CHILD_PAGE_SIZE)}${rest} more`}
        onPress={() => dispatch(showMoreOutlineRows({ key: row.parentKey, childCount }))}
      />
    );
  }

  return (
    <TreeList<ListedRow>
      label={`${SIDE_LABELS[side]} outline`}
      items={items}
      renderRow={renderRow}
      // A search result has the key of its row in the outline, which arrives later.
      reveal={searchText === '' ? (revealedRow ?? start) : start}
      footer={
        omittedCount > 0 ? (
          <Text variant="caption" color="textSecondary" style={styles.note}>
            {`${formatQuantity(omittedCount, 'more field')}. Add the name of its object to narrow the search.`}
          </Text>
        ) : undefined
      }
      emptyState={
        searchText.trim() !== '' ? (
          <EmptyState
            isInline
            icon="magnify"
            tone="neutral"
            title="No matches"
            message={describeNoMatches(page)}
          />
        ) : (
          <EmptyState
            isInline
            icon="api-off"
            title="No operations"
            message="This description has no paths, webhooks or components."
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  // It stands where a chevron would.
  icon: { marginLeft: -24, marginRight: -spacing.xs },
  label: { flex: 1 },
  note: { padding: spacing.xs, paddingTop: spacing.sm },
});

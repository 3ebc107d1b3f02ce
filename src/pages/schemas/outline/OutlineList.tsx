import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { Icon, type IconName } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import type { TreeItem } from '../../../Components/tree/TreeItem';
import { TreeList } from '../../../Components/tree/TreeList';
import { TreeRow } from '../../../Components/tree/TreeRow';
import {
  CHILD_PAGE_SIZE,
  type EntryRow,
  type OutlinePage,
  type OutlineRow,
} from '../../../engine/outline/rows/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectRevealedOutlineRow,
  showMoreOutlineRows,
} from '../../../store/state/schemaOutlineSlice';
import { spacing } from '../../../theme/metrics';

type OutlineListProps = {
  label: string;
  page: OutlinePage;
  isSearch: boolean;
  renderEntry(row: EntryRow): ReactElement;
  /** Null while no field can be added. */
  onAddField: (() => void) | null;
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

export function OutlineList({
  label,
  page,
  isSearch,
  renderEntry,
  onAddField,
}: OutlineListProps): ReactElement {
  const dispatch = useAppDispatch();
  const revealedRow = useAppSelector(selectRevealedOutlineRow);
  const { rows, omittedCount } = page;
  // A plain schema's definitions come last, and are no fields.
  const definitionsIndex = rows.findIndex(row => row.kind === 'group' && row.depth === 0);
  const addIndex = definitionsIndex === -1 ? rows.length : definitionsIndex;
  const items = onAddField ? [...rows.slice(0, addIndex), ADD_ROW, ...rows.slice(addIndex)] : rows;

  function renderRow(row: ListedRow): ReactElement {
    if (row.kind === 'add') {
      return (
        <ActionRow item={row} icon="plus" label="Add a field" onPress={() => onAddField?.()} />
      );
    }
    if (row.kind !== 'more') {
      return renderEntry(row);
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
      label={label}
      items={items}
      renderRow={renderRow}
      reveal={revealedRow}
      footer={
        omittedCount > 0 ? (
          <Text variant="caption" color="textSecondary" style={styles.note}>
            {`${formatQuantity(omittedCount, 'more field')}. Add the name of its object to narrow the search.`}
          </Text>
        ) : undefined
      }
      emptyState={
        isSearch ? (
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
}

const styles = StyleSheet.create({
  // It stands where a chevron would.
  icon: { marginLeft: -24, marginRight: -spacing.xs },
  label: { flex: 1 },
  note: { padding: spacing.xs, paddingTop: spacing.sm },
});

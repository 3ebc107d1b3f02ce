import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../Components/controls/IconButton';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { Touchable } from '../../../Components/primitives/Touchable';
import { TreeRow } from '../../../Components/tree/TreeRow';
import type { EntryRow } from '../../../engine/outline/rows/types';
import type { SchemaSide } from '../../../engine/schema/types';
import { useAppDispatch } from '../../../store/hooks';
import { collapseOutlineRow, expandOutlineRow } from '../../../store/state/schemaOutlineSlice';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import type { Change } from '../../diff/shared/listChanges';
import { describeMark } from './describeMark';
import { getRowTexts, OutlineRowContent } from './OutlineRowContent';
import { useRowActions } from './useRowActions';

type OutlineEntryRowProps = {
  side: SchemaSide;
  row: EntryRow;
  /** Null while the row's marks are unknown. */
  changes: Change[] | null;
  isSelected: boolean;
  onOpenSheet(): void;
};

const DRAFT_LABELS = { new: 'New', edited: 'Edited' };

/** Pressing one of these opens its sheet. Any other row with children is their heading. */
const OPENED_KINDS: EntryRow['kind'][] = ['field', 'parameter', 'child'];

export function OutlineEntryRow({
  side,
  row,
  changes,
  isSelected,
  onOpenSheet,
}: OutlineEntryRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { hasLargeText } = useLayout();
  const { key, kind, name, isExpanded, draftState, operation } = row;
  const { openRow, openChanges } = useRowActions(side, row, changes ?? [], onOpenSheet);
  const mark = changes?.length ? describeMark(changes, row) : null;
  const hasHiddenChanges = changes !== null && !mark && row.hasChangesInside && !isExpanded;
  const isHeading = isExpanded !== undefined && !OPENED_KINDS.includes(kind);
  const openLabel = operation ? 'Show the text' : 'Open';
  const { details, problem } = getRowTexts(row);
  const label = [
    row.path ?? name,
    row.typeText,
    details,
    problem,
    draftState && DRAFT_LABELS[draftState],
    mark?.accessibilityLabel,
    hasHiddenChanges && 'Changes inside',
  ];

  const markTag = mark && <Tag label={mark.label} tone={mark.tone} icon={mark.icon} />;
  const note = draftState ? (
    <Tag tone="accent" label={DRAFT_LABELS[draftState]} />
  ) : (
    hasHiddenChanges && (
      <Text variant="tag" color="textSecondary" style={!hasLargeText && styles.note}>
        {hasLargeText ? 'Changes inside' : 'Changes\ninside'}
      </Text>
    )
  );
  const markButton = mark && !hasLargeText && (
    <Touchable
      aria-label={`Changes of ${name}: ${mark.accessibilityLabel}`}
      onPress={openChanges}
      style={styles.mark}
    >
      {markTag}
    </Touchable>
  );
  const openButton = isHeading && isExpanded && openRow && (
    <IconButton
      icon={operation ? 'code-json' : 'dots-horizontal'}
      size={20}
      label={operation ? `Show the text of ${name}` : `Open ${name}`}
      onPress={openRow}
    />
  );

  return (
    <TreeRow
      item={row}
      accessibilityLabel={label.filter(Boolean).join(', ')}
      accessibilityHint={row.description ?? undefined}
      isSelected={isSelected}
      onPress={isHeading ? undefined : (openRow ?? undefined)}
      onToggle={() => dispatch(isExpanded ? collapseOutlineRow(key) : expandOutlineRow(key))}
      actions={[
        ...(isHeading && openRow ? [{ label: openLabel, onPress: openRow }] : []),
        ...(mark ? [{ label: 'Show the changes', onPress: openChanges }] : []),
      ]}
      accessory={
        (markButton || openButton) && (
          <View style={styles.accessories}>
            {markButton}
            {openButton}
          </View>
        )
      }
    >
      <OutlineRowContent row={row}>{hasLargeText && (markTag ?? note)}</OutlineRowContent>
      {!hasLargeText && note}
    </TreeRow>
  );
}

const styles = StyleSheet.create({
  accessories: { flexDirection: 'row', alignItems: 'center' },
  mark: { paddingLeft: spacing.sm, paddingRight: spacing.md },
  note: { textAlign: 'right' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { Text } from '../../../Components/primitives/Text';
import { formatCount } from '../../../models/formatCount';
import { spacing } from '../../../theme/metrics';
import type { Selection } from './useSelection';

type SelectionSummaryProps = {
  selection: Pick<Selection, 'isAllSelected' | 'canToggleAll' | 'toggleAll'>;
  selectedCount: number;
  /** The selected rows that a filter or a search hides. */
  hiddenCount: number;
  note?: string;
};

/** The first line of the bar below a selection. */
export function SelectionSummary(props: SelectionSummaryProps): ReactElement {
  const { selection, selectedCount, hiddenCount, note } = props;
  const parts = [
    `${formatCount(selectedCount)} selected`,
    hiddenCount > 0 && `${formatCount(hiddenCount)} not shown`,
    note,
  ];
  return (
    <View style={styles.summary}>
      <Text aria-live="polite" variant="captionMedium" hasTabularFigures style={styles.count}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
      <LinkButton
        label={selection.isAllSelected ? 'Deselect all' : 'Select all'}
        isDisabled={!selection.canToggleAll}
        onPress={selection.toggleAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  count: { flex: 1 },
});

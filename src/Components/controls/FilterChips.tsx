import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatCount } from '../../models/formatCount';
import { PAGE_PADDING, spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { Chip } from './Chip';

export type FilterChip<Value> = { value: Value; label: string; count?: number; tone?: Tone };

type FilterChipsProps<Value> = {
  label: string;
  chips: FilterChip<Value>[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
};

/** Belongs in content that has `PAGE_PADDING`, and scrolls across that padding. */
export function FilterChips<Value extends string>({
  label,
  chips,
  selectedValue,
  onSelect,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {chips.map(({ value, label: chipLabel, count, tone }) => (
        <Chip
          key={value}
          label={count === undefined ? chipLabel : `${chipLabel} ${formatCount(count)}`}
          tone={tone}
          isChecked={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_PADDING },
  content: { gap: spacing.sm, paddingHorizontal: PAGE_PADDING },
});

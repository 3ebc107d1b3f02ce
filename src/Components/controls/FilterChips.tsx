import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { formatCount } from '../../models/formatCount';
import { createStylesHook } from '../../theme/createStylesHook';
import { PAGE_PADDING, radii, spacing } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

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
  const styles = useStyles();
  const { colors } = useTheme();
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
      {chips.map(({ value, label: chipLabel, count, tone }) => {
        const isSelected = value === selectedValue;
        const text = count === undefined ? chipLabel : `${chipLabel} ${formatCount(count)}`;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={text}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              {tone && (
                <View style={[styles.dot, { backgroundColor: colors[TONES[tone].foreground] }]} />
              )}
              <Text variant="captionMedium" color={isSelected ? 'background' : 'text'}>
                {text}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_PADDING },
  content: { gap: spacing.sm, paddingHorizontal: PAGE_PADDING },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text, borderColor: colors.text },
  dot: { width: 8, height: 8, borderRadius: 4 },
}));

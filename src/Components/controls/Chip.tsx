import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii, spacing } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

type ChipProps = {
  label: string;
  onPress(): void;
  /** Makes the chip a radio button, unless `role` makes it a checkbox. */
  isChecked?: boolean;
  role?: 'radio' | 'checkbox';
  /** Follows the label. State its meaning in `accessibilityLabel`. */
  icon?: IconName;
  accessibilityLabel?: string;
  /** Draws a dot before the label. */
  tone?: Tone;
  color?: ColorName;
  isDisabled?: boolean;
};

export function Chip({
  label,
  onPress,
  isChecked,
  role = 'radio',
  isDisabled,
  icon,
  accessibilityLabel = label,
  tone,
  color = 'text',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onPress()}
    >
      <View style={[styles.chip, isChecked && styles.checkedChip]}>
        {tone && <View style={[styles.dot, { backgroundColor: colors[TONES[tone].foreground] }]} />}
        <Text variant="captionMedium" color={isChecked ? 'background' : color}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

type ChipGroupProps = { role: 'radiogroup' | 'group'; label: string; children: ReactNode };

/** Chips that wrap onto further lines. */
export function ChipGroup({ role, label, children }: ChipGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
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
  checkedChip: { backgroundColor: colors.text, borderColor: colors.text },
  dot: { width: 8, height: 8, borderRadius: 4 },
}));

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii, spacing } from '../../theme/metrics';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

type Segment<Value> = {
  value: Value;
  label: string;
  /** A mark after the label. State its meaning in `accessibilityLabel`. */
  icon?: IconName;
  /** A mark on the corner, which takes no width from the label. */
  badge?: ReactNode;
  accessibilityLabel?: string;
};

type SegmentedControlProps<Value> = {
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
};

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {segments.map(segment => {
        const isSelected = segment.value === selectedValue;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-selected={isSelected}
            onPress={() => onSelect(segment.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="bodyStrong" color={color} style={styles.label}>
                {segment.label}
              </Text>
              {segment.icon && <Icon name={segment.icon} size={16} color={color} />}
              {segment.badge ? <View style={styles.badge}>{segment.badge}</View> : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.button,
    backgroundColor: isDark ? colors.surfaceMuted : colors.parseErrorSurface,
  },
  target: { flex: 1, paddingVertical: spacing.xs + 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button - 3,
  },
  selectedSegment: { backgroundColor: colors.surfaceSelected },
  badge: { position: 'absolute', top: 1, right: spacing.xs },
  label: { fontSize: 14, textAlign: 'center' },
}));

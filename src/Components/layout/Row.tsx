import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

export type RowProps = {
  children: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
  /** Without it, screen readers read the row's text. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  hasChevron?: boolean;
  isSelected?: boolean;
  isExpanded?: boolean;
  isDisabled?: boolean;
  /** A control of its own, such as a menu button. It is beside the row's target, not inside it. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A row of a card, with any content laid out horizontally. */
export function Row({
  children,
  onPress,
  onLongPress,
  accessibilityLabel,
  accessibilityHint,
  hasChevron,
  isSelected,
  isExpanded,
  isDisabled,
  accessory,
  style,
}: RowProps): ReactElement {
  const styles = useStyles();
  const contentStyle = [styles.content, Boolean(accessory) && styles.beforeAccessory, style];
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable
          feedback="highlight"
          aria-label={accessibilityLabel}
          aria-selected={isSelected}
          aria-expanded={isExpanded}
          accessibilityHint={accessibilityHint}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {children}
          {hasChevron && <Icon name="chevron-right" />}
        </Touchable>
      ) : (
        <View
          accessible={accessibilityLabel !== undefined}
          aria-label={accessibilityLabel}
          style={contentStyle}
        >
          {children}
        </View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: colors.accentSurface },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  beforeAccessory: { paddingRight: spacing.xs },
  accessory: { justifyContent: 'center', paddingRight: spacing.xs },
}));

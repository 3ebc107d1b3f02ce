import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createStylesHook } from '../../theme/createStylesHook';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive';

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** `small` is for headers and toolbars. Its touch target is as large as the regular one's. */
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows only the icon. Screen readers still read the label. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'onAccent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLabelHidden,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const isIconVisible = isLabelHidden || !isNarrow;
  const isSmall = size === 'small';
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      <View style={[styles.shape, styles[size], styles[variant]]}>
        {icon && isIconVisible && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />}
        {!isLabelHidden && (
          <Text
            variant="bodyStrong"
            color={color}
            maxFontSizeMultiplier={isSmall ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
            style={[styles.label, isSmall && styles.smallLabel]}
          >
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  regular: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm },
  small: { minHeight: 36, paddingVertical: spacing.xs },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border },
  destructive: { backgroundColor: colors.regression, borderColor: colors.regression },
  label: { textAlign: 'center' },
  smallLabel: { fontSize: 14 },
}));

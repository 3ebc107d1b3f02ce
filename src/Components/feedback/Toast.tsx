import type { ReactElement } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { announceMessage } from '../accessibility/announceMessage';
import { useAnimatedNumber } from '../accessibility/useAnimatedNumber';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

/** `warning` reports an action that completed with a result that needs attention. */
type ToastType = 'success' | 'warning' | 'danger';

const DURATION_MILLISECONDS: Record<ToastType, number> = {
  success: 2500,
  warning: 7000,
  danger: 7000,
};

// The bars that a toast stays clear of, each with its margin.
const HEADER_HEIGHT = 68;
const ACTION_BAR_HEIGHT = 76;
const TAB_BAR_HEIGHT = 48;

export function showToast(message: string, type: ToastType = 'success'): void {
  showMessage({ message, type, duration: DURATION_MILLISECONDS[type] });
  // react-native-flash-message announces nothing itself.
  announceMessage(message);
}

function Toast({ message }: MessageComponentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const opacity = useAnimatedNumber(1, 0);
  const isError = message.type === 'danger';
  const color = isError ? 'onAccent' : 'background';
  const padding = {
    paddingTop: insets.top + HEADER_HEIGHT,
    paddingRight: insets.right + spacing.lg,
    paddingBottom: insets.bottom + ACTION_BAR_HEIGHT + (isCompact ? TAB_BAR_HEIGHT : 0),
    paddingLeft: insets.left + spacing.lg,
  };
  return (
    <Animated.View style={[layoutStyles.container, padding, { opacity }]}>
      <Pressable
        role="alert"
        onPress={() => hideMessage()}
        style={[styles.toast, isError && styles.errorToast]}
      >
        <Icon name={message.type === 'success' ? 'check-circle' : 'alert-circle'} color={color} />
        <Text variant="bodyMedium" color={color}>
          {message.message}
        </Text>
      </Pressable>
    </Animated.View>
  );
}

/** Shows toasts above the bottom bars, or below the header while the keyboard covers those. */
export function ToastHost(): ReactElement {
  const position = useIsKeyboardVisible() ? 'top' : 'bottom';
  // The end of the library's hide animation clears any message that has arrived in the meantime.
  return <FlashMessage position={position} animated={false} MessageComponent={Toast} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: 520,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.18)',
  },
  errorToast: { backgroundColor: colors.regression },
}));

const layoutStyles = StyleSheet.create({
  container: { alignItems: 'center', pointerEvents: 'box-none' },
});

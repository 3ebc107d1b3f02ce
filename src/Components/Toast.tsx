import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/createStylesHook';
import { radii, spacing } from '../theme/metrics';
import { announceMessage } from './announceMessage';
import { Icon } from './Icon';
import { useReducedMotion } from './ReducedMotionProvider';
import { Text } from './Text';

const DURATION_MILLISECONDS = { success: 2500, danger: 7000 };

export function showToast(message: string, type: 'success' | 'danger' = 'success'): void {
  showMessage({ message, type, duration: DURATION_MILLISECONDS[type] });
  // react-native-flash-message announces nothing itself.
  announceMessage(message);
}

function Toast({ message }: MessageComponentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';
  const margins = { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right };
  return (
    <View style={[layoutStyles.container, margins]}>
      <Pressable role="alert" onPress={() => hideMessage()} style={styles.toast}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? 'regression' : 'stable'}
        />
        <Text variant="bodyMedium">{message.message}</Text>
      </Pressable>
    </View>
  );
}

export function ToastHost(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <FlashMessage position="top" animated={!isMotionReduced} MessageComponent={Toast} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: 520,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSelected,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.18)',
  },
}));

const layoutStyles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});

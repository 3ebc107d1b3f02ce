import { useEffect, useState, type ReactElement } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { useReducedMotion } from '../accessibility/ReducedMotionProvider';
import { useBackButton } from '../hooks/useBackButton';
import { useBottomInset } from '../hooks/useBottomInset';
import { useInitialKeyboardOverlap } from '../hooks/useInitialKeyboardOverlap';
import { DialogBody } from './DialogBody';
import type { DialogContent } from './DialogContext';

const OPEN_MILLISECONDS = 260;
const CLOSE_MILLISECONDS = 180;

type DialogOverlayProps = {
  dialogId: string;
  content: DialogContent;
  isOpen: boolean;
  isTopmost: boolean;
  /** Called when the closing animation has ended. */
  onClosed(dialogId: string): void;
};

export function DialogOverlay({
  dialogId,
  content,
  isOpen,
  isTopmost,
  onClosed,
}: DialogOverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // An editor's WebView blurs asynchronously, so its keyboard can still be open.
  const keyboardOverlap = useInitialKeyboardOverlap();
  const { height } = useWindowDimensions();
  const { isCompact, isShort } = useLayout();
  const isMotionReduced = useReducedMotion();
  const [visibility] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const finishAnimation = ({ finished }: { finished: boolean }): void => {
      if (finished && !isOpen) {
        onClosed(dialogId);
      }
    };
    if (isMotionReduced) {
      finishAnimation({ finished: true });
      return;
    }
    Animated.timing(visibility, {
      toValue: isOpen ? 1 : 0,
      duration: isOpen ? OPEN_MILLISECONDS : CLOSE_MILLISECONDS,
      easing: isOpen ? Easing.out(Easing.cubic) : Easing.in(Easing.quad),
      useNativeDriver: true,
    }).start(finishAnimation);
  }, [dialogId, isMotionReduced, isOpen, onClosed, visibility]);

  function dismissDialog(): void {
    if (content.isDismissible !== false) {
      content.onClose();
    }
  }
  useBackButton(isTopmost, dismissDialog);

  const translateY = visibility.interpolate({
    inputRange: [0, 1],
    outputRange: [isCompact ? height / 2 : spacing.lg, 0],
  });
  const topMargin = isCompact && !isShort ? spacing.xxl : spacing.sm;
  const panelInsets = isCompact
    ? { paddingBottom: bottomInset, paddingLeft: insets.left, paddingRight: insets.right }
    : { marginBottom: bottomInset + spacing.sm };
  return (
    <Animated.View aria-hidden={!isTopmost} style={[styles.overlay, { opacity: visibility }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View
          style={[
            styles.placement,
            !isCompact && styles.centeredPlacement,
            { paddingTop: insets.top + topMargin, marginBottom: keyboardOverlap },
          ]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={dismissDialog}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            role="dialog"
            aria-label={content.title}
            aria-modal={isTopmost}
            onAccessibilityEscape={dismissDialog}
            style={[
              styles.panel,
              isCompact ? styles.sheet : styles.centeredPanel,
              content.contentLayout === 'list' && styles.tallPanel,
              panelInsets,
              { transform: [{ translateY }] },
            ]}
          >
            <DialogBody content={content} isTopmost={isTopmost} />
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      {/* The second tap of a double tap reaches neither the closing dialog nor the page. */}
      {!isOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.scrim },
  keyboardArea: { flex: 1 },
  placement: { flex: 1, justifyContent: 'flex-end' },
  centeredPlacement: { justifyContent: 'center', alignItems: 'center' },
  panel: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.surface },
  sheet: { borderTopLeftRadius: radii.dialog, borderTopRightRadius: radii.dialog },
  centeredPanel: {
    width: 440,
    maxHeight: 680,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tallPanel: { height: 640 },
}));

import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { Text } from '../primitives/Text';
import type { DialogContent } from './DialogContext';

type DialogBodyProps = { content: DialogContent; isTopmost: boolean };

export function DialogBody({ content, isTopmost }: DialogBodyProps): ReactElement {
  const { title, message, children, contentLayout = 'padded', footer } = content;
  const titleRef = useRef<ComponentRef<typeof View>>(null);
  const { isShort } = useLayout();
  // Above the keyboard, a phone in landscape has room only for the field and the buttons.
  const isHeadingHidden = useIsKeyboardVisible() && isShort;

  useEffect(() => {
    if (isTopmost && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }, [isTopmost]);

  const heading = isHeadingHidden ? (
    <View style={styles.spacer} />
  ) : (
    <View style={styles.heading}>
      <View ref={titleRef} accessible role="heading">
        <Text variant="headline">{title}</Text>
      </View>
      {message ? <Text color="textSecondary">{message}</Text> : null}
    </View>
  );
  return (
    <>
      {contentLayout === 'list' ? (
        <View style={styles.list}>
          {heading}
          {children}
        </View>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
        >
          {heading}
          {children ? <View style={styles[contentLayout]}>{children}</View> : null}
        </ScrollView>
      )}
      <View style={footer ? styles.footer : styles.spacer}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 1 },
  heading: { gap: 6, paddingHorizontal: spacing.lg, paddingTop: 20, paddingBottom: spacing.md },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  rows: {},
  list: { flex: 1 },
  footer: { padding: spacing.lg, paddingTop: spacing.md },
  spacer: { height: spacing.md },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { PAGE_PADDING, spacing } from '../../theme/metrics';
import { useRevealFocusedInput } from '../hooks/useRevealFocusedInput';

/** The padding of a page's scrolling content. Also the `contentContainerStyle` of a VirtualList. */
export const PAGE_CONTENT_STYLE = {
  paddingHorizontal: PAGE_PADDING,
  paddingTop: spacing.xs,
  paddingBottom: spacing.lg,
} as const;

export function PageScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const scrollViewRef = useRevealFocusedInput();

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[PAGE_CONTENT_STYLE, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ scroller: { flex: 1 } });

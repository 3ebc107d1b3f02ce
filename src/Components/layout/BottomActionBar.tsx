import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_PADDING, spacing } from '../../theme/metrics';
import { ButtonRow } from '../controls/ButtonRow';

/** The buttons below a page's scrolling content. The frame keeps it clear of the home indicator. */
export function BottomActionBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.bar}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: PAGE_PADDING, paddingTop: spacing.sm, paddingBottom: spacing.md },
});

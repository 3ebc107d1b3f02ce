import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

type HideableViewProps = { isVisible: boolean; children: ReactNode };

/** Fills its parent while it is visible, and keeps the state of its children while it is not. */
export function HideableView({ isVisible, children }: HideableViewProps): ReactElement {
  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      style={isVisible ? styles.visible : styles.hidden}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // iOS destroys the native views below `display: 'none'`, and with them the editor's page.
  hidden:
    Platform.OS === 'ios'
      ? { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' }
      : { display: 'none' },
});

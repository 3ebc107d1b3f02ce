import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

type LazyViewProps = { isVisible: boolean; children: ReactNode };

/**
 * Fills its parent while it is visible. It mounts its children when it is first visible, and then
 * keeps their state while it is hidden.
 */
export function LazyView({ isVisible, children }: LazyViewProps): ReactElement {
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) {
    setHasBeenVisible(true);
  }
  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      style={isVisible ? styles.visible : styles.hidden}
    >
      {hasBeenVisible && children}
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // iOS destroys the native views below `display: 'none'`, and with them an editor's page.
  hidden:
    Platform.OS === 'ios'
      ? { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' }
      : { display: 'none' },
});

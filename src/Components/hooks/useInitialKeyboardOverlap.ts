import { useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useKeyboardEvents } from './useKeyboardEvents';

/**
 * The height covered by a keyboard that was open at mount, or 0 after the next keyboard event.
 * KeyboardAvoidingView reacts only to events, so it does not avoid that keyboard.
 */
export function useInitialKeyboardOverlap(): number {
  const { height } = useWindowDimensions();
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );
  useKeyboardEvents(() => setKeyboardTop(undefined));

  // With cross-fade transitions, iOS reports a `screenY` of 0.
  return keyboardTop ? Math.max(0, height - keyboardTop) : 0;
}

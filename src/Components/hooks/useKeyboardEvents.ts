import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

// Android has only the `Did` events. iOS needs them too: `Keyboard.isVisible()` follows them, so a
// component that mounts while the keyboard closes starts from true and has missed `WillHide`.
const VISIBILITY_BY_EVENT = [
  ['keyboardWillShow', true],
  ['keyboardDidShow', true],
  ['keyboardWillHide', false],
  ['keyboardDidHide', false],
] as const;

/** Calls `onChange` when the keyboard starts to move, and again when it has moved. */
export function useKeyboardEvents(onChange: (isVisible: boolean) => void): void {
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const subscriptions = VISIBILITY_BY_EVENT.map(([eventName, isVisible]) =>
      Keyboard.addListener(eventName, () => handleChange(isVisible)),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
}

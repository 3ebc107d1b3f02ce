import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Boolean(Keyboard.isVisible()));
  useEffect(() => {
    // Android has no events before the keyboard moves.
    const isIos = Platform.OS === 'ios';
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', () =>
        setIsVisible(true),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setIsVisible(false),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}

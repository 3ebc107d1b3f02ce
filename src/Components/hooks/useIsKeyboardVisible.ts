import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardEvents } from './useKeyboardEvents';

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Boolean(Keyboard.isVisible()));
  useKeyboardEvents(setIsVisible);
  return isVisible;
}

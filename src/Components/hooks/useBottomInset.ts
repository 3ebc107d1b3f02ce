import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** The height of the home indicator's area, or 0 while the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : bottom;
}

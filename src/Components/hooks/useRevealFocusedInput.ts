import { useRef, type ComponentRef, type RefObject } from 'react';
import { Platform, TextInput, type ScrollView } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useKeyboardEvents } from './useKeyboardEvents';

/** Leaves room for the hint or the error below a field. */
const BOTTOM_MARGIN = spacing.xxl;

/**
 * Returns the ref for a ScrollView that keeps its focused field in view when the keyboard opens.
 * Android's ScrollView does that itself when it shrinks.
 */
export function useRevealFocusedInput(): RefObject<ComponentRef<typeof ScrollView> | null> {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  useKeyboardEvents(isVisible => {
    if (isVisible && Platform.OS === 'ios') {
      scrollToFocusedInput(scrollViewRef.current);
    }
  });

  return scrollViewRef;
}

function scrollToFocusedInput(scrollView: ComponentRef<typeof ScrollView> | null): void {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scrollView?.getInnerViewRef();
  const viewport = scrollView?.getNativeScrollRef();
  if (!input || !content?.contains(input) || !viewport) {
    return;
  }
  const overflow =
    input.getBoundingClientRect().bottom + BOTTOM_MARGIN - viewport.getBoundingClientRect().bottom;
  if (overflow > 0) {
    const scrollOffset = viewport.getBoundingClientRect().top - content.getBoundingClientRect().top;
    scrollView?.scrollTo({ y: scrollOffset + overflow });
  }
}

import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { ReducedMotionProvider } from '../../src/Components/accessibility/ReducedMotionProvider';
import { showToast, ToastHost } from '../../src/Components/feedback/Toast';

afterEach(() => jest.restoreAllMocks());

test('a toast that follows a dismissed one stays visible', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
  // Each animation ends only when the test says so.
  const endCallbacks: Animated.EndCallback[] = [];
  jest.spyOn(Animated, 'timing').mockReturnValue({
    start: onEnd => onEnd && endCallbacks.push(onEnd),
    stop() {},
    reset() {},
  });
  await renderAsync(<ToastHost />, { wrapper: ReducedMotionProvider });
  act(() => showToast('Saved'));
  fireEvent.press(screen.getByText('Saved'));

  act(() => showToast('Storage is full', 'danger'));
  act(() => endCallbacks.forEach(onEnd => onEnd({ finished: false })));

  expect(screen.getByText('Storage is full')).toBeOnTheScreen();
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { showToast, ToastHost } from '../../src/Components/Toast';

afterEach(() => jest.restoreAllMocks());

test('a toast that follows a dismissed one stays visible', () => {
  // Each animation ends only when the test says so.
  const endCallbacks: Animated.EndCallback[] = [];
  jest.spyOn(Animated, 'timing').mockReturnValue({
    start: onEnd => onEnd && endCallbacks.push(onEnd),
    stop() {},
    reset() {},
  });
  render(<ToastHost />);
  act(() => showToast('Saved'));
  fireEvent.press(screen.getByText('Saved'));

  act(() => showToast('Storage is full', 'danger'));
  act(() => endCallbacks.forEach(onEnd => onEnd({ finished: false })));

  expect(screen.getByText('Storage is full')).toBeOnTheScreen();
});

import { BackHandler, Platform } from 'react-native';

/**
 * Call it before rendering, and `jest.restoreAllMocks` afterwards. The result presses the button as
 * Android does, latest subscriber first, and returns false when the press would leave the app.
 */
export function mockAndroidBackButton(): () => boolean {
  const handlers = new Set<() => unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => [...handlers].reverse().some(handleBack => handleBack());
}

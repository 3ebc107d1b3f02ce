jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Timers that set state would fire between two steps of a test, outside `act`, whenever the machine
// is slow. So toasts do not expire, and no animation frame comes.
jest.mock('react-native-flash-message', () => {
  const library = jest.requireActual('react-native-flash-message');
  const showMessage = options => library.showMessage({ ...options, autoHide: false });
  return { ...library, __esModule: true, showMessage };
});
global.requestAnimationFrame = () => 0;

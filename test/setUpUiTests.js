const { act, cleanup, configure } = require('@testing-library/react-native/pure');

// The library's own cleanup waits a turn before it unmounts, in which a page can still set state.
afterEach(cleanup);

// A query returns as soon as it matches, so only a failing test waits this long.
configure({ asyncUtilTimeout: 10000 });

// FlashList sets state in an animation frame, which can fall between two steps of a test.
const requestUnwrappedFrame = global.requestAnimationFrame;
global.requestAnimationFrame = callback =>
  requestUnwrappedFrame(timestamp => act(() => void callback(timestamp)));

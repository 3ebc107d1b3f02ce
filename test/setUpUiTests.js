const { cleanupAsync, configure } = require('@testing-library/react-native/pure');

// A query returns as soon as it matches, so only a failing test waits this long.
configure({ asyncUtilTimeout: 10000 });

// The library's own cleanup waits for a macrotask first, in which a page can still set state.
afterEach(cleanupAsync);

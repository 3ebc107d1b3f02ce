import { mockClipboardItem } from './mockClipboardLibrary';
import { resetDevice } from './mockFileLibraries';
import * as clipboard from '../../src/device/clipboard';
import { copyText, readClipboardText } from '../../src/store/clipboard/clipboard';
import { createFakeServices } from '../fakes/createFakeServices';
import { startStore } from '../support/startStore';

const LARGE_TEXT = JSON.stringify('x'.repeat(2_000_000));

let store;

beforeEach(async () => {
  mockClipboardItem.text = 'earlier text';
  ({ store } = await startStore({
    ...(await createFakeServices()),
    clipboard: { readText: clipboard.readClipboardText, writeText: clipboard.writeClipboardText },
  }));
});

test.each([
  ['android', null, ''],
  ['android', '{"a":null}', '{"a":null}'],
  ['ios', null, ''],
  ['ios', 'null', 'null'],
])('on %s, an item whose text is %p is read as %p', async (platformName, text, expectedText) => {
  resetDevice(platformName);
  mockClipboardItem.text = text;

  expect(await store.dispatch(readClipboardText()).unwrap()).toBe(expectedText);
});

test('a copy that Android refuses is a failure', async () => {
  resetDevice('android');

  const { payload } = await store.dispatch(copyText(LARGE_TEXT));

  expect(payload).toEqual({ code: 'clipboardUnwritable' });
});

test.each(['{"a":1}', 'null'])('on Android, %s is copied', async text => {
  resetDevice('android');

  await store.dispatch(copyText(text)).unwrap();

  expect(mockClipboardItem.text).toBe(text);
});

test('on iOS, a large text is copied', async () => {
  resetDevice('ios');

  await store.dispatch(copyText(LARGE_TEXT)).unwrap();

  expect(mockClipboardItem.text).toBe(LARGE_TEXT);
});

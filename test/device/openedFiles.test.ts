import { randomUUID } from 'node:crypto';
import { cancelJob } from '../../src/store/jobs/cancelJob';
import { subscribeToOpenedFiles } from '../../src/store/openedFiles/subscribeToOpenedFiles';
import { deleteAllData } from '../../src/store/settings/deleteAllData';
import { selectForegroundJob } from '../../src/store/state/jobsSlice';
import { waitUntilIdle } from '../support/startStore';
import { mockDevice, resetDevice } from './mockFileLibraries';
import { listAppFiles, pauseNextCopy, startDeviceStore } from './startDeviceStore';

const ORDER = { uri: 'content://downloads/msf%3A42', name: '50% #1 é.json', size: 8 };
const PACKAGE = { uri: 'content://mail/7', name: 'Orders.jsonforge', size: 2 };

let store;

/** The URL that FileIntents.kt makes of a VIEW, SEND or SEND_MULTIPLE intent. */
function createIntentUrl(files) {
  return `schemaproof-files:${encodeURIComponent(JSON.stringify({ id: randomUUID(), files }))}`;
}

/** As MainActivity.onNewIntent: the intent also becomes the one that `getInitialURL` reads. */
function sendIntent(files) {
  const url = createIntentUrl(files);
  mockDevice.launchUrl = url;
  mockDevice.urlListeners.forEach(listener => listener({ url }));
}

/** The stand-ins use no timer, so one macrotask ends all the work that has started. */
async function readOpenedFiles() {
  await new Promise(resolve => setImmediate(resolve));
  return store.getState().openedFiles;
}

describe('on iOS', () => {
  beforeEach(async () => {
    resetDevice('ios');
    mockDevice.files.set('/documents/Inbox/order #1.json', Buffer.from('{"id":1}'));
    mockDevice.launchUrl = 'file:///private/documents/Inbox/order%20%231.json';
    store = await startDeviceStore();
  });

  test('the launch file survives the purge at start-up', async () => {
    store.dispatch(subscribeToOpenedFiles());

    const [
      {
        files: [file],
      },
    ] = await readOpenedFiles();

    expect(file.name).toBe('order #1.json');
    expect(mockDevice.files.get(file.path).toString()).toBe('{"id":1}');
  });

  test('a second subscription does not receive the launch file again', async () => {
    store.dispatch(subscribeToOpenedFiles());
    store.dispatch(subscribeToOpenedFiles());

    expect(await readOpenedFiles()).toHaveLength(1);
  });

  test('an unreadable launch file is reported by name', async () => {
    mockDevice.files.clear();

    store.dispatch(subscribeToOpenedFiles());

    expect(await readOpenedFiles()).toMatchObject([
      { failure: { code: 'fileUnreadable', fileName: 'order #1.json' } },
    ]);
  });
});

describe('on Android', () => {
  let unsubscribe;

  beforeEach(async () => {
    resetDevice('android');
    mockDevice.files.set(ORDER.uri, Buffer.from('{"id":1}'));
    mockDevice.files.set(PACKAGE.uri, Buffer.from('PK'));
    store = await startDeviceStore();
    unsubscribe = store.dispatch(subscribeToOpenedFiles());
    await readOpenedFiles();
  });

  test('shared files arrive in order, under their display names', async () => {
    sendIntent([ORDER, PACKAGE]);

    expect(await readOpenedFiles()).toMatchObject([
      { kind: 'json', files: [{ name: '50% #1 é.json', sizeBytes: 8 }] },
      { kind: 'package', files: [{ name: 'Orders.jsonforge', sizeBytes: 2 }] },
    ]);
  });

  test('a file whose provider refuses the query is named from its URI', async () => {
    sendIntent([{ uri: ORDER.uri }]);

    expect(await readOpenedFiles()).toMatchObject([{ files: [{ name: '42', sizeBytes: 8 }] }]);
  });

  test('a share without a file says so', async () => {
    sendIntent([]);

    const [{ failure }] = await readOpenedFiles();

    expect(failure.reason).toMatch(/^The other app sent no file\./);
  });

  test.each([
    ['orders.yaml', 60_000_000, 'captureBytes'],
    ['calls.har', 3_000_000_000, 'scanBytes'],
    ['video', 3_000_000_000, 'packageBytes'],
  ])('%s of %d bytes is refused without a copy', async (name, size, limitName) => {
    sendIntent([{ ...ORDER, name, size }]);

    expect(await readOpenedFiles()).toMatchObject([
      { failure: { code: 'limitExceeded', limitName, actualValue: size, fileName: name } },
    ]);
    expect(mockDevice.copiedUris).toEqual([]);
  });

  test('cancelling the copy leaves no file and no message', async () => {
    const copy = pauseNextCopy();
    sendIntent([ORDER]);
    await copy.started;

    store.dispatch(cancelJob(selectForegroundJob(store.getState()).id));
    copy.resume();
    await waitUntilIdle(store);

    expect(await readOpenedFiles()).toEqual([]);
    expect(listAppFiles()).toEqual([]);
  });

  test('each later activity delivers the file that launched it', async () => {
    for (let activityCount = 0; activityCount < 2; activityCount += 1) {
      unsubscribe();
      mockDevice.launchUrl = createIntentUrl([ORDER]);
      unsubscribe = store.dispatch(subscribeToOpenedFiles());
      await readOpenedFiles();
    }

    expect(await readOpenedFiles()).toHaveLength(2);
  });

  test('a file that arrives between two activities is delivered once', async () => {
    unsubscribe();

    sendIntent([ORDER]);
    store.dispatch(subscribeToOpenedFiles());

    expect(await readOpenedFiles()).toHaveLength(1);
  });

  test("the previous activity's late unsubscription does not stop deliveries", async () => {
    store.dispatch(subscribeToOpenedFiles());
    unsubscribe();

    sendIntent([ORDER]);

    expect(await readOpenedFiles()).toHaveLength(1);
  });

  test('Delete all data deletes the copy of a file that waits for its import', async () => {
    sendIntent([ORDER]);
    await readOpenedFiles();

    await store.dispatch(deleteAllData()).unwrap();

    expect(listAppFiles()).toEqual([]);
  });
});

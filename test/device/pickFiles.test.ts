import { importFiles } from '../../src/store/imports/importFiles';
import { pickImportFiles } from '../../src/store/imports/pickImportFiles';
import { cancelJob } from '../../src/store/jobs/cancelJob';
import { openPackage } from '../../src/store/packages/openPackage';
import { selectForegroundJob } from '../../src/store/state/jobsSlice';
import { seedProject, waitUntilIdle } from '../support/startStore';
import { mockDevice, resetDevice } from './mockFileLibraries';
import { listAppFiles, pauseNextCopy, startDeviceStore, waitForState } from './startDeviceStore';

// An import would load the real library before mockFileLibraries replaces it.
const { pick } = jest.requireMock('@react-native-documents/picker');

const LARGE_TEXT = ' '.repeat(4_000_000);

let store;

beforeEach(async () => {
  resetDevice('android');
  store = await startDeviceStore();
});

/** The next picker returns these documents. Without `text`, the provider cannot open one. */
function pickNext(documents) {
  const isIos = mockDevice.platform.OS === 'ios';
  pick.mockResolvedValue(
    documents.map(({ name, text, size = text?.length ?? null }, index) => {
      const location = isIos ? `/tmp/app-Inbox/${name}` : `content://files/${index}`;
      if (text !== undefined) {
        mockDevice.files.set(location, Buffer.from(text));
      }
      return { uri: isIos ? encodeURI(`file://${location}`) : location, name, size };
    }),
  );
}

async function runPicker() {
  return (await store.dispatch(pickImportFiles())).payload;
}

function cancelForegroundJob() {
  store.dispatch(cancelJob(selectForegroundJob(store.getState()).id));
}

test('2,000 files with the same name each get their own copy, in order', async () => {
  const texts = Array.from({ length: 2000 }, (_, index) => String(index));
  pickNext(texts.map(text => ({ name: 'a.json', text })));

  const files = await runPicker();

  expect(files.map(file => mockDevice.files.get(file.path).toString())).toEqual(texts);
});

test('a file without metadata gets its name from the URI and its size from the copy', async () => {
  mockDevice.files.set('content://files/order.json', Buffer.from('{}'));
  pick.mockResolvedValue([{ uri: 'content://files/order.json', name: null, size: null }]);

  expect(await runPicker()).toMatchObject([{ name: 'order.json', sizeBytes: 2 }]);
});

test("on iOS, the system's copy is moved out of the Inbox", async () => {
  resetDevice('ios');
  pickNext([{ name: 'a b.json', text: '{}' }]);

  const [file] = await runPicker();

  expect(listAppFiles()).toEqual([file.path]);
});

describe('a file above the limit', () => {
  const VIDEO = { name: 'video.mp4', text: 'frames', size: 900_000_000 };
  const ORDER = { name: 'order.json', text: '{}' };

  test('is not copied', async () => {
    pickNext([VIDEO, ORDER]);

    await runPicker();

    expect(mockDevice.copiedUris).toEqual(['content://files/1']);
  });

  test('is skipped by name, and the other files are imported', async () => {
    const projectId = await seedProject(store);
    pickNext([VIDEO, ORDER]);

    const { payload } = await store.dispatch(importFiles({ projectId, files: await runPicker() }));

    expect(payload).toMatchObject({
      payloadCount: 1,
      skipGroups: [{ items: [{ name: 'video.mp4', detail: '900,000,000 bytes' }] }],
    });
  });

  test("is deleted from iOS's Inbox", async () => {
    resetDevice('ios');
    pickNext([VIDEO]);

    await runPicker();

    expect(listAppFiles()).toEqual([]);
  });

  test('is refused as a package, with its size', async () => {
    pickNext([{ name: 'a.jsonforge', text: 'PK', size: 2 ** 31 }]);

    const { payload } = await store.dispatch(openPackage({}));

    expect(payload.reason).toContain('2,147,483,648 bytes');
    expect(mockDevice.copiedUris).toEqual([]);
  });
});

test.each([
  ['calls.har', 50 * 2 ** 20, pickImportFiles()],
  ['orders.jsonl.gz', 900_000_000, pickImportFiles()],
  ['access.log.1', 900_000_000, pickImportFiles()],
  ['corpus.zip', 900_000_000, pickImportFiles()],
  ['Orders', 900_000_000, openPackage({})],
])('%s of %d bytes is within its limit and is copied', async (name, size, action) => {
  pickNext([{ name, text: 'PK', size }]);

  await store.dispatch(action);

  expect(mockDevice.copiedUris).toEqual(['content://files/0']);
});

test('progress moves while one large file is copied', async () => {
  pickNext([{ name: 'calls.har', text: LARGE_TEXT }]);
  const copy = pauseNextCopy();
  const picking = runPicker();

  await waitForState(store, state => selectForegroundJob(state)?.progress?.completedCount);
  const { progress } = selectForegroundJob(store.getState());
  copy.resume();
  await picking;

  expect(progress).toEqual({ completedCount: 2_000_000, totalCount: 4_000_000 });
});

test('the copy job names its files', async () => {
  pickNext([{ name: 'calls.har', text: LARGE_TEXT }]);
  const copy = pauseNextCopy();
  const picking = runPicker();

  await waitForState(store, state => selectForegroundJob(state)?.progress?.completedCount);
  const { fileNames } = selectForegroundJob(store.getState());
  copy.resume();
  await picking;

  expect(fileNames).toEqual(['calls.har']);
});

describe('Cancel', () => {
  async function cancelDuringFirstCopy() {
    pickNext(['a.har', 'b.har'].map(name => ({ name, text: LARGE_TEXT })));
    const copy = pauseNextCopy();
    const picking = runPicker();
    await copy.started;
    cancelForegroundJob();
    const result = await picking;
    copy.resume();
    await waitUntilIdle(store);
    return result;
  }

  test('ends the action while a copy is still running', async () => {
    expect(await cancelDuringFirstCopy()).toEqual({ code: 'cancelled' });
  });

  test('starts no further copy', async () => {
    await cancelDuringFirstCopy();

    expect(mockDevice.copiedUris).toEqual(['content://files/0']);
  });

  test('deletes the running copy once it has ended', async () => {
    await cancelDuringFirstCopy();

    expect(listAppFiles()).toEqual([]);
  });
});

test.each(['android', 'ios'])('on %s, an unreadable file leaves no copy', async platformName => {
  resetDevice(platformName);
  pickNext([
    { name: 'first.json', text: '{}' },
    { name: 'missing.json' },
    { name: 'last.json', text: '{}' },
  ]);

  expect(await runPicker()).toEqual({ code: 'fileUnreadable', fileName: 'missing.json' });
  expect(listAppFiles()).toEqual([]);
});

test('a copy that fills the storage names that cause and is deleted', async () => {
  pickNext([{ name: 'a.json', text: '{}' }]);
  mockDevice.onHalfCopied = async () => {
    throw new Error('write failed: ENOSPC (No space left on device)');
  };

  expect(await runPicker()).toEqual({ code: 'storageFull' });
  expect(listAppFiles()).toEqual([]);
});

test.each([
  ['OPERATION_CANCELED', 'cancelled'],
  ['ASYNC_OP_IN_PROGRESS', 'cancelled'],
  ['NULL_PRESENTER', 'pickerUnavailable'],
])("the picker's %s is %s", async (code, expectedCode) => {
  pick.mockRejectedValue({ code });

  expect(await runPicker()).toEqual({ code: expectedCode });
});

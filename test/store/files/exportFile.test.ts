import { createActionThunk } from '../../../src/store/core/createAppThunk';
import { exportFile } from '../../../src/store/files/exportFile';
import { cancelJob } from '../../../src/store/jobs/cancelJob';
import { selectForegroundJob } from '../../../src/store/state/jobsSlice';
import { startStore, waitUntilIdle } from '../../support/startStore';

const SAVE = { kind: 'save' };
const SHARE = { kind: 'share', mimeType: 'text/plain' };

const exportTestFile = createActionThunk('test/exportTestFile', (options, api) =>
  exportFile(api, {
    jobKind: 'exportFiles',
    projectId: 'project',
    fileName: 'a.txt',
    async writeContent(appendBytes) {
      await appendBytes(Uint8Array.of(1));
      options.onFirstChunk?.();
      await appendBytes(Uint8Array.of(2));
    },
    destination: options.destination,
  }),
);

let store;
let services;

beforeEach(async () => {
  ({ store, services } = await startStore());
});

test('a saved file has every chunk, and its temporary file is deleted', async () => {
  await store.dispatch(exportTestFile({ destination: SAVE })).unwrap();

  expect(services.fileService.savedFiles).toEqual([{ name: 'a.txt', bytes: Uint8Array.of(1, 2) }]);
  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test('a shared file remains for its receiver', async () => {
  await store.dispatch(exportTestFile({ destination: SHARE })).unwrap();

  expect(services.fileService.countTemporaryFiles()).toBe(1);
});

test.each([SAVE, SHARE])('dismissing the $kind dialog leaves no file', async destination => {
  services.fileService.cancelNextSave();
  services.shareService.cancelNextShare();

  const { payload } = await store.dispatch(exportTestFile({ destination }));

  expect(payload).toEqual({ code: 'cancelled' });
  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test('cancelling the job shares nothing and leaves no file', async () => {
  const onFirstChunk = () => store.dispatch(cancelJob(selectForegroundJob(store.getState()).id));

  await store.dispatch(exportTestFile({ destination: SHARE, onFirstChunk }));
  await waitUntilIdle(store);

  expect(services.shareService.sharedFiles).toEqual([]);
  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test.each([
  ['ENOSPC (No space left on device)', { code: 'storageFull' }],
  ['EACCES', { code: 'fileUnwritable', fileName: 'a.txt' }],
])('a write that fails with %s is reported and leaves no file', async (message, expected) => {
  jest.spyOn(services.fileService, 'appendFile').mockRejectedValue(new Error(message));

  const { payload } = await store.dispatch(exportTestFile({ destination: SAVE }));

  expect(payload).toEqual(expected);
  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

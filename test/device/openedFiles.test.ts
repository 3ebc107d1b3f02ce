import { mockDevice, resetDevice } from './mockFileLibraries';
import { createFileService } from '../../src/device/files/createFileService';

beforeEach(() => {
  resetDevice('ios');
  mockDevice.files.set('/documents/Inbox/order.json', Buffer.from('{"id":1}'));
  mockDevice.launchUrl = 'file:///documents/Inbox/order.json';
});

function waitForOpenedFile(fileService) {
  return new Promise((onFile, onError) => fileService.subscribeToOpenedFiles({ onFile, onError }));
}

test('the launch file survives a purge that precedes the subscription', async () => {
  const fileService = createFileService();

  await fileService.deleteAllTemporaryFiles();
  const file = await waitForOpenedFile(fileService);

  expect(mockDevice.files.get(file.path).toString()).toBe('{"id":1}');
});

test('the launch file survives a purge that follows its delivery', async () => {
  const fileService = createFileService();

  const file = await waitForOpenedFile(fileService);
  await fileService.deleteAllTemporaryFiles();

  expect(mockDevice.files.get(file.path).toString()).toBe('{"id":1}');
});

test('a second subscription does not receive the launch file again', async () => {
  const fileService = createFileService();
  await waitForOpenedFile(fileService);
  const notifications = [];

  fileService.subscribeToOpenedFiles({
    onFile: file => notifications.push(file),
    onError: error => notifications.push(error),
  });
  await fileService.deleteAllTemporaryFiles();

  expect(notifications).toEqual([]);
});

test('a file opened while the app runs arrives under its display name', async () => {
  resetDevice('android');
  mockDevice.files.set('content://downloads/msf%3A42', Buffer.from('PK'));
  const filePromise = waitForOpenedFile(createFileService());

  mockDevice.urlListeners.forEach(listener =>
    listener({ url: 'content://downloads/msf%3A42#Orders.jsonforge' }),
  );

  expect(await filePromise).toMatchObject({ name: 'Orders.jsonforge', sizeBytes: 2 });
});

test('an unreadable launch file is reported by name', async () => {
  mockDevice.files.clear();

  await expect(waitForOpenedFile(createFileService())).rejects.toMatchObject({
    failure: { code: 'fileUnreadable', fileName: 'order.json' },
  });
});

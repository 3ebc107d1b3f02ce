import { mockDevice, resetDevice } from './mockFileLibraries';
import { pick } from '@react-native-documents/picker';
import { pickFiles } from '../../src/device/files/pickFiles';

const OPTIONS = { fileType: 'json', allowsMultiple: true };

beforeEach(() => resetDevice('android'));

test('2,000 files with the same name each get their own copy, in order', async () => {
  const contents = Array.from({ length: 2000 }, (_, index) => String(index));
  contents.forEach(text => mockDevice.files.set(`content://files/${text}`, Buffer.from(text)));
  pick.mockResolvedValue(
    contents.map(text => ({ uri: `content://files/${text}`, name: 'a.json' })),
  );

  const files = await pickFiles(OPTIONS);

  expect(files.map(file => mockDevice.files.get(file.path).toString())).toEqual(contents);
});

test('a file without metadata gets its name from the URI and its size from the copy', async () => {
  mockDevice.files.set('content://files/order.json', Buffer.from('{}'));
  pick.mockResolvedValue([{ uri: 'content://files/order.json', name: null, size: null }]);

  expect(await pickFiles(OPTIONS)).toMatchObject([{ name: 'order.json', sizeBytes: 2 }]);
});

test("on iOS, the system's copy is moved out of the Inbox", async () => {
  resetDevice('ios');
  mockDevice.files.set('/tmp/app-Inbox/a b.json', Buffer.from('{}'));
  pick.mockResolvedValue([{ uri: 'file:///tmp/app-Inbox/a%20b.json', name: 'a b.json' }]);

  const [file] = await pickFiles(OPTIONS);

  expect([...mockDevice.files.keys()]).toEqual([file.path]);
});

test('an unreadable file is named, and no copy of the other files remains', async () => {
  mockDevice.files.set('content://files/1', Buffer.from('{}'));
  pick.mockResolvedValue([
    { uri: 'content://files/1', name: 'present.json' },
    { uri: 'content://files/2', name: 'missing.json' },
  ]);

  await expect(pickFiles(OPTIONS)).rejects.toMatchObject({
    failure: { code: 'fileUnreadable', fileName: 'missing.json' },
  });
  expect([...mockDevice.files.keys()]).toEqual(['content://files/1']);
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('%s picks no files', async code => {
  pick.mockRejectedValue({ code });

  expect(await pickFiles(OPTIONS)).toEqual([]);
});

test('a picker that cannot be presented fails with pickerUnavailable', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickFiles(OPTIONS)).rejects.toMatchObject({
    failure: { code: 'pickerUnavailable' },
  });
});

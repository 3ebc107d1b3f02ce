import { mockDevice, resetDevice } from './mockFileLibraries';
import { createFileService } from '../../src/device/files/createFileService';

beforeEach(() => resetDevice('ios'));

async function createFileWithBytes(fileService, bytes) {
  const path = await fileService.createTemporaryFile('report.md');
  await fileService.appendFile(path, bytes);
  return path;
}

test.each([
  ['no range', undefined, [0xff, 0, 0xfe, 3]],
  ['a range', { offset: 1, length: 2 }, [0, 0xfe]],
  ['an empty range', { offset: 1, length: 0 }, []],
])('readFile with %s returns those bytes', async (_description, range, expectedBytes) => {
  const fileService = createFileService();
  const path = await createFileWithBytes(fileService, Uint8Array.of(0xff, 0, 0xfe, 3));

  expect([...(await fileService.readFile(path, range))]).toEqual(expectedBytes);
});

test('on Android, readFile refuses an offset that the library would clamp', async () => {
  resetDevice('android');

  await expect(createFileService().readFile('/a', { offset: 2 ** 31, length: 1 })).rejects.toThrow(
    'range.offset is 2147483648',
  );
});

test('createTemporaryFile replaces a colon in the name', async () => {
  const path = await createFileService().createTemporaryFile('v2: Orders.jsonforge');

  expect(path).toMatch(/\/v2- Orders\.jsonforge$/);
});

test('deleteTemporaryFile keeps another file with the same name', async () => {
  const fileService = createFileService();
  const firstPath = await fileService.createTemporaryFile('report.md');
  const secondPath = await fileService.createTemporaryFile('report.md');

  await fileService.deleteTemporaryFile(firstPath);

  expect([...mockDevice.files.keys()]).toEqual([secondPath]);
});

test('deleteTemporaryFile accepts a file that the system already removed', async () => {
  const fileService = createFileService();
  const path = await fileService.createTemporaryFile('report.md');
  mockDevice.files.clear();

  await expect(fileService.deleteTemporaryFile(path)).resolves.toBeUndefined();
});

test('deleteTemporaryFile refuses a path outside its directory', async () => {
  await expect(createFileService().deleteTemporaryFile('/documents/a')).rejects.toThrow(
    'path is not a file in /caches/transfers: /documents/a',
  );
});

test('deleteAllTemporaryFiles empties the transfer and Inbox directories only', async () => {
  const paths = ['/caches/transfers/1/a.md', '/documents/Inbox/b', '/tmp/app-Inbox/c', '/tmp/d'];
  paths.forEach(path => mockDevice.files.set(path, Buffer.from('{}')));

  await createFileService().deleteAllTemporaryFiles();

  expect([...mockDevice.files.keys()]).toEqual(['/tmp/d']);
});

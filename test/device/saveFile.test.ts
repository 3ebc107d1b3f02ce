import './mockFileLibraries';
import { saveDocuments } from '@react-native-documents/picker';
import { saveFile } from '../../src/device/files/saveFile';

const PATH = '/caches/transfers/1/Orders.jsonforge';

test('a result without an error is saved', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  expect(await saveFile(PATH)).toBe('saved');
});

test('a dismissed file browser is a cancellation', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await saveFile(PATH)).toBe('cancelled');
});

test('an error in the result fails with the name of the file', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No space left on device' }]);

  await expect(saveFile(PATH)).rejects.toMatchObject({
    failure: { code: 'fileUnwritable', fileName: 'Orders.jsonforge' },
  });
});

test('a device without a file browser fails with pickerUnavailable', async () => {
  saveDocuments.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(saveFile(PATH)).rejects.toMatchObject({ failure: { code: 'pickerUnavailable' } });
});

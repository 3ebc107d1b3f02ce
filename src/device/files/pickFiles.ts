import { type DocumentPickerResponse, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FailureError } from '../../models/failure';
import type { LocalFile, PickOptions } from '../../services/FileService';
import { inferFileName } from './fileUris';
import { isCancellation } from './pickerErrors';
import { deleteTemporaryFile, generateTemporaryPath, receiveFile } from './temporaryFiles';

const IOS_TYPES = { json: ['public.json'], any: ['public.data'] };

// Android's document providers report a JSON file as any of these three MIME types.
const ANDROID_TYPES = {
  json: ['application/json', 'text/plain', 'application/octet-stream'],
  any: ['*/*'],
};

export async function pickFiles(options: PickOptions): Promise<LocalFile[]> {
  const documents = await presentPicker(options);

  // react-native-fs runs its calls on serial native queues, so few files are open at any time.
  const results = await Promise.allSettled(
    documents.map(({ uri, name }) =>
      receiveFile(uri, name ?? inferFileName(uri), generateTemporaryPath()),
    ),
  );
  const files = results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
  const rejection = results.find(result => result.status === 'rejected');
  if (rejection) {
    await Promise.all(files.map(file => deleteTemporaryFile(file.path)));
    throw rejection.reason;
  }
  return files;
}

async function presentPicker({
  fileType,
  allowsMultiple: allowMultiSelection,
}: PickOptions): Promise<DocumentPickerResponse[]> {
  try {
    // In `import` mode, iOS copies the files, and Android joins the types into an invalid filter.
    return Platform.OS === 'ios'
      ? await pick({ mode: 'import', type: IOS_TYPES[fileType], allowMultiSelection })
      : await pick({ mode: 'open', type: ANDROID_TYPES[fileType], allowMultiSelection });
  } catch (error) {
    if (isCancellation(error)) {
      return [];
    }
    throw new FailureError({ code: 'pickerUnavailable' });
  }
}

import { type DocumentPickerResponse, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FailureError } from '../../models/failure';
import type { IncomingFile, PickOptions } from '../../services/FileService';
import { createIncomingFile } from './createIncomingFile';
import { isCancellation } from './pickerErrors';

const IOS_TYPES = { json: ['public.json'], any: ['public.data'] };

// Android's document providers report a JSON file as any of these three MIME types.
const ANDROID_TYPES = {
  json: ['application/json', 'text/plain', 'application/octet-stream'],
  any: ['*/*'],
};

export async function pickFiles(options: PickOptions): Promise<IncomingFile[]> {
  return (await presentPicker(options)).map(createIncomingFile);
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

import { type DocumentPickerResponse, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FailureError } from '../../models/failure';
import type { IncomingFile, PickOptions } from '../../services/FileService';
import { createIncomingFile } from './createIncomingFile';
import { isCancellation } from './pickerErrors';

// A filter for JSON would hide captures and packages, which have no registered type.
const IOS_TYPES = ['public.data'];
const ANDROID_TYPES = ['*/*'];

export async function pickFiles(options: PickOptions): Promise<IncomingFile[]> {
  return (await presentPicker(options)).map(createIncomingFile);
}

async function presentPicker({
  allowsMultiple: allowMultiSelection,
}: PickOptions): Promise<DocumentPickerResponse[]> {
  try {
    // In `import` mode, iOS copies the files, and Android joins the types into an invalid filter.
    return Platform.OS === 'ios'
      ? await pick({ mode: 'import', type: IOS_TYPES, allowMultiSelection })
      : await pick({ mode: 'open', type: ANDROID_TYPES, allowMultiSelection });
  } catch (error) {
    if (isCancellation(error)) {
      return [];
    }
    throw new FailureError({ code: 'pickerUnavailable' });
  }
}

import { saveDocuments } from '@react-native-documents/picker';
import { FailureError } from '../../models/failure';
import { convertPathToUri, getBaseName } from './fileUris';
import { isCancellation, isPresentationError } from './pickerErrors';

export async function saveFile(path: string): Promise<'saved' | 'cancelled'> {
  const fileName = getBaseName(path);
  try {
    const [document] = await saveDocuments({
      sourceUris: [convertPathToUri(path)],
      // iOS takes the name from the source, and moves the source unless `copy` is set.
      copy: true,
      // With a more specific type, an Android provider can append that type's extension.
      mimeType: 'application/octet-stream',
      fileName,
    });
    // Android reports a failed write in the result.
    if (!document.error) {
      return 'saved';
    }
  } catch (error) {
    if (isCancellation(error)) {
      return 'cancelled';
    }
    if (isPresentationError(error)) {
      throw new FailureError({ code: 'pickerUnavailable' });
    }
  }
  throw new FailureError({ code: 'fileUnwritable', fileName });
}

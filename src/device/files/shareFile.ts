import Share from 'react-native-share';
import { FailureError } from '../../models/failure';
import { convertPathToUri } from './fileUris';

export async function shareFile(path: string, mimeType: string): Promise<'shared' | 'cancelled'> {
  try {
    const result = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return result.success ? 'shared' : 'cancelled';
  } catch {
    throw new FailureError({ code: 'shareUnavailable' });
  }
}

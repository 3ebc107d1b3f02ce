import { Platform } from 'react-native';
import Share from 'react-native-share';
import { FailureError } from '../../models/failure';
import type { ShareOutcome } from '../../services/ShareService';
import { convertPathToUri } from './fileUris';

export async function shareFile(path: string, mimeType: string): Promise<ShareOutcome> {
  try {
    const result = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    if (result.success) {
      return 'shared';
    }
    // On Android, `success` is the receiver's activity result, which most receivers never set.
    return Platform.OS === 'android' ? 'unknown' : 'cancelled';
  } catch {
    throw new FailureError({ code: 'shareUnavailable' });
  }
}

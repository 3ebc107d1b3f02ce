import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

export async function readClipboardText(): Promise<string> {
  const text = await Clipboard.getString();
  // On Android, the library converts the null text of a file or an image to "null", and has no call
  // that distinguishes it from the copied word. The editor's own Paste still inserts that word.
  return Platform.OS === 'android' && text === 'null' ? '' : text;
}

export async function writeClipboardText(text: string): Promise<void> {
  Clipboard.setString(text);
  // Android refuses text that exceeds its 1 MB transaction buffer, and the library drops the error.
  if (Platform.OS === 'android' && (await Clipboard.getString()) !== text) {
    throw new Error(`The clipboard did not accept text of length ${text.length}.`);
  }
}

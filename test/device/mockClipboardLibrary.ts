// A stand-in for @react-native-clipboard/clipboard, written from ClipboardModule.java and
// RNCClipboard.mm. Import this module before src/device.
import { mockDevice } from './mockFileLibraries';

const BINDER_BUFFER_BYTES = 1024 * 1024;

/** The first item of the clipboard. A file or an image has null as its text. */
export const mockClipboardItem: { text: string | null } = { text: '' };

jest.mock('@react-native-clipboard/clipboard', () => ({
  async getString() {
    const { text } = mockClipboardItem;
    return mockDevice.platform.OS === 'android' ? `${text}` : (text ?? '');
  },
  setString(text) {
    // The Java module catches the TransactionTooLargeException and only logs it.
    if (mockDevice.platform.OS === 'ios' || Buffer.byteLength(text) < BINDER_BUFFER_BYTES) {
      mockClipboardItem.text = text;
    }
  },
}));

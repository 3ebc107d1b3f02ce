// A stand-in for react-native-share, written from its index.tsx, RNShareImpl.java and RNShare.mm.
// Import this module before src/device.
import { mockDevice } from './mockFileLibraries';

/** What the user does next, and the URL that the chosen app received. */
export const mockShareSheet = { isDismissed: false, receivedUrl: null };

jest.mock('react-native-share', () => ({
  async open({ url, failOnCancel = true }) {
    const { isDismissed } = mockShareSheet;
    mockShareSheet.receivedUrl = isDismissed ? null : url;
    // An Android receiver that sets no result ends with RESULT_CANCELED, as a dismissed sheet does.
    const success = mockDevice.platform.OS === 'ios' && !isDismissed;
    if (!success && failOnCancel) {
      throw new Error('User did not share');
    }
    return success ? { success } : { success, dismissedAction: true };
  },
}));

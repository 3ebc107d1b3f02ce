import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message`. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, the message and the speech for a new screen or dialog cut each other off.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

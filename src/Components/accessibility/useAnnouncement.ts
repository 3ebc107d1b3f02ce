import { useEffect } from 'react';
import { announceMessage } from './announceMessage';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}

import { useEffect } from 'react';

import { announceMessage } from '@/utils/announceMessage';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

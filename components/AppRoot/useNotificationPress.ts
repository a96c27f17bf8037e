import { useEffect, useRef } from 'react';

import { useIsBehindAppLock } from '@/hooks/useIsBehindAppLock';
import { useServices } from '@/hooks/useServices';
import { openReceipt } from '@/navigation/receipt';

/** Opens the receipt of a pressed notification. Behind the app lock, the latest press waits for the unlock. */
export function useNotificationPress(): void {
  const { notifier } = useServices();
  const isBehindAppLock = useIsBehindAppLock();
  const pendingReceiptIdRef = useRef<string | null>(null);

  useEffect(() => {
    if (isBehindAppLock) return notifier.onNotificationPress((receiptId) => (pendingReceiptIdRef.current = receiptId));

    if (pendingReceiptIdRef.current !== null) openReceipt(pendingReceiptIdRef.current);
    pendingReceiptIdRef.current = null;
    return notifier.onNotificationPress(openReceipt);
  }, [isBehindAppLock, notifier]);
}

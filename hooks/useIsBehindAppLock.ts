import { createContext, use } from 'react';

export const BehindAppLockContext = createContext(false);

/** True while the app lock covers the calling component. Always false on the lock screen itself. */
export function useIsBehindAppLock(): boolean {
  return use(BehindAppLockContext);
}

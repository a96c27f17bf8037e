import type { RootState } from '@/redux/types';

/** 'covered' lasts while the app is in the background. Its return decides between the other two. */
export function selectAppLockStatus({ appLock, settings }: RootState): 'open' | 'covered' | 'locked' {
  if (!settings.isAppLockEnabled) return 'open';
  if (appLock.isCovered) return 'covered';
  return appLock.isLocked ? 'locked' : 'open';
}

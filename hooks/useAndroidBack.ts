import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsBehindAppLock } from './useIsBehindAppLock';

/** While `isEnabled`, Android's back calls `onBack` and does not navigate. The handler enabled last has priority. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isBehindAppLock = useIsBehindAppLock();
  const handleBack = useEffectEvent(() => {
    // An overlay can open behind the lock, and must pass the event on to the lock screen.
    if (isBehindAppLock) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}

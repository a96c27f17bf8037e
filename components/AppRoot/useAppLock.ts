import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useServices } from '@/hooks/useServices';
import { enterBackground, enterForeground, resetAppLock } from '@/redux/appLockSlice';
import { selectAppLockStatus } from '@/redux/selectors/appLock';

/** Connects the lock to the app's life cycle and to the app switcher, and returns its status. */
export function useAppLock(): ReturnType<typeof selectAppLockStatus> {
  const dispatch = useAppDispatch();
  const { appLock } = useServices();
  const isEnabled = useAppSelector((state) => state.settings.isAppLockEnabled);

  useEffect(() => {
    // Android never answers a prompt that starts in the background, as one would if the user left during the launch.
    if (AppState.currentState !== 'background') dispatch(enterForeground());
    // 'inactive' is ignored, since Face ID itself causes it.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') dispatch(enterBackground());
      if (appState === 'active') dispatch(enterForeground());
    });
    // The state outlives the screens when Android destroys the activity. Their next mount then counts as a launch.
    return () => {
      subscription.remove();
      dispatch(resetAppLock());
    };
  }, [dispatch]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    // Android rejects while it has no activity, and then has no picture to hide.
    const setProtection = (isProtected: boolean): void =>
      void appLock.setAppSwitcherProtection(isProtected).catch(() => undefined);
    setProtection(true);
    return () => setProtection(false);
  }, [appLock, isEnabled]);

  return useAppSelector(selectAppLockStatus);
}

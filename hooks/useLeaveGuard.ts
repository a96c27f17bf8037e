import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

/**
 * While `isEnabled`, asks `confirmLeave` before the header button, Android's back or a swipe removes the screen.
 * Returns a function that goes back, or calls `navigate`, without asking.
 */
export function useLeaveGuard(
  isEnabled: boolean,
  confirmLeave: () => Promise<boolean>,
): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const isBypassedRef = useRef(false);

  usePreventRemove(isEnabled, async ({ data }) => {
    if (isBypassedRef.current || (await confirmLeave())) navigation.dispatch(data.action);
  });

  return (navigate = router.back) => {
    isBypassedRef.current = true;
    navigate();
  };
}

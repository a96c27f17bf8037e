import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { useColors } from '@/components/ui/theme';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useAppDispatch } from '@/hooks/useRedux';
import { useServices } from '@/hooks/useServices';
import { finishLaunch, resumeApp } from '@/redux/thunks/lifecycle';
import { applyBillingEntitlement } from '@/redux/thunks/purchase';

import { ShareReceiver } from './ShareReceiver';
import { useNotificationPress } from './useNotificationPress';
import { usePurchaseToast } from './usePurchaseToast';

/** Mounted once the archive is loaded and unlocked, so the subscriptions here can rely on the records and the router. */
export function AppNavigator(): ReactNode {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { billing } = useServices();

  useEffect(() => void dispatch(finishLaunch()), [dispatch]);
  useEffect(
    () => billing.onEntitlementChange((billingResult) => dispatch(applyBillingEntitlement(billingResult))),
    [billing, dispatch],
  );
  useOnForeground(() => dispatch(resumeApp()));
  useNotificationPress();
  usePurchaseToast();

  return (
    <OverlayProvider>
      <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.backgroundTop } }}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="review" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="upgrade" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </ThemeProvider>
      <ShareReceiver />
    </OverlayProvider>
  );
}

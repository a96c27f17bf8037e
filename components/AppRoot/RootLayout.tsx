import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { i18n } from '@/locales/i18n';
import { selectLanguage } from '@/redux/selectors/settings';
import { launchApp } from '@/redux/thunks/lifecycle';

import { AppLockGate } from './AppLockGate';
import { AppNavigator } from './AppNavigator';
import { RetryScreen } from './RetryScreen';

/** Keeps the splash screen until the archive and the icons are loaded, so that the empty state never flashes. */
export function RootLayout(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status, errorCode } = useAppSelector((state) => state.launch);
  const language = useAppSelector(selectLanguage);
  const [isFontLoaded, fontError] = useFonts(MaterialCommunityIcons.font);
  const isSplashNeeded = status === 'loading' || (!isFontLoaded && !fontError);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (status === 'loading') void dispatch(launchApp());
  }, [dispatch, status]);

  useEffect(() => {
    if (!isSplashNeeded) hideSplashScreen();
  }, [isSplashNeeded]);

  if (status === 'loading') return null;
  if (status === 'ready') {
    return (
      <AppLockGate>
        <AppNavigator />
      </AppLockGate>
    );
  }
  return (
    <RetryScreen
      title={t('failure.launchTitle')}
      message={errorCode && errorCode !== 'unknown' ? t(`errors.${errorCode}`) : t('failure.launchMessage')}
      onRetry={() => dispatch(launchApp())}
    />
  );
}

import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';
import { setAppLockEnabled } from '@/redux/thunks/appLock';
import { showErrorToast, showToast } from '@/utils/toast';

export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { appLock } = useServices();
  const isEnabled = useAppSelector((state) => state.settings.isAppLockEnabled);
  const [hasPasscode, setHasPasscode] = useState(true);

  useEffect(() => void appLock.hasPasscode().then(setHasPasscode), [appLock]);
  useOnForeground(() => appLock.hasPasscode().then(setHasPasscode));

  const [toggleLock, isToggling] = useTask(async (isOn: boolean) => {
    const result = await dispatch(setAppLockEnabled(isOn)).unwrap();
    if (result === 'failed') showToast('error', t('appLock.failed'));
    if (result === 'noPasscode' && isOn) showToast('info', t('appLock.setPasscode'));
  }, showErrorToast);

  function describeLock(): string {
    if (!hasPasscode) return t(isEnabled ? 'appLock.paused' : 'appLock.needsPasscode');
    return t(Platform.OS === 'android' ? 'appLock.androidMethods' : 'appLock.iosMethods');
  }

  return (
    <SwitchRow
      icon="shield-lock-outline"
      label={t('appLock.title')}
      description={describeLock()}
      isOn={isEnabled}
      isDisabled={isToggling}
      onToggle={toggleLock}
    />
  );
}

import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useBottomMargin } from '@/components/ui/layout';
import { SPACING } from '@/components/ui/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppDispatch } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { unlockApp } from '@/redux/thunks/appLock';
import { announceMessage } from '@/utils/announceMessage';

/** Prompts once when it appears, and again on Unlock. */
export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomMargin();
  const [hasFailed, setHasFailed] = useState(false);

  function showFailure(): void {
    setHasFailed(true);
    announceMessage(t('appLock.failed'), { isFromAppLock: true });
  }

  const [requestUnlock, isUnlocking] = useTask(async () => {
    setHasFailed(false);
    if ((await dispatch(unlockApp()).unwrap()) === 'failed') showFailure();
  }, showFailure);

  const handleMount = useEffectEvent(() => void requestUnlock());
  useEffect(() => handleMount(), []);

  useEffect(() => {
    Keyboard.dismiss();
    // A covered field can still take the focus, and the keyboard is drawn above the lock.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  // Back would otherwise navigate the covered screens.
  useAndroidBack(true, () => BackHandler.exitApp());

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <View style={styles.identity}>
        <AppIcon size={88} />
        <AppText role="heading" variant="heading" isCentered>
          {t('appLock.locked')}
        </AppText>
      </View>
      <View style={styles.actions}>
        {hasFailed && <Banner tone="danger" icon="alert-circle-outline" message={t('appLock.failed')} />}
        <Button icon="lock-open-outline" label={t('appLock.unlock')} isBusy={isUnlocking} onPress={requestUnlock} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: SPACING.lg },
  identity: { flex: 2, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, paddingTop: SPACING.xl },
  actions: { flex: 1, justifyContent: 'flex-end', gap: SPACING.sm },
});

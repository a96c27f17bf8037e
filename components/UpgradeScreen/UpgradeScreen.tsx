import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { InfoCard } from '@/components/ui/InfoCard';
import { useIsCompactHeight } from '@/components/ui/layout';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import type { UpgradeReason } from '@/navigation/upgrade';
import { setUpgradeOpen } from '@/redux/purchaseSlice';
import { selectHasProEnded, selectIsPro } from '@/redux/selectors/entitlement';

import { PurchaseActions } from './PurchaseActions';

interface UpgradeScreenProps {
  reason: UpgradeReason;
  /** Called when Pro starts, whether by a purchase, a restore or a pending purchase that completes. */
  onUpgraded: () => void;
}

export function UpgradeScreen({ reason, onUpgraded }: UpgradeScreenProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const isCompactHeight = useIsCompactHeight();
  const isFocused = useIsFocused();
  // After a refund, the banner above Buy explains the limit.
  const shownReason = useAppSelector(selectHasProEnded) && reason === 'limit' ? 'settings' : reason;

  useFocusEffect(
    useCallback(() => {
      dispatch(setUpgradeOpen(true));
      return () => dispatch(setUpgradeOpen(false));
    }, [dispatch]),
  );

  const handleUpgrade = useEffectEvent(onUpgraded);
  useEffect(() => {
    if (isPro && isFocused) handleUpgrade();
  }, [isPro, isFocused]);

  return (
    <StackScreen closeLabel={t('common.close')} footer={<PurchaseActions />}>
      <View style={styles.introduction}>
        {!isCompactHeight && <AppIcon size={84} />}
        <AppText role="heading" variant="title" style={!isCompactHeight && styles.title}>
          {t('upgrade.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(`upgrade.${shownReason}Reason`)}
        </AppText>
      </View>
      <InfoCard
        items={[
          { icon: 'infinity', title: t('upgrade.unlimitedTitle'), message: t('upgrade.unlimitedDetail') },
          { icon: 'layers-triple-outline', title: t('upgrade.batchTitle'), message: t('upgrade.batchDetail') },
          { icon: 'bell-ring-outline', title: t('upgrade.remindersTitle'), message: t('upgrade.remindersDetail') },
        ]}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.md },
  title: { marginTop: SPACING.md },
});

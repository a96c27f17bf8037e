import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/components/ui/theme';
import { buildErrorNotice, buildStatusNotice, type StoreNotice } from '@/components/UpgradeScreen/storeNotices';
import { FREE_RECEIPT_LIMIT } from '@/domain/entitlement';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { openUpgrade } from '@/navigation/upgrade';
import { selectIsPro } from '@/redux/selectors/entitlement';
import { selectReceiptCount } from '@/redux/selectors/receipts';
import { restorePro } from '@/redux/thunks/purchase';
import { showToast } from '@/utils/toast';

function showNotice({ tone, title, message }: StoreNotice): void {
  showToast(tone === 'danger' ? 'error' : 'info', title, message);
}

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const isPending = useAppSelector((state) => state.entitlement.isPurchasePending);
  const receiptCount = useAppSelector(selectReceiptCount);
  const usageText = isPro ? t('settings.proUsage') : t('settings.freeUsage', { count: receiptCount });

  const [restorePurchase, isRestoring] = useTask(
    async () => {
      const status = await dispatch(restorePro()).unwrap();
      if (status === 'owned') showToast('success', t('upgrade.active'));
      else showNotice(buildStatusNotice(t, status === 'pending' ? 'pending' : 'nothingToRestore'));
    },
    (error) => showNotice(buildErrorNotice(t, 'restoreFailed', error)),
  );

  return (
    <Card separatorInset={0}>
      <View style={styles.plan}>
        <View style={styles.headline}>
          <AppIcon size={44} />
          <View style={styles.texts}>
            <AppText variant="rowTitle">{t(isPro ? 'upgrade.title' : 'settings.freePlan')}</AppText>
            <AppText variant="caption" color="textSecondary">
              {usageText}
            </AppText>
          </View>
          {isPro ? (
            <Icon name="check-decagram" color="primary" size={26} />
          ) : (
            <Button label={t('settings.getPro')} onPress={() => openUpgrade('settings')} style={styles.upgradeButton} />
          )}
        </View>
        {!isPro && <ProgressBar fraction={receiptCount / FREE_RECEIPT_LIMIT} label={usageText} />}
        {isPending && <Banner {...buildStatusNotice(t, 'pending')} />}
      </View>
      <NavigationRow icon="restore" label={t('upgrade.restore')} isBusy={isRestoring} onPress={restorePurchase} />
    </Card>
  );
}

const styles = StyleSheet.create({
  plan: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  // The button grows only when it wraps to a line of its own.
  texts: { flexGrow: 100, flexBasis: 110 },
  upgradeButton: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { PurchaseBanner } from '@/components/common/PurchaseBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/components/ui/theme';
import { FREE_RECEIPT_LIMIT } from '@/domain/entitlement';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { openUpgrade } from '@/navigation/upgrade';
import { selectIsPro, selectPersistentOutcome } from '@/redux/selectors/entitlement';
import { selectReceiptCount } from '@/redux/selectors/receipts';
import { activatePro, restorePro } from '@/redux/thunks/purchase';
import { formatPlanUsage } from '@/utils/purchaseText';

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const runningOperation = useAppSelector((state) => state.purchase.runningOperation);
  const outcome = useAppSelector(selectPersistentOutcome);
  const receiptCount = useAppSelector(selectReceiptCount);
  const usageText = isPro ? t('upgrade.proUsage') : formatPlanUsage(t, receiptCount);
  const buttonProps =
    outcome?.type === 'activationFailed'
      ? { label: t('common.retry'), isBusy: runningOperation === 'activation', onPress: () => dispatch(activatePro()) }
      : { label: t('upgrade.getPro'), onPress: () => openUpgrade('settings') };

  return (
    <Card separatorInset={0}>
      <View style={styles.plan}>
        <View style={styles.headline}>
          <AppIcon size={44} />
          <View style={styles.texts}>
            <AppText variant="rowTitle">{t(isPro ? 'upgrade.title' : 'upgrade.freePlan')}</AppText>
            <AppText variant="caption" color="textSecondary">
              {usageText}
            </AppText>
            {!isPro && (
              <View style={styles.usageBar}>
                <ProgressBar fraction={receiptCount / FREE_RECEIPT_LIMIT} label={usageText} />
              </View>
            )}
          </View>
          {isPro ? (
            <Icon name="check-decagram" color="primary" size={26} />
          ) : (
            <Button {...buttonProps} style={styles.upgradeButton} />
          )}
        </View>
        {outcome && <PurchaseBanner notice={outcome} />}
      </View>
      <NavigationRow
        icon="restore"
        label={t('upgrade.restore')}
        isBusy={runningOperation !== null}
        onPress={() => dispatch(restorePro())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  plan: { gap: SPACING.md, padding: SPACING.lg },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  // The button grows only when it wraps to a line of its own.
  texts: { flexGrow: 100, flexBasis: 110 },
  usageBar: { marginTop: SPACING.xs },
  upgradeButton: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
});

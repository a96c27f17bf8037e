import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { useIsSingleColumn } from '@/components/ui/layout';
import { MIN_TOUCH_SIZE, SPACING, useColors } from '@/components/ui/theme';
import { parseUnsignedAmount } from '@/domain/money';
import { isRegistrationNumberUncertain, isTaxUncertain } from '@/domain/receiptFormStatus';
import { normalizeRegistrationNumber } from '@/domain/registrationNumber';
import { useFormat } from '@/hooks/useFormat';

import type { RecognizedFieldProps } from './useReceiptForm';

interface MoreHeaderProps extends RecognizedFieldProps {
  isOpen: boolean;
  onPress: () => void;
}

/** While More is closed, shows the values under it and whether one of them is uncertain. */
export function MoreHeader({ form, scan, isOpen, onPress }: MoreHeaderProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMoney } = useFormat();
  const isSingleColumn = useIsSingleColumn();
  const { currency, isRefund, taxText, registrationNumber } = form.values;
  const taxMinor = parseUnsignedAmount(taxText, currency);
  const summaryParts = [
    isRefund && t('receipt.refund'),
    taxMinor !== null && t('reviewFields.taxSummary', { amount: formatMoney({ totalMinor: taxMinor, currency }) }),
    normalizeRegistrationNumber(registrationNumber),
  ].filter(Boolean);
  const hasWarning = !isOpen && (isTaxUncertain(form, scan) || isRegistrationNumberUncertain(form, scan));

  return (
    <HapticPressable
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.header, hasWarning && { backgroundColor: colors.warningSoft }]}
    >
      <View style={[styles.texts, !isSingleColumn && styles.row]}>
        <View style={styles.row}>
          {hasWarning && <Icon name="alert-circle-outline" color="warning" size={16} />}
          <AppText color={hasWarning ? 'warning' : 'text'}>
            {t(hasWarning ? 'reviewFields.uncertainMore' : 'reviewFields.more')}
          </AppText>
        </View>
        {!isOpen && summaryParts.length > 0 && (
          <AppText variant="caption" color="textSecondary" style={!isSingleColumn && styles.trailingSummary}>
            {summaryParts.join(isSingleColumn ? '\n' : ' · ')}
          </AppText>
        )}
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" size={20} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  trailingSummary: { flex: 1, textAlign: 'right' },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { Separator } from '@/components/ui/Separator';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/ui/theme';
import { hasMinusSign, removeMinusSign } from '@/domain/amountText';
import { parseUnsignedAmount } from '@/domain/money';
import { parseRegistrationNumber } from '@/domain/registrationNumber';
import { useFormat } from '@/hooks/useFormat';

import type { RecognizedFieldProps } from './fieldStatus';
import { RegistrationNumberField } from './RegistrationNumberField';
import { TaxField } from './TaxField';

/** The optional fields, folded into a summary. It opens by itself for a refund and for an error. */
export function MoreFields({ form, scan }: RecognizedFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { amountText, currency, isRefund, taxText, registrationNumber } = form.values;
  const { errors } = form.formState;
  const [isOpen, setIsOpen] = useState(false);
  const [wasRefund, setWasRefund] = useState(false);
  if (isRefund !== wasRefund) setWasRefund(isRefund);
  if (!isOpen && ((isRefund && !wasRefund) || errors.taxText || errors.registrationNumber)) setIsOpen(true);

  const taxMinor = parseUnsignedAmount(taxText, currency);
  const summaryParts = [
    isRefund && t('receipt.refund'),
    taxMinor !== null && t('reviewFields.taxSummary', { amount: formatMoney({ totalMinor: taxMinor, currency }) }),
    parseRegistrationNumber(registrationNumber),
  ];
  // The row stays while its text is deleted.
  const hasRegistrationRow =
    currency === 'JPY' || registrationNumber !== '' || 'registrationNumber' in form.typedValues;

  function toggleRefund(isOn: boolean): void {
    form.editValue('isRefund', isOn);
    if (hasMinusSign(amountText)) form.editValue('amountText', removeMinusSign(amountText));
  }

  return (
    <>
      <HapticPressable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <AppText>{t('reviewFields.more')}</AppText>
        <AppText variant="caption" color="textSecondary" style={styles.summary}>
          {!isOpen && summaryParts.filter(Boolean).join(' · ')}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" size={20} />
      </HapticPressable>
      {isOpen && (
        <>
          <Separator inset={0} />
          <SwitchRow
            label={t('receipt.refund')}
            description={t('reviewFields.refundDescription')}
            isOn={isRefund}
            onToggle={toggleRefund}
          />
          <Separator inset={0} />
          <TaxField form={form} scan={scan} />
          {hasRegistrationRow && <Separator inset={0} />}
          {hasRegistrationRow && <RegistrationNumberField form={form} scan={scan} />}
        </>
      )}
    </>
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
  summary: { flex: 1, textAlign: 'right' },
});

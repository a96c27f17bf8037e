import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Separator } from '@/components/ui/Separator';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { hasMinusSign, removeMinusSign } from '@/domain/amountText';

import { MoreHeader } from './MoreHeader';
import { RegistrationNumberField } from './RegistrationNumberField';
import { TaxField } from './TaxField';
import type { RecognizedFieldProps } from './useReceiptForm';

/** The optional fields, collapsed into a summary. It opens by itself for a refund and for an error. */
export function MoreFields({ form, scan }: RecognizedFieldProps): ReactNode {
  const { t } = useTranslation();
  const { amountText, currency, isRefund, registrationNumber } = form.values;
  const { errors } = form.formState;
  const [isOpen, setIsOpen] = useState(false);
  const [wasRefund, setWasRefund] = useState(false);
  if (isRefund !== wasRefund) setWasRefund(isRefund);
  if (!isOpen && ((isRefund && !wasRefund) || errors.taxText || errors.registrationNumber)) setIsOpen(true);

  // The row stays while its text is deleted.
  const hasRegistrationRow =
    currency === 'JPY' || registrationNumber !== '' || 'registrationNumber' in form.typedValues;

  function toggleRefund(isOn: boolean): void {
    form.editValue('isRefund', isOn);
    if (hasMinusSign(amountText)) form.editValue('amountText', removeMinusSign(amountText));
  }

  return (
    <>
      <MoreHeader form={form} scan={scan} isOpen={isOpen} onPress={() => setIsOpen(!isOpen)} />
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

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ValidationMessage } from '@/components/ui/ValidationMessage';
import { isTaxUncertain } from '@/domain/receiptFormStatus';

import { AmountInput } from './AmountInput';
import { FieldRow } from './FieldRow';
import { useFormField, type RecognizedFieldProps } from './useReceiptForm';

export function TaxField({ form, scan }: RecognizedFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, error, editValue, validateValue, registerRow } = useFormField(form, 'taxText');
  const { currency } = form.values;
  const label = t('receipt.tax');

  const input = (
    <AmountInput
      label={label}
      placeholder={t('reviewFields.taxPlaceholder')}
      value={value}
      currency={currency}
      onChange={editValue}
      onBlur={validateValue}
    />
  );

  return (
    <FieldRow
      ref={registerRow}
      label={label}
      warning={isTaxUncertain(form, scan) && t('reviewFields.uncertainTax')}
      region={scan?.recognition?.taxMinor?.region}
      input={input}
    >
      <ValidationMessage error={error} currency={currency} />
    </FieldRow>
  );
}

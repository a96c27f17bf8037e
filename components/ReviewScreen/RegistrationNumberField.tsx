import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ValidationMessage } from '@/components/ui/ValidationMessage';
import { isRegistrationNumberUncertain } from '@/domain/receiptFormStatus';

import { FieldRow } from './FieldRow';
import { useFormField, type RecognizedFieldProps } from './useReceiptForm';
import { WrappingInput } from './WrappingInput';

export function RegistrationNumberField({ form, scan }: RecognizedFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, error, editValue, validateValue, registerRow } = useFormField(form, 'registrationNumber');
  const label = t('receipt.registrationNumber');

  const input = (
    <WrappingInput
      aria-label={label}
      placeholder={t('reviewFields.registrationNumberPlaceholder')}
      value={value}
      onChangeText={editValue}
      onBlur={validateValue}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
      blurOnSubmit
    />
  );

  return (
    <FieldRow
      ref={registerRow}
      label={label}
      warning={isRegistrationNumberUncertain(form, scan) && t('reviewFields.uncertainRegistrationNumber')}
      region={scan?.recognition?.registrationNumber?.region}
      input={input}
    >
      <ValidationMessage error={error} />
    </FieldRow>
  );
}

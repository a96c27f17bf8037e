import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ValidationMessage } from '@/components/ui/ValidationMessage';
import { listAlternatives } from '@/domain/receiptFormHints';
import { getFieldStatus, isHighlighted } from '@/domain/receiptFormStatus';
import { useAppSelector } from '@/hooks/useRedux';
import { selectStoreNameSuggester } from '@/redux/selectors/receipts';

import { FieldRow } from './FieldRow';
import { SuggestionChips } from './SuggestionChips';
import { useFormField, type RecognizedFieldProps } from './useReceiptForm';
import { WrappingInput } from './WrappingInput';

export function StoreField({ form, scan }: RecognizedFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, error, isTyped, editValue, validateValue, registerRow } = useFormField(form, 'storeName');
  const suggestStoreNames = useAppSelector(selectStoreNameSuggester);
  const recognizedField = scan?.recognition?.storeName;
  const status = getFieldStatus(form, scan, 'storeName');
  const earlierNames = isTyped ? suggestStoreNames(value) : [];

  const input = (
    <WrappingInput
      variant="value"
      aria-label={t('receipt.store')}
      placeholder={status === 'recognizing' ? '' : t('reviewFields.storePlaceholder')}
      value={value}
      onChangeText={editValue}
      onBlur={validateValue}
      autoCapitalize="words"
      returnKeyType="done"
      blurOnSubmit
    />
  );

  return (
    <FieldRow
      ref={registerRow}
      label={t('receipt.store')}
      warning={isHighlighted(status) && t(`reviewFields.${status}Store`)}
      isLoading={status === 'recognizing'}
      region={recognizedField?.region}
      input={input}
    >
      <ValidationMessage error={error} />
      {earlierNames.length > 0 ? (
        <SuggestionChips title={t('reviewFields.earlierStores')} values={earlierNames} onChoose={editValue} />
      ) : (
        <SuggestionChips
          title={t('reviewFields.alternatives')}
          values={listAlternatives(recognizedField, value)}
          onChoose={editValue}
        />
      )}
    </FieldRow>
  );
}

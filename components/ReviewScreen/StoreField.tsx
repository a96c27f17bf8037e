import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { ValidationMessage } from '@/components/ui/ValidationMessage';
import { useAppSelector } from '@/hooks/useRedux';
import { selectStoreNameSuggester } from '@/redux/selectors/receipts';

import { getFieldStatus } from './fieldStatus';
import { listAlternatives } from './listAlternatives';
import { RecognizedField } from './RecognizedField';
import { SuggestionChips } from './SuggestionChips';
import type { DraftScan } from './useDraftScan';
import { useFormField } from './useReceiptForm';

export function StoreField({ scan }: { scan: DraftScan | null }): ReactNode {
  const { t } = useTranslation();
  const { value, error, isEdited, editValue, validateValue, registerInput } = useFormField('storeName');
  const suggestStoreNames = useAppSelector(selectStoreNameSuggester);

  const parsedField = scan?.recognition?.parsed.storeName ?? null;
  const isKnownShop = Boolean(scan?.recognition?.knownShop);
  const isConfident = isKnownShop || Boolean(parsedField?.isConfident);
  const status = getFieldStatus(scan, { isEmpty: value === '', isEdited, isConfident });
  const suggestedNames = isEdited ? suggestStoreNames(value) : [];

  const input = (
    <AppTextInput
      ref={registerInput}
      variant="value"
      aria-label={t('receipt.store')}
      placeholder={status === 'recognizing' ? '' : t('review.storePlaceholder')}
      value={value}
      onChangeText={editValue}
      onBlur={validateValue}
      autoCapitalize="words"
      returnKeyType="done"
    />
  );

  return (
    <RecognizedField name="store" status={status} scan={scan} box={parsedField?.boundingBox} input={input}>
      <ValidationMessage error={error} />
      {suggestedNames.length > 0 || isKnownShop ? (
        <SuggestionChips title={t('review.earlierStores')} values={suggestedNames} onChoose={editValue} />
      ) : (
        <SuggestionChips
          title={t('review.alternatives')}
          values={listAlternatives(parsedField, value)}
          onChoose={editValue}
        />
      )}
    </RecognizedField>
  );
}

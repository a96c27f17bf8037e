import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { MIN_TOUCH_SIZE } from '@/components/ui/theme';
import { ValidationMessage } from '@/components/ui/ValidationMessage';
import { listAlternatives } from '@/domain/receiptFormHints';
import { getFieldStatus, isHighlighted } from '@/domain/receiptFormStatus';
import { findLastSavedDate } from '@/domain/suggestions';
import { getMaxTransactionDate } from '@/domain/validation';
import { useFormat } from '@/hooks/useFormat';
import { useModal } from '@/hooks/useModal';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useRedux';
import { selectReceipts } from '@/redux/selectors/receipts';

import { FieldRow } from './FieldRow';
import { SuggestionChips } from './SuggestionChips';
import { useFormField, type RecognizedFieldProps } from './useReceiptForm';

export function DateField({ form, scan }: RecognizedFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const pickerModal = useModal();
  const receipts = useAppSelector(selectReceipts);
  const lastSavedDate = useMemo(() => findLastSavedDate(receipts), [receipts]);
  const { value, error, editValue, registerRow } = useFormField(form, 'transactionDate');
  const recognizedField = scan?.recognition?.transactionDate;
  const status = getFieldStatus(form, scan, 'transactionDate');
  const isLoading = status === 'recognizing';

  function formatValue(): string {
    if (value === null) return t('dates.choose');
    return value === today
      ? t('reviewFields.today', { date: formatDate(value, 'monthDay') })
      : formatDate(value, 'date');
  }

  const input = (
    <HapticPressable
      aria-label={`${t('receipt.date')}: ${formatValue()}`}
      onPress={pickerModal.openModal}
      style={styles.button}
    >
      {!isLoading && (
        <AppText variant="value" color={value ? 'text' : 'textSecondary'}>
          {formatValue()}
        </AppText>
      )}
    </HapticPressable>
  );

  return (
    <FieldRow
      ref={registerRow}
      label={t('receipt.date')}
      warning={isHighlighted(status) && t(`reviewFields.${status}Date`)}
      isLoading={isLoading}
      region={value ? recognizedField?.region : null}
      input={input}
      accessory={!value && !isLoading && <Chip label={t('dates.today')} onPress={() => editValue(today)} />}
    >
      <ValidationMessage error={error} />
      <SuggestionChips
        title={t('reviewFields.alternatives')}
        values={listAlternatives(recognizedField, value)}
        formatValue={(date) => formatDate(date, 'date')}
        onChoose={editValue}
      />
      <DatePickerSheet
        modal={pickerModal}
        title={t('receipt.date')}
        value={value}
        initialDate={lastSavedDate}
        maxDate={getMaxTransactionDate(today)}
        onChange={editValue}
        clearLabel={t('dates.remove')}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { MIN_TOUCH_SIZE } from '@/components/ui/theme';
import { ValidationMessage } from '@/components/ui/ValidationMessage';
import type { CalendarDate } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useModal } from '@/hooks/useModal';
import { useToday } from '@/hooks/useNow';

import { getFieldStatus } from './fieldStatus';
import { listAlternatives } from './listAlternatives';
import { RecognizedField } from './RecognizedField';
import { SuggestionChips } from './SuggestionChips';
import type { DraftScan } from './useDraftScan';
import { useFormField } from './useReceiptForm';

export function DateField({ scan }: { scan: DraftScan | null }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const pickerModal = useModal();
  const { value, error, isEdited, editValue, validateValue } = useFormField('transactionDate');

  const parsedField = scan?.recognition?.parsed.transactionDate ?? null;
  const status = getFieldStatus(scan, {
    isEmpty: value === null,
    isEdited,
    isConfident: Boolean(parsedField?.isConfident),
  });
  const dateText = value ? formatDate(value, 'date') : t('dates.choose');

  function chooseDate(date: CalendarDate | null): void {
    editValue(date);
    validateValue();
  }

  const input = (
    <HapticPressable aria-label={`${t('receipt.date')}: ${dateText}`} onPress={pickerModal.open} style={styles.button}>
      {status !== 'recognizing' && (
        <AppText variant="value" color={value ? 'text' : 'textSecondary'}>
          {dateText}
        </AppText>
      )}
    </HapticPressable>
  );

  return (
    <RecognizedField
      name="date"
      status={status}
      scan={scan}
      box={value ? parsedField?.boundingBox : undefined}
      input={input}
      accessory={
        !value && status !== 'recognizing' && <Chip label={t('dates.today')} onPress={() => chooseDate(today)} />
      }
    >
      <ValidationMessage error={error} />
      <SuggestionChips
        title={t('review.alternatives')}
        values={listAlternatives(parsedField, value)}
        formatValue={(date) => formatDate(date, 'date')}
        onChoose={chooseDate}
      />
      <DatePickerSheet
        modal={pickerModal}
        title={t('receipt.date')}
        value={value}
        onChange={chooseDate}
        clearLabel={t('dates.remove')}
      />
    </RecognizedField>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

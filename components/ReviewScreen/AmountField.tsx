import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { formatAmountText } from '@/components/common/formatAmountText';
import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/ui/theme';
import { ValidationMessage } from '@/components/ui/ValidationMessage';
import { parseAmount } from '@/domain/money';
import { useFormat } from '@/hooks/useFormat';

import { CurrencyButton } from './CurrencyButton';
import { getFieldStatus } from './fieldStatus';
import { listAlternatives } from './listAlternatives';
import { RecognizedField } from './RecognizedField';
import { SuggestionChips } from './SuggestionChips';
import type { DraftScan } from './useDraftScan';
import { useFormField } from './useReceiptForm';

// A longer amount is set in smaller type, so that it stays whole beside its crop.
const MAX_LARGE_TEXT_LENGTH = 7;

export function AmountField({ scan }: { scan: DraftScan | null }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { value, error, isEdited, editValue, validateValue, registerInput } = useFormField('amountText');
  const { value: currency, editValue: editCurrency } = useFormField('currency');

  const parsedField = scan?.recognition?.parsed.totalMinor ?? null;
  const parsedCurrency = scan?.recognition?.parsed.currency ?? currency;
  const status = getFieldStatus(scan, {
    isEmpty: value === '',
    isEdited,
    isConfident: Boolean(parsedField?.isConfident),
  });
  const variant = value === '' || value.length > MAX_LARGE_TEXT_LENGTH ? 'value' : 'amount';

  function chooseCurrency(nextCurrency: string): void {
    editCurrency(nextCurrency);
    validateValue();
  }

  const input = (
    <View style={styles.inputLine}>
      <View style={styles.inputFrame}>
        {/* An invisible copy of the text gives the input its width, which keeps the currency next to the number. */}
        <AppText aria-hidden variant={variant} numberOfLines={1} style={styles.widthSample}>
          {value || t('review.amountPlaceholder')}
        </AppText>
        <AppTextInput
          ref={registerInput}
          variant={variant}
          aria-label={t('receipt.total')}
          placeholder={status === 'recognizing' ? '' : t('review.amountPlaceholder')}
          inputMode="decimal"
          value={value}
          onChangeText={editValue}
          onBlur={validateValue}
          // Android selects again at the next layout, so the second typed digit would replace the first.
          selectTextOnFocus={Platform.OS !== 'android'}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {status !== 'recognizing' && <CurrencyButton value={currency} onChange={chooseCurrency} />}
    </View>
  );

  return (
    <RecognizedField name="total" status={status} scan={scan} box={parsedField?.boundingBox} input={input}>
      <ValidationMessage error={error} currency={currency} />
      <SuggestionChips
        title={t('review.alternatives')}
        values={listAlternatives(parsedField, parseAmount(value, parsedCurrency))}
        formatValue={(totalMinor) => formatMoney({ totalMinor, currency: parsedCurrency })}
        onChoose={(totalMinor) => editValue(formatAmountText(totalMinor, parsedCurrency))}
      />
    </RecognizedField>
  );
}

const styles = StyleSheet.create({
  inputLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginBottom: SPACING.xs },
  inputFrame: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, marginRight: -SPACING.sm },
  // The padding leaves room for the next digit, which the input shows before React widens it.
  widthSample: { opacity: 0, paddingRight: SPACING.lg },
});

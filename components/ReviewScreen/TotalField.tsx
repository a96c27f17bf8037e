import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/components/ui/theme';
import { ValidationMessage } from '@/components/ui/ValidationMessage';
import { hasMinusSign } from '@/domain/amountText';
import { formatAmountText } from '@/domain/money';
import { hasCurrencyConflict, listAmountAlternatives } from '@/domain/receiptFormHints';
import { useFormat } from '@/hooks/useFormat';

import { AmountInput } from './AmountInput';
import { CurrencyButton } from './CurrencyButton';
import { FieldRow } from './FieldRow';
import { getFieldStatus, isHighlighted, type RecognizedFieldProps } from './fieldStatus';
import { SuggestionChips } from './SuggestionChips';
import { useFieldColumns } from './useFieldColumns';
import { useFormField } from './useReceiptForm';

const LARGE_DIGIT_WIDTH = 17;
const CURRENCY_BUTTON_WIDTH = 76;

export function TotalField({ form, scan }: RecognizedFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { fontScale } = useWindowDimensions();
  const { inputWidth } = useFieldColumns();
  const { value, error, editValue, validateValue, registerRow } = useFormField(form, 'amountText');
  const { currency, isRefund } = form.values;
  const recognition = scan?.recognition;
  const status = getFieldStatus({ form, scan }, 'amountText');
  const isLoading = status === 'recognizing';
  const isCurrencyUncertain = recognition && hasCurrencyConflict(recognition, currency, form.typedValues);
  const warning = isCurrencyUncertain
    ? t('reviewFields.uncertainCurrency')
    : isHighlighted(status) && t(`reviewFields.${status}Total`);
  // A longer amount is set in smaller type, so that the currency stays beside it.
  const isLarge = value !== '' && (value.length * LARGE_DIGIT_WIDTH + CURRENCY_BUTTON_WIDTH) * fontScale <= inputWidth;

  function editAmount(text: string): void {
    editValue(text);
    if (hasMinusSign(text) !== hasMinusSign(value)) form.editValue('isRefund', hasMinusSign(text));
  }

  function chooseCurrency(chosenCurrency: string): void {
    form.editValue('currency', chosenCurrency);
    validateValue();
  }

  const input = (
    <View style={styles.inputLine}>
      <AmountInput
        label={t('receipt.total')}
        placeholder={isLoading ? '' : t('reviewFields.amountPlaceholder')}
        value={value}
        currency={currency}
        isNegative={isRefund}
        variant={isLarge ? 'amount' : 'value'}
        background={warning ? 'warningSoft' : 'surface'}
        onChange={editAmount}
        onBlur={validateValue}
      />
      <View style={styles.currency}>{!isLoading && <CurrencyButton value={currency} onChange={chooseCurrency} />}</View>
    </View>
  );

  return (
    <FieldRow
      ref={registerRow}
      label={t('receipt.total')}
      warning={warning}
      isLoading={isLoading}
      region={recognition?.totalMinor?.region}
      input={input}
    >
      <ValidationMessage error={error} currency={currency} />
      {isCurrencyUncertain && (
        <SuggestionChips
          title={t('reviewFields.currencyChoice')}
          values={[recognition.currency, currency]}
          onChoose={chooseCurrency}
        />
      )}
      {recognition && !isCurrencyUncertain && (
        <SuggestionChips
          title={t('reviewFields.alternatives')}
          values={listAmountAlternatives(recognition, form.values)}
          formatValue={(totalMinor) => formatMoney({ totalMinor, currency })}
          onChoose={(totalMinor) => editValue(formatAmountText(totalMinor, currency))}
        />
      )}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  inputLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  currency: { marginLeft: -SPACING.sm },
});

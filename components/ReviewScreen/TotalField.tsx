import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/components/ui/theme';
import { ValidationMessage } from '@/components/ui/ValidationMessage';
import { hasMinusSign } from '@/domain/amountText';
import { formatAmountText } from '@/domain/money';
import { listAmountAlternatives } from '@/domain/receiptFormHints';
import { getFieldStatus, isCurrencyUncertain, isHighlighted } from '@/domain/receiptFormStatus';
import { useFormat } from '@/hooks/useFormat';

import { AmountInput } from './AmountInput';
import { CurrencyButton } from './CurrencyButton';
import { FieldRow } from './FieldRow';
import { SuggestionChips } from './SuggestionChips';
import { useFieldColumns } from './useFieldColumns';
import { useFormField, type RecognizedFieldProps } from './useReceiptForm';

const CURRENCY_BUTTON_WIDTH = 76;

export function TotalField({ form, scan }: RecognizedFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { value, error, editValue, validateValue, registerRow } = useFormField(form, 'amountText');
  const { currency, isRefund } = form.values;
  const recognition = scan?.recognition;
  const region = recognition?.totalMinor?.region;
  const { rowWidth, inputWidth, fontScale } = useFieldColumns();
  const status = getFieldStatus(form, scan, 'amountText');
  const isLoading = status === 'recognizing';
  const hasCurrencyWarning = isCurrencyUncertain(form, scan);
  const warning = hasCurrencyWarning
    ? t('reviewFields.uncertainCurrency')
    : isHighlighted(status) && t(`reviewFields.${status}Total`);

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
        headlineWidth={(region ? inputWidth : rowWidth) / fontScale - CURRENCY_BUTTON_WIDTH}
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
      region={region}
      input={input}
    >
      <ValidationMessage error={error} currency={currency} />
      {recognition && hasCurrencyWarning && (
        <SuggestionChips
          title={t('reviewFields.currencyChoice')}
          values={[recognition.currency, currency]}
          onChoose={chooseCurrency}
        />
      )}
      {recognition && !hasCurrencyWarning && (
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

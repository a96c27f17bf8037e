import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FramedInput } from '@/components/ui/FramedInput';
import { useIsSingleColumn } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/components/ui/theme';
import { ValidationMessage } from '@/components/ui/ValidationMessage';
import type { AmountRange } from '@/domain/filter';
import { formatAmountText } from '@/domain/money';
import { amountRangeSchema } from '@/domain/validation';
import { useAppSelector } from '@/hooks/useRedux';
import { selectUsedCurrencies } from '@/redux/selectors/receipts';

const AMOUNT_INPUTS = [
  { name: 'minText', labelKey: 'filter.minAmount' },
  { name: 'maxText', labelKey: 'filter.maxAmount' },
] as const;

export interface AmountRangeFormProps {
  range: AmountRange | null;
  onChange: (range: AmountRange | null) => void;
}

export function AmountRangeForm({ range, onChange }: AmountRangeFormProps): ReactNode {
  const { t } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const usedCurrencies = useAppSelector(selectUsedCurrencies);
  const defaultCurrency = useAppSelector((state) => state.settings.defaultCurrency);
  const initialCurrency = range?.currency ?? usedCurrencies[0] ?? defaultCurrency;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(amountRangeSchema),
    defaultValues: {
      currency: initialCurrency,
      minText: formatAmountText(range?.minMinor, initialCurrency),
      maxText: formatAmountText(range?.maxMinor, initialCurrency),
    },
  });
  const { value: currency, onChange: setCurrency } = useController({ control, name: 'currency' }).field;

  const submitRange = handleSubmit((nextRange) =>
    onChange(nextRange.minMinor === null && nextRange.maxMinor === null ? null : nextRange),
  );

  return (
    <>
      <ChipGroup>
        {usedCurrencies.map((code) => (
          <Chip key={code} role="radio" label={code} isSelected={code === currency} onPress={() => setCurrency(code)} />
        ))}
      </ChipGroup>
      <View style={[styles.inputs, !isSingleColumn && styles.columns]}>
        {AMOUNT_INPUTS.map(({ name, labelKey }) => (
          <View key={name} style={!isSingleColumn && styles.column}>
            <Controller
              control={control}
              name={name}
              render={({ field, fieldState }) => (
                <Section title={t(labelKey)}>
                  <FramedInput
                    aria-label={t(labelKey)}
                    placeholder={t('filter.anyAmount')}
                    inputMode="decimal"
                    value={field.value}
                    onChangeText={field.onChange}
                  />
                  <ValidationMessage error={fieldState.error} currency={currency} />
                </Section>
              )}
            />
          </View>
        ))}
      </View>
      <ButtonRow
        secondary={<Button variant="secondary" label={t('common.clear')} onPress={() => onChange(null)} />}
        primary={<Button label={t('common.apply')} onPress={submitRange} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inputs: { gap: SPACING.md, marginBottom: SPACING.xs },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});

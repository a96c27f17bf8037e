import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FramedInput } from '@/components/ui/FramedInput';
import { OptionRow } from '@/components/ui/OptionRow';
import { Separator } from '@/components/ui/Separator';
import { SPACING } from '@/components/ui/theme';
import { listCurrencyOptions, searchCurrencyOptions } from '@/domain/currencyOptions';
import { useAppSelector } from '@/hooks/useRedux';
import { selectUsedCurrencies } from '@/redux/selectors/receipts';
import { selectLanguage } from '@/redux/selectors/settings';

export interface CurrencyListProps {
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyList({ value, onChange }: CurrencyListProps): ReactNode {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const usedCurrencies = useAppSelector(selectUsedCurrencies);
  const [options] = useState(() => listCurrencyOptions([value, ...usedCurrencies], language));
  const [query, setQuery] = useState('');

  return (
    <>
      <FramedInput
        icon="magnify"
        aria-label={t('reviewFields.searchCurrency')}
        placeholder={t('reviewFields.searchCurrency')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      <Card style={styles.list}>
        <FlatList
          data={searchCurrencyOptions(options, query)}
          keyExtractor={(option) => option.code}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item: { code, name } }) => (
            <OptionRow label={code} description={name} isSelected={code === value} onPress={() => onChange(code)} />
          )}
          ItemSeparatorComponent={() => <Separator inset={SPACING.lg} />}
          ListEmptyComponent={
            <AppText color="textSecondary" isCentered style={styles.emptyMessage}>
              {t('reviewFields.noCurrency')}
            </AppText>
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  list: { height: 385, flexShrink: 1 },
  emptyMessage: { padding: SPACING.xl },
});

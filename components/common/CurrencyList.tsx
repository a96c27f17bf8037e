import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '@/components/ui/OptionList';
import { SearchInput } from '@/components/ui/SearchInput';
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
  const rows = searchCurrencyOptions(options, query).map(({ code, name }) => ({
    label: code,
    description: name,
    isSelected: code === value,
    onPress: () => onChange(code),
  }));

  return (
    <>
      <SearchInput label={t('reviewFields.searchCurrency')} value={query} onChangeText={setQuery} />
      <OptionList options={rows} emptyMessage={t('reviewFields.noCurrency')} />
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '@/components/ui/OptionList';
import { SearchInput } from '@/components/ui/SearchInput';
import { filterByName } from '@/domain/search/filterByName';
import { getSearchKey } from '@/domain/search/searchText';
import { useAppSelector } from '@/hooks/useRedux';
import { selectStores } from '@/redux/selectors/receipts';

export interface StoreListProps {
  /** Null for all stores. */
  storeName: string | null;
  onChange: (storeName: string | null) => void;
}

export function StoreList({ storeName, onChange }: StoreListProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const storeNames = filterByName(useAppSelector(selectStores), query).map(({ name }) => name);
  const selectedKey = storeName && getSearchKey(storeName);
  const options = (query === '' ? [null, ...storeNames] : storeNames).map((name) => ({
    label: name === null ? t('filter.allStores') : name || t('receipt.noStoreName'),
    isSelected: (name && getSearchKey(name)) === selectedKey,
    onPress: () => onChange(name),
  }));

  return (
    <>
      <SearchInput label={t('filter.searchStores')} value={query} onChangeText={setQuery} />
      <OptionList options={options} emptyMessage={t('filter.noStores')} />
    </>
  );
}

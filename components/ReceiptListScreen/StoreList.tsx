import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FramedInput } from '@/components/ui/FramedInput';
import { OptionRow } from '@/components/ui/OptionRow';
import { Separator } from '@/components/ui/Separator';
import { SPACING } from '@/components/ui/theme';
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

  return (
    <>
      <FramedInput
        icon="magnify"
        aria-label={t('filter.searchStores')}
        placeholder={t('filter.searchStores')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      <Card style={styles.list}>
        <FlatList
          data={query === '' ? [null, ...storeNames] : storeNames}
          keyExtractor={(name) => JSON.stringify(name)}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item: name }) => (
            <OptionRow
              label={name === null ? t('filter.allStores') : name || t('receipt.noStoreName')}
              isSelected={(name && getSearchKey(name)) === selectedKey}
              onPress={() => onChange(name)}
            />
          )}
          ItemSeparatorComponent={() => <Separator inset={SPACING.lg} />}
          ListEmptyComponent={
            <AppText color="textSecondary" isCentered style={styles.emptyMessage}>
              {t('filter.noStores')}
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

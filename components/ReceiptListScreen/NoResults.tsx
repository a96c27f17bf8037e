import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScrollView } from '@/components/ui/TabScrollView';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useRedux';
import { resetList } from '@/redux/listSlice';

interface NoResultsProps {
  hasQuery: boolean;
  hasFilter: boolean;
}

export function NoResults({ hasQuery, hasFilter }: NoResultsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useAnnouncement(t('list.noResultsTitle'));
  const message = t(hasFilter ? 'list.noResultsForFilter' : 'list.noResultsForQuery');

  function getClearLabel(): string {
    if (!hasQuery) return t('list.clearFilters');
    return hasFilter ? t('list.clearSearchAndFilters') : t('list.clearSearch');
  }

  return (
    <TabScrollView>
      <View style={styles.aboveKeyboard}>
        <EmptyState icon="text-search" title={t('list.noResultsTitle')} message={message}>
          <Button variant="link" label={getClearLabel()} onPress={() => dispatch(resetList({}))} />
        </EmptyState>
      </View>
    </TabScrollView>
  );
}

const styles = StyleSheet.create({
  aboveKeyboard: { flexGrow: 0.4 },
});

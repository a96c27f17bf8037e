import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/components/ui/theme';
import type { Receipt } from '@/domain/records';
import { getTagNames } from '@/domain/tags';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTags } from '@/redux/selectors/tags';

export function FieldsCard({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatStoreName, formatReceiptTotal } = useFormat();
  const tagNames = getTagNames(receipt.tagIds, useAppSelector(selectTags));
  const hasAmount = receipt.totalMinor !== null;

  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <View style={styles.storeAndDate}>
          <AppText selectable variant="heading" color={receipt.storeName ? 'text' : 'textSecondary'}>
            {formatStoreName(receipt)}
          </AppText>
          <AppText color="textSecondary">
            {receipt.transactionDate ? formatDate(receipt.transactionDate, 'fullDate') : t('receipt.noDate')}
          </AppText>
        </View>
        <AppText selectable variant={hasAmount ? 'amount' : 'body'} color={hasAmount ? 'text' : 'textSecondary'}>
          {formatReceiptTotal(receipt)}
        </AppText>
      </View>
      {receipt.memo !== '' && <AppText selectable>{receipt.memo}</AppText>}
      {tagNames.length > 0 && (
        <View style={styles.tags}>
          {tagNames.map((tagName) => (
            <Badge key={tagName} label={tagName} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  storeAndDate: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

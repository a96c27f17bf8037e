import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Separator } from '@/components/ui/Separator';
import { SPACING } from '@/components/ui/theme';
import type { Receipt } from '@/domain/records';
import { resolveTags } from '@/domain/tags';
import { getSignedTaxMinor } from '@/domain/totals';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTags } from '@/redux/selectors/tags';

import { DetailLine } from './DetailLine';

export function FieldsCard({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatStoreName, formatReceiptTotal } = useFormat();
  const tags = resolveTags(receipt.tagIds, useAppSelector(selectTags));
  const { memo, currency, isRefund, registrationNumber } = receipt;
  const taxMinor = getSignedTaxMinor(receipt);
  const hasAmount = receipt.totalMinor !== null;
  const amountColor = isRefund ? 'primary' : 'text';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.shrinkable}>
          <AppText selectable variant="heading" color={receipt.storeName ? 'text' : 'textSecondary'}>
            {formatStoreName(receipt)}
          </AppText>
          <AppText color="textSecondary">
            {receipt.transactionDate ? formatDate(receipt.transactionDate, 'fullDate') : t('receipt.noDate')}
          </AppText>
        </View>
        <AppText selectable variant={hasAmount ? 'amount' : 'body'} color={hasAmount ? amountColor : 'textSecondary'}>
          {formatReceiptTotal(receipt)}
        </AppText>
      </View>
      {(memo !== '' || isRefund || tags.length > 0) && (
        <View style={styles.row}>
          {memo !== '' && (
            <AppText selectable style={styles.shrinkable}>
              {memo}
            </AppText>
          )}
          {(isRefund || tags.length > 0) && (
            <View style={styles.badges}>
              {isRefund && <Badge tone="neutral" icon="cash-refund" label={t('receipt.refund')} />}
              {tags.map((tag) => (
                <Badge key={tag.id} label={tag.name} tone={tag.color} />
              ))}
            </View>
          )}
        </View>
      )}
      {(taxMinor !== null || registrationNumber !== null) && <Separator inset={0} />}
      {taxMinor !== null && (
        <DetailLine label={t('receipt.tax')} value={formatMoney({ totalMinor: taxMinor, currency })} />
      )}
      {registrationNumber !== null && <DetailLine label={t('receipt.registrationNumber')} value={registrationNumber} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  shrinkable: { flexShrink: 1 },
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});

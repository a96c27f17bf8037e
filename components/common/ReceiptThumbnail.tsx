import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING, useColors } from '@/components/ui/theme';
import { listPages } from '@/domain/pages';
import type { Receipt } from '@/domain/records';

import { Thumbnail } from './Thumbnail';

export function ReceiptThumbnail({ receipt }: { receipt: Receipt }): ReactNode {
  const colors = useColors();
  const pageCount = listPages(receipt).length;
  return (
    <Thumbnail path={receipt.thumbUri}>
      {pageCount > 1 && (
        <View style={[styles.badge, { backgroundColor: colors.imageControl }]}>
          <AppText variant="tag" color="onDark" allowFontScaling={false}>
            {pageCount}
          </AppText>
        </View>
      )}
    </Thumbnail>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: SPACING.xs / 2,
    bottom: SPACING.xs / 2,
    minWidth: SPACING.lg,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});

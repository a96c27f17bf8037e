import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING, useColors } from '@/components/ui/theme';
import { listPages } from '@/domain/pages';
import type { Receipt } from '@/domain/records';

import { Thumbnail } from './Thumbnail';

export { THUMBNAIL_WIDTH } from './Thumbnail';

export function ReceiptThumbnail({ receipt, path = null }: { receipt?: Receipt; path?: string | null }): ReactNode {
  const colors = useColors();
  const pageCount = receipt ? listPages(receipt).length : 1;
  return (
    <Thumbnail path={receipt ? receipt.thumbUri : path}>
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

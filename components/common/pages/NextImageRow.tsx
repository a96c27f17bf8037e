import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/common/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/components/ui/theme';
import type { Page } from '@/domain/records';

interface NextImageRowProps {
  pages: Page[];
  /** The number that the first of `pages` gets in this receipt. */
  pageNumber: number;
  onPress: () => void;
}

export function NextImageRow({ pages, pageNumber, onPress }: NextImageRowProps): ReactNode {
  const { t } = useTranslation();
  const [firstPage] = pages;
  if (!firstPage) return null;

  const range = { first: pageNumber, last: pageNumber + pages.length - 1 };
  return (
    <Card>
      <HapticPressable onPress={onPress} style={styles.row}>
        <Thumbnail path={firstPage.imageUri} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{t(firstPage.pdf ? 'pages.useNextPdf' : 'pages.useNextImage')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(pages.length > 1 ? 'pages.becomesPages' : 'pages.becomesPage', range)}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" size={20} />
      </HapticPressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
});

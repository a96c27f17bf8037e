import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Thumbnail, THUMBNAIL_WIDTH } from '@/components/common/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/components/ui/theme';
import type { Page } from '@/domain/records';
import { useDialog } from '@/hooks/useDialog';

/** Reorders and removes `pages`. */
export function PageList({ pages, onChange }: { pages: Page[]; onChange: (pages: Page[]) => void }): ReactNode {
  const { t } = useTranslation();
  const showDialog = useDialog();

  function movePage(page: Page, targetIndex: number): void {
    const reorderedPages = pages.filter((other) => other !== page);
    reorderedPages.splice(targetIndex, 0, page);
    onChange(reorderedPages);
  }

  async function confirmAndRemove(page: Page, pageNumber: number): Promise<void> {
    const remainingPages = pages.filter((other) => other !== page);
    const removedPdf = remainingPages.some(({ pdf }) => pdf?.pdfUri === page.pdf?.pdfUri) ? null : page.pdf;
    const choice = await showDialog({
      title: t('pages.removeTitle', { pageNumber }),
      message: removedPdf ? t('pages.removePdfMessage', { fileName: removedPdf.fileName }) : t('pages.removeMessage'),
      confirmLabel: t('pages.remove'),
      isDestructive: true,
    });
    if (choice === 'confirm') onChange(remainingPages);
  }

  function renderRow(page: Page, index: number): ReactNode {
    const pageNumber = index + 1;
    return (
      <View key={page.imageUri} style={styles.row}>
        <Thumbnail path={page.imageUri} />
        <View style={styles.texts}>
          <AppText variant="rowLabel" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('pages.pageNumber', { pageNumber })}
          </AppText>
          {page.pdf && (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {page.pdf.fileName}
            </AppText>
          )}
        </View>
        <IconButton
          icon="arrow-up"
          label={t('pages.moveUp', { pageNumber })}
          isDisabled={index === 0}
          onPress={() => movePage(page, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('pages.moveDown', { pageNumber })}
          isDisabled={pageNumber === pages.length}
          onPress={() => movePage(page, index + 1)}
        />
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('pages.removePage', { pageNumber })}
          onPress={() => confirmAndRemove(page, pageNumber)}
        />
      </View>
    );
  }

  return <Card separatorInset={THUMBNAIL_WIDTH + 2 * SPACING.md}>{pages.map(renderRow)}</Card>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1, marginLeft: SPACING.md },
});

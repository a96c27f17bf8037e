import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { RADIUS, SPACING, useColors } from '@/components/ui/theme';
import type { Page } from '@/domain/records';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useModal } from '@/hooks/useModal';

import { PageCounter } from './PageCounter';
import { PageViewer } from './PageViewer';
import { PanelButton } from './PanelButton';
import { PanelPage } from './PanelPage';
import { usePageImages } from './usePageImages';

const MIN_PANEL_HEIGHT = 168;

export interface PagePanelProps {
  pages: Page[];
  /** Of the window's height. */
  heightFraction: number;
  /** The result is drawn in a view of the size of the page's image. */
  renderPageOverlay?: (pageIndex: number) => ReactNode;
  onCrop?: (page: Page) => void;
  onAdd?: () => void;
}

/** Swipes between `pages`, and opens them full screen on a tap. */
export function PagePanel({ pages, heightFraction, renderPageOverlay, onCrop, onAdd }: PagePanelProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const viewerModal = useModal();
  const getImage = usePageImages();
  const windowSize = useWindowDimensions();
  const height = Math.max(MIN_PANEL_HEIGHT, Math.round(windowSize.height * heightFraction));
  const [size, handleLayout] = useLayoutSize({ width: windowSize.width - 2 * SPACING.lg, height });
  const pagerRef = useRef<ScrollView>(null);
  const laidOutPageCountRef = useRef(pages.length);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const pageIndex = Math.max(0, Math.min(scrolledIndex, pages.length - 1));
  const currentPage = pages[pageIndex];
  const hasImage = currentPage !== undefined && getImage(currentPage).status !== 'missing';

  function showPage(index: number): void {
    setScrolledIndex(index);
    pagerRef.current?.scrollTo({ x: index * size.width, animated: false });
  }

  function showFirstAddedPage(): void {
    if (pages.length > laidOutPageCountRef.current) showPage(laidOutPageCountRef.current);
    laidOutPageCountRef.current = pages.length;
  }

  return (
    <View onLayout={handleLayout} style={[styles.panel, { height, backgroundColor: colors.imageBackground }]}>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrolledIndex(Math.round(nativeEvent.contentOffset.x / size.width))}
        onContentSizeChange={showFirstAddedPage}
      >
        {pages.map((page, index) => (
          <View key={page.imageUri} aria-hidden={index !== pageIndex} style={size}>
            {Math.abs(index - pageIndex) <= 1 && (
              <PanelPage image={getImage(page)} isPdf={page.pdf !== null} panelSize={size} onPress={viewerModal.open}>
                {renderPageOverlay?.(index)}
              </PanelPage>
            )}
          </View>
        ))}
      </ScrollView>
      <View style={[styles.buttons, styles.leftButtons]}>
        {pages.length > 1 && <PageCounter pageIndex={pageIndex} pageCount={pages.length} onShowPage={showPage} />}
        {onCrop && hasImage && (
          <PanelButton icon="crop-rotate" label={t('pages.crop')} onPress={() => onCrop(currentPage)} />
        )}
      </View>
      <View style={[styles.buttons, styles.rightButtons]}>
        {onAdd && <PanelButton icon="file-plus-outline" label={t('pages.add')} onPress={onAdd} />}
        {hasImage && <PanelButton icon="arrow-expand" label={t('pages.enlarge')} onPress={viewerModal.open} />}
      </View>
      <FullScreenOverlay modal={viewerModal}>
        <PageViewer pages={pages} initialIndex={pageIndex} onIndexChange={showPage} onClose={viewerModal.close} />
      </FullScreenOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, overflow: 'hidden' },
  // Columns stay beside a narrow receipt, where a row would cover its amounts.
  buttons: { position: 'absolute', bottom: SPACING.sm, gap: SPACING.sm, pointerEvents: 'box-none' },
  leftButtons: { left: SPACING.sm },
  rightButtons: { right: SPACING.sm },
});

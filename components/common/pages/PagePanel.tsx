import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { RADIUS, SPACING, useColors } from '@/components/ui/theme';
import { clampNumber } from '@/domain/numbers';
import type { Page } from '@/domain/records';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useModal } from '@/hooks/useModal';
import { usePageImages } from '@/hooks/usePageImages';

import { PageViewer } from './PageViewer';
import { PanelButton } from './PanelButton';
import { PanelPage } from './PanelPage';

const MIN_PANEL_HEIGHT = 168;

export interface PagePanelProps {
  pages: Page[];
  /** Of the window's height. */
  heightFraction: number;
  /** The result is drawn in a view of the size of the page's image. */
  renderPageOverlay?: (pageIndex: number) => ReactNode;
  onCrop?: (page: Page) => void;
  onAdd?: () => void;
  onOrganize?: () => void;
}

/** Swipes between `pages`, and opens them full screen on a tap. */
export function PagePanel(props: PagePanelProps): ReactNode {
  const { pages, heightFraction, renderPageOverlay, onCrop, onAdd, onOrganize } = props;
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
  const pageIndex = clampNumber(scrolledIndex, 0, pages.length - 1);
  const currentPage = pages[pageIndex];
  const hasImage = currentPage !== undefined && getImage(currentPage).status !== 'missing';

  function showPage(index: number): void {
    setScrolledIndex(index);
    pagerRef.current?.scrollTo({ x: index * size.width, animated: false });
  }

  // Android can run `scrollTo` before it mounts the wider content, which would cut short a scroll without animation.
  function showFirstAddedPage(): void {
    const addedIndex = laidOutPageCountRef.current;
    if (addedIndex < pages.length) pagerRef.current?.scrollTo({ x: addedIndex * size.width, animated: true });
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
              <PanelPage
                image={getImage(page)}
                isPdf={page.pdf !== null}
                panelSize={size}
                onPress={viewerModal.openModal}
              >
                {renderPageOverlay?.(index)}
              </PanelPage>
            )}
          </View>
        ))}
      </ScrollView>
      <View style={[styles.buttons, styles.topRight]}>
        {onOrganize && pages.length > 1 && (
          <PanelButton icon="file-multiple-outline" label={t('pages.organize')} onPress={onOrganize} />
        )}
      </View>
      <View style={[styles.buttons, styles.bottomLeft]}>
        {onCrop && hasImage && (
          <PanelButton icon="crop-rotate" label={t('pages.crop')} onPress={() => onCrop(currentPage)} />
        )}
        {pages.length > 1 && (
          <PanelButton
            text={`${pageIndex + 1} / ${pages.length}`}
            label={t('pages.position', { current: pageIndex + 1, total: pages.length })}
            hint={t('pages.next')}
            onPress={() => showPage((pageIndex + 1) % pages.length)}
          />
        )}
      </View>
      <View style={[styles.buttons, styles.bottomRight]}>
        {onAdd && <PanelButton icon="file-plus-outline" label={t('pages.add')} onPress={onAdd} />}
        {hasImage && <PanelButton icon="arrow-expand" label={t('pages.enlarge')} onPress={viewerModal.openModal} />}
      </View>
      <FullScreenOverlay modal={viewerModal}>
        <PageViewer pages={pages} initialIndex={pageIndex} onIndexChange={showPage} onClose={viewerModal.closeModal} />
      </FullScreenOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, overflow: 'hidden' },
  // On a narrow screen a row wraps into a column, so that it does not cover a receipt's amounts.
  buttons: {
    position: 'absolute',
    width: '28%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    pointerEvents: 'box-none',
  },
  topRight: { top: SPACING.xs, right: SPACING.xs, justifyContent: 'flex-end' },
  bottomLeft: { bottom: SPACING.xs, left: SPACING.xs },
  bottomRight: { bottom: SPACING.xs, right: SPACING.xs, justifyContent: 'flex-end' },
});

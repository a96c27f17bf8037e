import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/IconButton';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { SPACING } from '@/components/ui/theme';
import { fitImageSize, getMaxZoom } from '@/domain/pageLayout';
import type { Page } from '@/domain/records';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePageImages } from '@/hooks/usePageImages';

import { MissingImage } from './MissingImage';
import { PageImage } from './PageImage';

// The current page and its two neighbours.
const MOUNTED_PAGE_COUNT = 3;

interface PageViewerProps {
  pages: Page[];
  initialIndex: number;
  onIndexChange: (pageIndex: number) => void;
  onClose: () => void;
}

export function PageViewer({ pages, initialIndex, onIndexChange, onClose }: PageViewerProps): ReactNode {
  const { t } = useTranslation();
  const getImage = usePageImages();
  const { width, height } = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize({ width, height });
  const galleryRef = useRef<GalleryRefType>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const maxZooms = pages.map((page) => getMaxZoom(fitImageSize(getImage(page).aspectRatio, size), size.width));
  const title =
    pages.length > 1 ? t('pages.position', { current: pageIndex + 1, total: pages.length }) : t('pages.image');

  function handleIndexChange(index: number): void {
    setPageIndex(index);
    onIndexChange(index);
  }

  function renderPage(page: Page, index: number): ReactElement {
    const image = getImage(page);
    if (image.status === 'missing') return <MissingImage size={size} />;
    return <PageImage image={image} size={fitImageSize(image.aspectRatio, size)} maxZoom={maxZooms[index]} />;
  }

  return (
    <>
      <NavigationHeader title={title} closeLabel={t('common.close')} onBack={onClose} />
      <View onLayout={handleLayout} style={styles.gallery}>
        <Gallery
          ref={galleryRef}
          data={pages}
          keyExtractor={(page) => page.imageUri}
          renderItem={renderPage}
          initialIndex={initialIndex}
          windowSize={MOUNTED_PAGE_COUNT}
          maxScale={maxZooms[pageIndex]}
          gap={SPACING.lg}
          tapOnEdgeToItem={false}
          onIndexChange={handleIndexChange}
        />
      </View>
      {pages.length > 1 && (
        <View style={styles.buttons}>
          <IconButton
            icon="chevron-left"
            label={t('pages.previous')}
            background="surface"
            isDisabled={pageIndex === 0}
            onPress={() => galleryRef.current?.setIndex(pageIndex - 1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('pages.next')}
            background="surface"
            isDisabled={pageIndex === pages.length - 1}
            onPress={() => galleryRef.current?.setIndex(pageIndex + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, overflow: 'hidden' },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl, paddingTop: SPACING.sm },
});

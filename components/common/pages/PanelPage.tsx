import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/components/ui/theme';
import type { ImageSize } from '@/domain/images';
import { getPanelImageSize } from '@/domain/pageLayout';
import type { PageImageState } from '@/hooks/usePageImages';

import { MissingImage } from './MissingImage';
import { PageImage } from './PageImage';

interface PanelPageProps {
  image: PageImageState;
  isPdf: boolean;
  panelSize: ImageSize;
  onPress: () => void;
  children?: ReactNode;
}

export function PanelPage({ image, isPdf, panelSize, onPress, children }: PanelPageProps): ReactNode {
  const { t } = useTranslation();
  if (image.status === 'missing') return <MissingImage size={panelSize} />;

  const innerSize = { width: panelSize.width - 2 * SPACING.sm, height: panelSize.height - 2 * SPACING.sm };
  const imageSize = getPanelImageSize(image.aspectRatio, innerSize, isPdf);
  const isScrollable = Math.floor(imageSize.height) > innerSize.height;

  return (
    <ScrollView
      nestedScrollEnabled
      bounces={false}
      indicatorStyle="white"
      style={panelSize}
      contentContainerStyle={[styles.content, isScrollable && styles.scrollableContent]}
    >
      <Pressable role="button" accessibilityHint={t('pages.enlarge')} aria-label={t('pages.preview')} onPress={onPress}>
        <PageImage image={image} size={imageSize}>
          {children}
        </PageImage>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // The last rows scroll clear of the panel's buttons.
  scrollableContent: { paddingTop: SPACING.sm, paddingBottom: MIN_TOUCH_SIZE + SPACING.lg },
});

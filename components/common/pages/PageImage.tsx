import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { ImageSize } from '@/domain/images';
import { getDecodeScale } from '@/domain/pageLayout';
import type { PageImageState } from '@/hooks/usePageImages';

interface PageImageProps {
  image: PageImageState;
  size: ImageSize;
  /** The largest scale that an ancestor applies. */
  maxZoom?: number;
  /** Drawn over the image. */
  children?: ReactNode;
}

export function PageImage({ image, size, maxZoom = 1, children }: PageImageProps): ReactNode {
  const { t } = useTranslation();
  // expo-image decodes at the view's layout size and ignores transforms, so the layout size sets the resolution.
  const scale = getDecodeScale(size, maxZoom, PixelRatio.get());

  return (
    <View style={[styles.frame, size, image.status !== 'loaded' && styles.transparent]}>
      <Image
        source={image.uri}
        accessibilityLabel={t('pages.image')}
        cachePolicy="none"
        contentFit="contain"
        onLoad={({ source }) => image.reportLoad(source.width / source.height)}
        onError={() => image.reportLoad(null)}
        style={{ width: size.width * scale, height: size.height * scale, transform: [{ scale: 1 / scale }] }}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  transparent: { opacity: 0 },
});

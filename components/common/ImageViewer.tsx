import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/components/ui/theme';
import type { ModalController } from '@/hooks/useModal';

// Relative to the screen's width, so that a long, narrow receipt can be enlarged to the same width as a short one.
const MAX_WIDTH_FACTOR = 3;

interface ImageViewerProps {
  modal: ModalController;
  uri: string;
  aspectRatio: number;
}

export function ImageViewer({ modal, uri, aspectRatio }: ImageViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const imageSize = fitContainer(aspectRatio, { width, height: height - 2 * Math.max(insets.top, insets.bottom) });

  return (
    <FullScreenOverlay modal={modal}>
      <ResumableZoom maxScale={(MAX_WIDTH_FACTOR * width) / imageSize.width} extendGestures>
        <Image
          source={uri}
          accessibilityLabel={t('receipt.image')}
          cachePolicy="none"
          allowDownscaling={false}
          style={imageSize}
        />
      </ResumableZoom>
      <IconButton
        icon="close"
        label={t('common.close')}
        color="onDark"
        background="scrim"
        onPress={modal.close}
        style={[styles.closeButton, { top: insets.top + SPACING.sm }]}
      />
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', left: SPACING.sm },
});

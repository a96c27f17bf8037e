import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '@/components/ui/theme';
import { useModal } from '@/hooks/useModal';

import { ImageViewer } from './ImageViewer';

const PANEL_HEIGHT_FRACTION = 0.26;

interface ImagePanelProps {
  uri: string;
  /** Drawn over the image, in a view of the image's own size. */
  children?: ReactNode;
}

/** Shows a whole receipt image, and opens it full screen on a tap. */
export function ImagePanel({ uri, children }: ImagePanelProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const viewerModal = useModal();
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isMissing, setIsMissing] = useState(false);

  const height = Math.round(windowSize.height * PANEL_HEIGHT_FRACTION);
  const availableSize = { width: windowSize.width - 2 * (SPACING.lg + SPACING.sm), height: height - 2 * SPACING.sm };

  if (isMissing) {
    return (
      <Card style={[styles.panel, { height, backgroundColor: colors.surfaceMuted }]}>
        <Icon name="image-off-outline" color="textSecondary" size={40} />
        <AppText color="textSecondary">{t('receipt.missingImage')}</AppText>
      </Card>
    );
  }
  return (
    <>
      <HapticPressable
        aria-label={t('receipt.enlarge')}
        onPress={viewerModal.open}
        style={[styles.panel, { height, backgroundColor: colors.imageBackground }]}
      >
        <View style={fitContainer(aspectRatio, availableSize)}>
          {/* No cache: a rotation replaces the file under the same URI. */}
          <Image
            source={uri}
            accessibilityLabel={t('receipt.image')}
            cachePolicy="none"
            contentFit="contain"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={() => setIsMissing(true)}
            style={styles.image}
          />
          {children}
        </View>
        <View style={[styles.zoomIndicator, { backgroundColor: colors.scrim }]}>
          <Icon name="arrow-expand" color="onDark" size={20} />
        </View>
      </HapticPressable>
      <ImageViewer modal={viewerModal} uri={uri} aspectRatio={aspectRatio} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, borderRadius: RADIUS.card },
  image: { flex: 1, borderRadius: 2 },
  zoomIndicator: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

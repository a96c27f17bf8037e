import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SPACING, useColors } from '@/components/ui/theme';
import type { PageRegion } from '@/domain/recognition';
import { useServices } from '@/hooks/useServices';

import { useFieldColumns } from './useFieldColumns';

const FRAME_HEIGHT = 38;
// Print is shown no larger than the value beside it.
const MAX_PRINT_HEIGHT = 21;

/** Shows the area of the page that a value was read from, in a frame of the same size in every row. */
export function FieldCrop({ fieldLabel, region }: { fieldLabel: string; region: PageRegion }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { imageStorage } = useServices();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const frameSize = { width: useFieldColumns().cropWidth, height: FRAME_HEIGHT * fontScale };

  const { imageUri, imageSize, box } = region;
  const scale = Math.min((frameSize.width - SPACING.md) / box.width, (MAX_PRINT_HEIGHT * fontScale) / box.height);
  const clipSize = { width: box.width * scale + SPACING.xs, height: box.height * scale + SPACING.xs };
  const imageStyle = {
    left: clipSize.width / 2 - (box.x + box.width / 2) * scale,
    top: clipSize.height / 2 - (box.y + box.height / 2) * scale,
    width: imageSize.width * scale,
    height: imageSize.height * scale,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('reviewFields.crop', { field: fieldLabel })}
      style={[styles.frame, frameSize, { backgroundColor: colors.paper, borderColor: colors.border }]}
    >
      <View style={[styles.clip, clipSize]}>
        <Image
          source={imageStorage.resolveUri(imageUri)}
          cachePolicy="memory"
          contentFit="fill"
          style={[styles.image, imageStyle]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.tag, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
  clip: { overflow: 'hidden', borderRadius: SPACING.xs },
  image: { position: 'absolute' },
});

import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '@/components/ui/theme';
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
  const { cropWidth, fontScale } = useFieldColumns();
  const frameSize = { width: cropWidth, height: FRAME_HEIGHT * fontScale };

  const { imageUri, imageSize, box } = region;
  const scale = Math.min((frameSize.width - SPACING.xl) / box.width, (MAX_PRINT_HEIGHT * fontScale) / box.height);
  const stripHeight = box.height * scale + SPACING.xs;
  const imageStyle = {
    left: frameSize.width / 2 - (box.x + box.width / 2) * scale,
    top: stripHeight / 2 - (box.y + box.height / 2) * scale,
    width: imageSize.width * scale,
    height: imageSize.height * scale,
  };
  // The ends of `box` are estimates, so the printed row fades out beyond them instead of being cut there.
  const fadeFraction = SPACING.md / frameSize.width;
  const transparentPaper = `${colors.paper}00`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('reviewFields.crop', { field: fieldLabel })}
      style={[styles.frame, frameSize, { backgroundColor: colors.paper, borderColor: colors.border }]}
    >
      <View style={[styles.strip, { height: stripHeight }]}>
        <Image
          source={imageStorage.resolveUri(imageUri)}
          cachePolicy="memory"
          contentFit="fill"
          style={[styles.image, imageStyle]}
        />
      </View>
      <LinearGradient
        colors={[colors.paper, transparentPaper, transparentPaper, colors.paper]}
        locations={[fadeFraction / 3, fadeFraction, 1 - fadeFraction, 1 - fadeFraction / 3]}
        start={[0, 0]}
        end={[1, 0]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.tag, borderWidth: 1, justifyContent: 'center', overflow: 'hidden' },
  strip: { overflow: 'hidden' },
  image: { position: 'absolute' },
});

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useColors } from '@/components/ui/theme';
import type { ImageSize } from '@/domain/images';
import type { BoundingBox } from '@/domain/parser/types';

const FRAME_HEIGHT = 38;
const FRAME_PADDING = 4;

interface FieldCropProps {
  label: string;
  imageUri: string;
  imageSize: ImageSize;
  box: BoundingBox;
  width: number;
}

/** Shows the area of the image that a value was read from. */
export function FieldCrop({ label, imageUri, imageSize, box, width }: FieldCropProps): ReactNode {
  const colors = useColors();
  const scale = Math.min((width - 2 * FRAME_PADDING) / box.width, (FRAME_HEIGHT - 2 * FRAME_PADDING) / box.height);
  const clipStyle = { width: box.width * scale + 2 * FRAME_PADDING, height: box.height * scale + FRAME_PADDING };
  const imageStyle = {
    left: FRAME_PADDING - box.x * scale,
    top: FRAME_PADDING / 2 - box.y * scale,
    width: imageSize.width * scale,
    height: imageSize.height * scale,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { width, backgroundColor: colors.paper, borderColor: colors.border }]}
    >
      <View style={[styles.clip, clipStyle]}>
        <Image source={imageUri} cachePolicy="none" style={[styles.image, imageStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: FRAME_HEIGHT,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  clip: { overflow: 'hidden', borderRadius: FRAME_PADDING },
  image: { position: 'absolute' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useColors } from '@/components/ui/theme';
import { CROP_CORNERS, moveCropArea } from '@/domain/crop';

import { CropHandle, HANDLE_OVERHANG } from './CropHandle';
import { useCropGesture, type CropControlProps } from './useCropGesture';

/** Draws `crop` over the image in `children`. A corner resizes the area, and a drag inside moves it. */
export function CropFrame({ children, ...controlProps }: CropControlProps & { children: ReactNode }): ReactNode {
  const colors = useColors();
  const { crop, imageSize } = controlProps;
  const gesture = useCropGesture(controlProps, moveCropArea);
  const [left, width] = [crop.x * imageSize.width, crop.width * imageSize.width];
  const [top, height] = [crop.y * imageSize.height, crop.height * imageSize.height];
  const excludedAreas = [
    { left: 0, right: 0, top: 0, height: top },
    { left: 0, right: 0, top: top + height, bottom: 0 },
    { left: 0, width: left, top, height },
    { left: left + width, right: 0, top, height },
  ];

  return (
    <View style={styles.container}>
      <View style={[styles.image, imageSize]}>
        {children}
        {excludedAreas.map((area, index) => (
          <View key={index} style={[styles.area, area, { backgroundColor: colors.scrim }]} />
        ))}
        <GestureDetector gesture={gesture}>
          <View style={[styles.area, styles.outline, { left, top, width, height, borderColor: colors.onDark }]} />
        </GestureDetector>
      </View>
      {CROP_CORNERS.map((corner) => (
        <CropHandle key={corner} corner={corner} {...controlProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: HANDLE_OVERHANG },
  image: { alignItems: 'center', justifyContent: 'center' },
  area: { position: 'absolute' },
  outline: { borderWidth: 1 },
});

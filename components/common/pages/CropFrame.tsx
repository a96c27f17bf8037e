import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { useColors } from '@/components/ui/theme';
import { CROP_CORNERS, moveCropArea, moveCropCorner, type CropOffset } from '@/domain/crop';
import type { CropArea, ImageSize } from '@/domain/images';

import { CropHandle, HANDLE_OVERHANG } from './CropHandle';

interface CropFrameProps {
  crop: CropArea;
  /** The size of the rotated image on the screen. */
  imageSize: ImageSize;
  /** A drag calls it only at its end, so `crop` is the area that the drag started from. */
  onChange: (crop: CropArea) => void;
  children: ReactNode;
}

/** Draws `crop` over the image in `children`. A corner resizes the area, and a drag inside moves it. */
export function CropFrame({ crop, imageSize, onChange, children }: CropFrameProps): ReactNode {
  const colors = useColors();
  const [draggedCrop, setDraggedCrop] = useState<CropArea | null>(null);
  const shownCrop = draggedCrop ?? crop;
  const [left, width] = [shownCrop.x * imageSize.width, shownCrop.width * imageSize.width];
  const [top, height] = [shownCrop.y * imageSize.height, shownCrop.height * imageSize.height];
  const excludedAreas = [
    { left: 0, right: 0, top: 0, height: top },
    { left: 0, right: 0, top: top + height, bottom: 0 },
    { left: 0, width: left, top, height },
    { left: left + width, right: 0, top, height },
  ];

  function getOffset(drag: { translationX: number; translationY: number }): CropOffset {
    return { x: drag.translationX / imageSize.width, y: drag.translationY / imageSize.height };
  }

  function createDragGesture(moveCrop: (offset: CropOffset) => CropArea): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onUpdate((drag) => setDraggedCrop(moveCrop(getOffset(drag))))
      .onEnd((drag) => onChange(moveCrop(getOffset(drag))))
      .onFinalize(() => setDraggedCrop(null));
  }

  return (
    <View style={styles.container}>
      <View style={[styles.image, imageSize]}>
        {children}
        {excludedAreas.map((area, index) => (
          <View key={index} style={[styles.area, area, { backgroundColor: colors.scrim }]} />
        ))}
        <GestureDetector gesture={createDragGesture((offset) => moveCropArea(crop, offset))}>
          <View style={[styles.area, styles.outline, { left, top, width, height, borderColor: colors.onDark }]} />
        </GestureDetector>
      </View>
      {CROP_CORNERS.map((corner) => (
        <CropHandle
          key={corner}
          corner={corner}
          crop={shownCrop}
          imageSize={imageSize}
          gesture={createDragGesture((offset) => moveCropCorner(crop, corner, offset))}
          onChange={onChange}
        />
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

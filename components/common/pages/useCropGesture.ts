import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { CropOffset } from '@/domain/crop';
import type { CropArea, ImageSize } from '@/domain/images';

export interface CropControlProps {
  crop: CropArea;
  /** The size of the rotated image on the screen. */
  imageSize: ImageSize;
  onChange: (crop: CropArea) => void;
}

/** Returns a drag that passes `moveCrop` the area at its start and the distance since then. */
export function useCropGesture(
  { crop, imageSize, onChange }: CropControlProps,
  moveCrop: (startCrop: CropArea, offset: CropOffset) => CropArea,
): PanGesture {
  const startCrop = useSharedValue(crop);
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => startCrop.set(crop))
    .onUpdate(({ translationX, translationY }) =>
      onChange(moveCrop(startCrop.get(), { x: translationX / imageSize.width, y: translationY / imageSize.height })),
    );
}

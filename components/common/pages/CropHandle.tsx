import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE, RADIUS, useColors } from '@/components/ui/theme';
import { INWARD_DIRECTIONS, moveCropCorner, type CropCorner } from '@/domain/crop';
import type { CropArea, ImageSize } from '@/domain/images';

/** How far a handle's touch target extends past the image. */
export const HANDLE_OVERHANG = MIN_TOUCH_SIZE / 2;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_FRACTION = 0.05;

interface CropHandleProps {
  corner: CropCorner;
  crop: CropArea;
  imageSize: ImageSize;
  gesture: PanGesture;
  /** Called when a screen reader adjusts the corner. */
  onChange: (crop: CropArea) => void;
}

export function CropHandle({ corner, crop, imageSize, gesture, onChange }: CropHandleProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const inward = INWARD_DIRECTIONS[corner];
  const left = (inward.x > 0 ? crop.x : crop.x + crop.width) * imageSize.width;
  const top = (inward.y > 0 ? crop.y : crop.y + crop.height) * imageSize.height;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'decrement' ? ACCESSIBILITY_STEP_FRACTION : -ACCESSIBILITY_STEP_FRACTION;
    onChange(moveCropCorner(crop, corner, { x: inward.x * step, y: inward.y * step }));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t(`pages.${corner}`)}
        aria-valuetext={t('pages.cropSize', {
          width: Math.round(crop.width * 100),
          height: Math.round(crop.height * 100),
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.touchTarget, { left, top }]}
      >
        <View style={[styles.handle, { backgroundColor: colors.onDark, borderColor: colors.brand }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { width: 22, height: 22, borderWidth: 4, borderRadius: RADIUS.pill },
});

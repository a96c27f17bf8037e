import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@/components/ui/theme';
import type { ImageSize } from '@/domain/images';
import type { BoundingBox } from '@/domain/parser/types';
import type { Recognition } from '@/redux/thunks/recognizeDraft';

const FIELD_NAMES = ['storeName', 'transactionDate', 'totalMinor'] as const;

function getRelativePosition(box: BoundingBox, imageSize: ImageSize): ViewStyle {
  return {
    left: `${(100 * box.x) / imageSize.width}%`,
    top: `${(100 * box.y) / imageSize.height}%`,
    width: `${(100 * box.width) / imageSize.width}%`,
    height: `${(100 * box.height) / imageSize.height}%`,
  };
}

export function FieldOutlines({ recognition: { parsed, imageSize } }: { recognition: Recognition }): ReactNode {
  const colors = useColors();
  const colorStyle = { borderColor: colors.brand, backgroundColor: colors.imageOutlineFill };
  return FIELD_NAMES.map((name) => {
    const box = parsed[name]?.boundingBox;
    if (!box) return null;
    return (
      <View
        key={name}
        testID={`${name}-outline`}
        style={[styles.outline, colorStyle, getRelativePosition(box, imageSize)]}
      />
    );
  });
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    boxSizing: 'content-box',
    margin: -2.5,
    padding: 1,
    borderWidth: 1.5,
    borderRadius: 3,
  },
});

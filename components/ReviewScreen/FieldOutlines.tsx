import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@/components/ui/theme';
import type { PageRegion, Recognition } from '@/domain/recognition';

const FIELD_NAMES = ['storeName', 'transactionDate', 'totalMinor'] as const;

function getRelativePosition({ box, imageSize }: PageRegion): ViewStyle {
  return {
    left: `${(100 * box.x) / imageSize.width}%`,
    top: `${(100 * box.y) / imageSize.height}%`,
    width: `${(100 * box.width) / imageSize.width}%`,
    height: `${(100 * box.height) / imageSize.height}%`,
  };
}

/** Outlines the values that were read from the page with `imageUri`. */
export function FieldOutlines({ recognition, imageUri }: { recognition: Recognition; imageUri?: string }): ReactNode {
  const colors = useColors();
  const colorStyle = { borderColor: colors.brand, backgroundColor: colors.imageOutlineFill };
  return FIELD_NAMES.map((name) => {
    const region = recognition[name]?.region;
    if (!region || region.imageUri !== imageUri) return null;
    return (
      <View key={name} testID={`${name}-outline`} style={[styles.outline, colorStyle, getRelativePosition(region)]} />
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

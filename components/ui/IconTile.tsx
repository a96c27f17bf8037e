import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ICON_TILE_SIZE, RADIUS, useColors, type ColorName } from './theme';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  background?: ColorName;
}

export function IconTile({ icon, color = 'primary', background = 'primarySoft' }: IconTileProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={color} size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});

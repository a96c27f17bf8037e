import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ICON_TILE_SIZE, SPACING } from './theme';

/** Aligns a separator with the label. */
export const RADIO_ROW_INSET = SPACING.md + ICON_TILE_SIZE + SPACING.md;

interface RadioRowProps {
  icon: IconName;
  label: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ icon, label, description, isSelected, onPress }: RadioRowProps): ReactNode {
  return (
    <HapticPressable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="rowTitle">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'primary' : 'textSecondary'} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
});

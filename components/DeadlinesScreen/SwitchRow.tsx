import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { RADIUS, SPACING, useColors } from '@/components/ui/theme';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onToggle: () => void;
}

/** The whole row is the switch, which gives it one accessible name and a full-width touch target. */
export function SwitchRow({ icon, label, isOn, onToggle }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <HapticPressable role="switch" aria-label={label} aria-checked={isOn} onPress={onToggle} style={styles.row}>
      <IconTile icon={icon} />
      <AppText variant="rowTitle" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, { backgroundColor: isOn ? colors.brand : colors.control }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onDark }, thumbStyle]} />
      </View>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  track: { padding: 2, paddingRight: 2 + THUMB_TRAVEL, borderRadius: RADIUS.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});

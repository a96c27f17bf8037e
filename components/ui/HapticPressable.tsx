import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface HapticPressableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

function addHapticFeedback(handler: () => void): () => void {
  return () => {
    // On Android, `selectionAsync` runs the vibrator for 50 ms and ignores the touch feedback setting.
    void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key) : selectionAsync());
    handler();
  };
}

export function HapticPressable({ onPress, onLongPress, style, ...props }: HapticPressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={addHapticFeedback(onPress)}
      onLongPress={onLongPress && addHapticFeedback(onLongPress)}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.55 },
});

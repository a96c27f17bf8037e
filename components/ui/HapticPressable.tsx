import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { useRef, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { setLastPressedRef } from '@/utils/screenReaderFocus';

interface HapticPressableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

function playHaptic(): void {
  // On Android, `selectionAsync` runs the vibrator for 50 ms and ignores the touch feedback setting.
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key) : selectionAsync());
}

export function HapticPressable({ onPress, onLongPress, style, ...props }: HapticPressableProps): ReactNode {
  const viewRef = useRef<View>(null);

  function runHandler(handler: () => void): void {
    playHaptic();
    setLastPressedRef(viewRef);
    handler();
  }

  return (
    <Pressable
      ref={viewRef}
      role="button"
      onPress={() => runHandler(onPress)}
      onLongPress={onLongPress && (() => runHandler(onLongPress))}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.55 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToastConfigParams } from 'react-native-toast-message';

import type { ToastAction } from '@/utils/toast';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { Icon, type IconName } from './Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme';

interface ToastBodyProps {
  toast: ToastConfigParams<{ action?: ToastAction }>;
  icon: IconName;
  onHeightChange: (height: number) => void;
}

export function ToastBody({ toast, icon, onHeightChange }: ToastBodyProps): ReactNode {
  const colors = useColors();
  const { action } = toast.props;
  const surfaceStyle = { backgroundColor: colors.toastBackground, borderColor: colors.border };

  function runAction(): void {
    toast.hide();
    action?.onPress();
  }

  return (
    <View
      testID="toast"
      aria-hidden={!toast.isVisible}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.toast, surfaceStyle, !toast.isVisible && styles.hidden]}
    >
      <Icon name={icon} color={toast.type === 'error' ? 'dangerOnDark' : 'successOnDark'} />
      <View style={styles.texts}>
        <AppText variant="chip" color="onDark">
          {toast.text1}
        </AppText>
        {Boolean(toast.text2) && (
          <AppText variant="caption" color="onDark">
            {toast.text2}
          </AppText>
        )}
      </View>
      {action && (
        <HapticPressable onPress={runAction} style={styles.action}>
          <AppText variant="rowTitle" color="successOnDark">
            {action.label}
          </AppText>
        </HapticPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 50,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  hidden: { pointerEvents: 'none' },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  action: { maxWidth: '45%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToastConfigParams } from 'react-native-toast-message';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getFloatingShadow, RADIUS, SPACING, useColors, type ColorName } from './theme';

interface ToastBodyProps {
  toast: ToastConfigParams<unknown>;
  icon: IconName;
  iconColor: ColorName;
}

export function ToastBody({ toast, icon, iconColor }: ToastBodyProps): ReactNode {
  const colors = useColors();
  const surfaceStyle = {
    backgroundColor: colors.toastBackground,
    borderColor: colors.border,
    boxShadow: getFloatingShadow(colors),
  };
  return (
    <View aria-hidden={!toast.isVisible} style={[styles.toast, surfaceStyle]}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <AppText color="onDark" style={styles.message}>
          {toast.text1}
        </AppText>
        {Boolean(toast.text2) && (
          <AppText variant="caption" color="onDark">
            {toast.text2}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 50,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  texts: { flex: 1 },
  message: { fontWeight: '500' },
});

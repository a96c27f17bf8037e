import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING, TONES, useColors, type Tone } from './theme';

export interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  /** A spinner is shown without it. */
  icon?: IconName;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'primary', icon, action }: BannerProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'primary' ? null : `${title ?? ''} ${message}`.trim());

  const banner = (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {icon ? <Icon name={icon} color={foreground} size={20} /> : <ActivityIndicator color={colors[foreground]} />}
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
        {action && (
          <AppText variant="label" color={foreground} style={styles.actionLabel}>
            {action.label}
          </AppText>
        )}
      </View>
    </View>
  );
  return action ? <HapticPressable onPress={action.onPress}>{banner}</HapticPressable> : banner;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  texts: { flex: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});

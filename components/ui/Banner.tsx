import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES, useColors, type Tone } from './theme';

export interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  /** A spinner is shown without it. */
  icon?: IconName;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
  /** Adds a close button, whose accessible name is `label`. */
  dismiss?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'primary', icon, action, dismiss }: BannerProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'primary' ? null : `${title ?? ''} ${message}`.trim());

  const content = (
    <>
      {icon ? <Icon name={icon} color={foreground} size={20} /> : <ActivityIndicator color={colors[foreground]} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText variant="label" color={foreground}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        </View>
        {action && (
          <AppText variant="label" color={foreground} style={styles.actionLabel}>
            {action.label}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {action ? (
        <HapticPressable onPress={action.onPress} style={styles.content}>
          {content}
        </HapticPressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {dismiss && <IconButton icon="close" iconSize={18} color={foreground} {...dismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.input },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  // The action is beside a short message, and under a long one.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  texts: { flexShrink: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});

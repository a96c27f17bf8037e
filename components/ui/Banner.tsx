import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES, useColors, type Tone } from './theme';

interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  /** A spinner is shown without it. */
  icon?: IconName;
  /** Makes the whole banner a button. With `secondaryAction`, each is a button of its own. */
  action?: BannerAction;
  secondaryAction?: BannerAction;
  /** Adds a close button, whose accessible name is `label`. */
  dismiss?: BannerAction;
}

export function Banner(props: BannerProps): ReactNode {
  const { message, title, tone = 'primary', icon, action, secondaryAction, dismiss } = props;
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'primary' ? null : `${title ?? ''} ${message}`.trim());

  function renderLabel({ label }: BannerAction): ReactNode {
    return (
      <AppText variant="label" color={foreground} style={styles.actionLabel}>
        {label}
      </AppText>
    );
  }

  function renderButton(buttonAction: BannerAction): ReactNode {
    return (
      <HapticPressable onPress={buttonAction.onPress} style={styles.button}>
        {renderLabel(buttonAction)}
      </HapticPressable>
    );
  }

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
        {secondaryAction ? (
          <View style={styles.buttons}>
            {action && renderButton(action)}
            {renderButton(secondaryAction)}
          </View>
        ) : (
          action && renderLabel(action)
        )}
      </View>
    </>
  );

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {action && !secondaryAction ? (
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
  buttons: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, marginBottom: -SPACING.sm },
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});

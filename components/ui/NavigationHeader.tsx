import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { OverlayTitle } from './OverlayTitle';
import { MAX_BAR_FONT_SCALE, SPACING } from './theme';

export interface NavigationHeaderProps {
  title?: string;
  subtitle?: string;
  /** When set, a close button with this accessible name replaces the back button. */
  closeLabel?: string;
  onBack?: () => void;
  action?: { label: string; onPress: () => void };
}

export function NavigationHeader({ title, subtitle, closeLabel, onBack, action }: NavigationHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={closeLabel ? 'close' : 'chevron-left'}
          iconSize={26}
          label={closeLabel ?? t('common.back')}
          onPress={onBack ?? router.back}
          style={styles.backButton}
        />
      </View>
      <View style={styles.titles}>
        {title !== undefined && (
          <OverlayTitle
            variant="rowTitle"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </OverlayTitle>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{action && <Button variant="link" {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center' },
  side: { minWidth: 64 },
  backButton: { marginLeft: SPACING.sm },
  titles: { flex: 1, alignItems: 'center', paddingVertical: SPACING.md },
});

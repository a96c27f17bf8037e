import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/components/ui/theme';
import { useCapture } from '@/hooks/useCapture';

export function ImportSourceButton({ source, icon }: { source: 'photos' | 'files'; icon: IconName }): ReactNode {
  const { t } = useTranslation();
  const { startCapture } = useCapture();
  const label = t(`capture.${source}`);
  const hint = t(`capture.${source}Hint`);
  return (
    <HapticPressable
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => startCapture(source)}
      style={styles.button}
    >
      <Card style={styles.card}>
        <IconTile icon={icon} />
        <AppText variant="rowTitle" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      </Card>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  card: { flexGrow: 1, padding: SPACING.lg, paddingRight: SPACING.xs },
  label: { marginTop: SPACING.sm },
});

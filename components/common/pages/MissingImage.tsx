import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/components/ui/theme';
import type { ImageSize } from '@/domain/images';

export function MissingImage({ size }: { size: ImageSize }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.placeholder, size]}>
      <Icon name="image-off-outline" color="onDark" size={40} />
      <AppText color="onDark" isCentered>
        {t('pages.missingImage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
});

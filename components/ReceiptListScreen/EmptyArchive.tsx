import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { useIsCompactHeight } from '@/components/ui/layout';
import { TabScrollView } from '@/components/ui/TabScrollView';
import { SPACING } from '@/components/ui/theme';
import { useCapture } from '@/hooks/useCapture';

import { ArchiveNotices } from './ArchiveNotices';
import { ListTitle } from './ListTitle';

export function EmptyArchive(): ReactNode {
  const { t } = useTranslation();
  const { openCaptureSheet, startCapture } = useCapture();
  const size = useIsCompactHeight() ? 88 : 220;
  const illustration = (
    <Image
      source={require('@/assets/empty-receipts.png')}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );

  return (
    <>
      <ListTitle canSelect={false} />
      <TabScrollView>
        <ArchiveNotices />
        <EmptyState illustration={illustration} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
          <Button icon="line-scan" label={t('capture.scan')} onPress={() => startCapture('scanner')} />
          <Button
            variant="secondary"
            icon="image-outline"
            label={t('list.import')}
            onPress={() => openCaptureSheet('importSources')}
          />
          <Button
            variant="link"
            icon="archive-arrow-up-outline"
            label={t('restore.open')}
            onPress={() => router.navigate('/restore')}
          />
          <View style={styles.privacyNote}>
            <Icon name="lock-outline" color="textSecondary" size={15} />
            <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
              {t('list.privacyNote')}
            </AppText>
          </View>
        </EmptyState>
      </TabScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  privacyText: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImagePanel } from '@/components/common/ImagePanel';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/components/ui/theme';

import { FieldOutlines } from './FieldOutlines';
import type { DraftScan } from './useDraftScan';

export function DraftImage({ scan, onRotate }: { scan: DraftScan; onRotate: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <ImagePanel key={scan.imageVersion} uri={scan.imageUri}>
        {scan.recognition && <FieldOutlines recognition={scan.recognition} />}
      </ImagePanel>
      <IconButton
        icon="rotate-right"
        label={t('review.rotate')}
        color="onDark"
        background="scrim"
        onPress={onRotate}
        style={styles.rotateButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rotateButton: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm },
});

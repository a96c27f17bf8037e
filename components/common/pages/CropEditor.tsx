import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { SPACING } from '@/components/ui/theme';
import { ToastSpacer } from '@/components/ui/ToastSpacer';
import { IDENTITY_EDIT, isIdentityEdit, rotateEdit, type ImageEdit } from '@/domain/crop';
import { fitImageSize } from '@/domain/pageLayout';
import type { Page } from '@/domain/records';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePageImages } from '@/hooks/usePageImages';

import { CropFrame } from './CropFrame';
import { HANDLE_OVERHANG } from './CropHandle';
import { PageImage } from './PageImage';

interface CropEditorProps {
  page: Page;
  isSaving: boolean;
  onSave: (page: Page, edit: ImageEdit) => void;
  onClose: () => void;
}

export function CropEditor({ page, isSaving, onSave, onClose }: CropEditorProps): ReactNode {
  const { t } = useTranslation();
  const image = usePageImages()(page);
  const [edit, setEdit] = useState(IDENTITY_EDIT);
  const [{ width, height }, handleLayout] = useLayoutSize(useWindowDimensions());

  const isSideways = edit.rotationDegrees % 180 !== 0;
  const availableSize = { width: width - 2 * HANDLE_OVERHANG, height: height - 2 * HANDLE_OVERHANG };
  const rotatedSize = fitImageSize(isSideways ? 1 / image.aspectRatio : image.aspectRatio, availableSize);
  const unrotatedSize = isSideways ? { width: rotatedSize.height, height: rotatedSize.width } : rotatedSize;

  return (
    <>
      <NavigationHeader
        title={t('pages.crop')}
        closeLabel={t('common.cancel')}
        onBack={onClose}
        action={{ label: t('pages.reset'), onPress: () => setEdit(IDENTITY_EDIT) }}
      />
      <View onLayout={handleLayout} style={styles.canvas}>
        <View style={image.status !== 'loaded' && styles.transparent}>
          <CropFrame crop={edit.crop} imageSize={rotatedSize} onChange={(crop) => setEdit({ ...edit, crop })}>
            <View style={{ transform: [{ rotate: `${edit.rotationDegrees}deg` }] }}>
              <PageImage image={image} size={unrotatedSize} />
            </View>
          </CropFrame>
        </View>
      </View>
      <View style={styles.footer}>
        <ToastSpacer />
        <ButtonRow
          secondary={
            <Button
              variant="secondary"
              icon="rotate-right"
              label={t('pages.rotate')}
              onPress={() => setEdit(rotateEdit)}
            />
          }
          primary={
            <Button
              label={t('common.done')}
              isBusy={isSaving}
              onPress={isIdentityEdit(edit) ? onClose : () => onSave(page, edit)}
            />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the handles away from the screen's edges, where Android's back gesture starts.
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: SPACING.lg, overflow: 'hidden' },
  transparent: { opacity: 0 },
  footer: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});

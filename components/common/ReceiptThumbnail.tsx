import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RADIUS, useColors } from '@/components/ui/theme';
import { useServices } from '@/hooks/useServices';

export const THUMBNAIL_WIDTH = 44;

export function ReceiptThumbnail({ path }: { path: string | null }): ReactNode {
  const colors = useColors();
  const { imageStorage } = useServices();
  // The path rather than a flag, because the list recycles this component for other receipts.
  const [failedPath, setFailedPath] = useState<string | null>(null);

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceMuted, borderColor: colors.border }]}>
      {path === null || failedPath === path ? (
        <Icon name="image-off-outline" color="textSecondary" size={20} />
      ) : (
        <Image
          source={imageStorage.resolveUri(path)}
          recyclingKey={path}
          cachePolicy="memory"
          contentPosition="top"
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_WIDTH,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tag,
    borderWidth: 1,
    overflow: 'hidden',
  },
});

import { Image } from 'expo-image';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RADIUS, useColors } from '@/components/ui/theme';
import { useServices } from '@/hooks/useServices';

export const THUMBNAIL_WIDTH = 44;

interface ThumbnailProps {
  /** Null for an entry that was typed in without an image. */
  path: string | null;
  /** Drawn over the image. */
  children?: ReactNode;
}

export function Thumbnail({ path, children }: ThumbnailProps): ReactNode {
  const colors = useColors();
  const { imageStorage } = useServices();
  const navigation = use(NavigationContext);
  // The path rather than a flag, because the list recycles this component for other receipts.
  const [failedPath, setFailedPath] = useState<string>();
  const isMissing = failedPath === path;

  // A restore on another screen can bring the file back without changing its record.
  useEffect(
    () => (failedPath ? navigation?.addListener('focus', () => setFailedPath(undefined)) : undefined),
    [failedPath, navigation],
  );

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceMuted, borderColor: colors.border }]}>
      {path === null || isMissing ? (
        <Icon name={isMissing ? 'image-off-outline' : 'pencil-outline'} color="textSecondary" size={20} />
      ) : (
        <Image
          testID="thumbnail-image"
          source={imageStorage.resolveUri(path)}
          recyclingKey={path}
          cachePolicy="memory"
          contentPosition="top"
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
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

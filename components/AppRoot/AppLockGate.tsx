import { useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { BehindAppLockContext } from '@/hooks/useIsBehindAppLock';
import { setAnnouncementsMuted } from '@/utils/announceMessage';

import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';

/** Mounts `children` at the first unlock. Later it only covers them, so that a form keeps its values. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const status = useAppLock();
  const isOpen = status === 'open';
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);

  useLayoutEffect(() => {
    setAnnouncementsMuted(!isOpen);
    return () => setAnnouncementsMuted(false);
  }, [isOpen]);

  return (
    <>
      {/* A flattened view would be created when `aria-hidden` changes, which re-attaches every native screen. */}
      <View collapsable={false} aria-hidden={!isOpen} style={styles.screens}>
        <BehindAppLockContext value={!isOpen}>{hasOpened && children}</BehindAppLockContext>
      </View>
      {!isOpen && (
        <View style={StyleSheet.absoluteFill}>
          <Screen>{status === 'locked' && <LockScreen />}</Screen>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useOverlayActions, type OverlayContent } from './overlayContexts';

interface OverlayProps extends OverlayContent {
  isOpen: boolean;
}

/**
 * Renders `children` in the `OverlayHost` while `isOpen`, and calls `onClose` when its screen is left or covered.
 *
 * `children` receive the host's contexts, not the screen's, and receive new props one commit late. A text input's
 * state must therefore be held inside `children`: a late `value` interrupts Japanese and Chinese composition.
 */
export function Overlay({ isOpen, ...content }: OverlayProps): null {
  const ownerId = useId();
  const { showLayer, closeLayer } = useOverlayActions();
  const isFocused = useIsFocused();
  const isVisible = isOpen && isFocused;

  useLayoutEffect(() => {
    if (isVisible) showLayer(ownerId, content);
  });

  useLayoutEffect(() => {
    if (!isVisible) return undefined;
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      closeLayer(ownerId);
    };
  }, [closeLayer, isVisible, ownerId]);

  const handleBlur = useEffectEvent(() => {
    if (isOpen) content.onClose();
  });
  useEffect(() => {
    if (!isFocused) handleBlur();
  }, [isFocused]);

  return null;
}

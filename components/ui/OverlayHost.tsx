import { nanoid } from '@reduxjs/toolkit';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLastPressedRef, moveScreenReaderFocus, type ViewRef } from '@/utils/screenReaderFocus';

import {
  HasFormOverlayContext,
  OverlayActionsContext,
  type OverlayActions,
  type OverlayContent,
} from './overlayContexts';
import { OverlayLayer } from './OverlayLayer';
import { ToastHost } from './ToastHost';

interface Layer {
  key: string;
  /** Null once the layer is closed. It keeps its last `content` until its exit animation ends. */
  ownerId: string | null;
  content: OverlayContent;
  /** The control that the screen reader's focus returns to. */
  openerRef: ViewRef;
}

function upsertLayer(layers: Layer[], newLayer: Layer): Layer[] {
  const openLayer = layers.find((layer) => layer.ownerId === newLayer.ownerId);
  if (openLayer) return layers.map((layer) => (layer === openLayer ? { ...layer, content: newLayer.content } : layer));
  // A layer that replaces a closing one was opened by a control that is about to be unmounted.
  const { openerRef } = layers.find((layer) => layer.ownerId === null) ?? newLayer;
  return [...layers, { ...newLayer, openerRef }];
}

/** Draws each open `Overlay` above `children`, in the order of opening. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [layers, setLayers] = useState<Layer[]>([]);
  const topLayer = layers.findLast((layer) => layer.ownerId !== null);
  const hasFormOverlay = layers.some((layer) => layer.ownerId !== null && layer.content.isForm);

  const actions = useMemo<OverlayActions>(
    () => ({
      showLayer: (ownerId, content) => {
        const layer = { key: nanoid(), ownerId, content, openerRef: getLastPressedRef() };
        setLayers((current) => upsertLayer(current, layer));
      },
      closeLayer: (ownerId) =>
        setLayers((current) =>
          current.map((layer) => (layer.ownerId === ownerId ? { ...layer, ownerId: null } : layer)),
        ),
    }),
    [],
  );

  function removeLayer({ key, openerRef }: Layer): void {
    if (key === layers.at(-1)?.key) moveScreenReaderFocus(openerRef.current);
    setLayers((current) => current.filter((layer) => layer.key !== key));
  }

  return (
    <OverlayActionsContext value={actions}>
      <ToastHost isAtTop={topLayer !== undefined && topLayer.content.variant !== 'fullScreen'}>
        {/* A flattened view would be created when `aria-hidden` changes, which re-attaches every native screen. */}
        <View collapsable={false} aria-hidden={topLayer !== undefined} style={styles.screens}>
          <HasFormOverlayContext value={hasFormOverlay}>{children}</HasFormOverlayContext>
        </View>
        {layers.map((layer) => (
          <OverlayLayer
            key={layer.key}
            {...layer.content}
            isOpen={layer.ownerId !== null}
            isTop={layer === topLayer}
            onExited={() => removeLayer(layer)}
          />
        ))}
      </ToastHost>
    </OverlayActionsContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

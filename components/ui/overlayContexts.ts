import { createContext, use, type ReactNode, type Ref } from 'react';
import type { Text } from 'react-native';

export interface OverlayContent {
  variant: 'sheet' | 'dialog' | 'fullScreen';
  /** Called for a tap outside, Android's back and the screen reader's escape gesture. */
  onClose: () => void;
  /** True when closing the layer can discard input or cancel a running task. */
  isForm?: boolean;
  children: ReactNode;
}

export interface OverlayActions {
  /** Replaces the content of the open layer of `ownerId`, or opens a layer above all others. */
  showLayer: (ownerId: string, content: OverlayContent) => void;
  closeLayer: (ownerId: string) => void;
}

export const OverlayActionsContext = createContext<OverlayActions | null>(null);

/** True while a layer with `isForm` is open. */
export const HasFormOverlayContext = createContext(false);

export const OverlayTitleRefContext = createContext<Ref<Text>>(null);

export function useOverlayActions(): OverlayActions {
  const actions = use(OverlayActionsContext);
  if (!actions) throw new Error('useOverlayActions requires an OverlayHost');
  return actions;
}

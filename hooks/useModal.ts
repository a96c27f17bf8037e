import { useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

export interface ModalController {
  isOpen: boolean;
  open: () => void;
  /** Resolves when another modal or a system picker can be presented. */
  close: () => Promise<void>;
  handleDismiss: () => void;
}

export function useModal(): ModalController {
  const [isOpen, setIsOpen] = useState(false);
  const isPresentedRef = useRef(false);
  const dismissListenersRef = useRef<(() => void)[]>([]);

  function openModal(): void {
    Keyboard.dismiss();
    isPresentedRef.current = true;
    setIsOpen(true);
  }

  function closeModal(): Promise<void> {
    setIsOpen(false);
    // iOS ignores a presentation during a dismissal. Android has no such limit, and never calls `onDismiss`.
    if (Platform.OS !== 'ios' || !isPresentedRef.current) return Promise.resolve();
    return new Promise((resolve) => dismissListenersRef.current.push(resolve));
  }

  function handleDismiss(): void {
    isPresentedRef.current = false;
    for (const listener of dismissListenersRef.current.splice(0)) listener();
  }

  return { isOpen, open: openModal, close: closeModal, handleDismiss };
}

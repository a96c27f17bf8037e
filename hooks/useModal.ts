import { useState } from 'react';

export interface ModalController {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** Holds the state of a sheet or a full-screen overlay. */
export function useModal(): ModalController {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}

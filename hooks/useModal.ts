import { useState } from 'react';

export interface ModalController {
  isOpen: boolean;
  openModal: () => void;
  closeModal: () => void;
}

/** Holds the state of a sheet or a full-screen overlay. */
export function useModal(): ModalController {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, openModal: () => setIsOpen(true), closeModal: () => setIsOpen(false) };
}

import { createContext, use } from 'react';

export interface DialogOptions {
  title: string;
  message: string | { heading: string; text: string }[];
  /** Without it, the dialog only informs and has one button. */
  confirmLabel?: string;
  isDestructive?: boolean;
  /** A destructive third choice. */
  alternativeLabel?: string;
  cancelLabel?: string;
}

export type DialogChoice = 'confirm' | 'alternative' | 'cancel';

type ShowDialog = (options: DialogOptions) => Promise<DialogChoice>;

export const DialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
  const showDialog = use(DialogContext);
  if (!showDialog) throw new Error('useDialog requires an OverlayProvider');
  return showDialog;
}

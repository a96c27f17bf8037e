import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import type { DialogChoice, DialogOptions } from '@/hooks/useDialog';

import { Dialog } from './Dialog';
import { Overlay } from './Overlay';

export interface DialogRequest extends DialogOptions {
  resolve: (choice: DialogChoice) => void;
}

export function DialogOverlay({ request, onClosed }: { request: DialogRequest; onClosed: () => void }): ReactNode {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  // A question belongs to the screen that asked it. A notice stays until it is read.
  const isObsolete = request.confirmLabel !== undefined && pathname !== initialPathname;

  useEffect(() => {
    if (isObsolete) onClosed();
  }, [isObsolete, onClosed]);

  // The caller of a replaced or obsolete `request` would otherwise await it forever.
  useEffect(() => () => request.resolve('cancel'), [request]);

  function handleChoice(choice: DialogChoice): void {
    request.resolve(choice);
    onClosed();
  }

  return (
    <Overlay variant="dialog" isOpen onClose={() => handleChoice('cancel')}>
      <Dialog options={request} onChoose={handleChoice} />
    </Overlay>
  );
}

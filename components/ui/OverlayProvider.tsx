import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';

import { DialogContext, type DialogChoice, type DialogOptions } from '@/hooks/useDialog';

import { DialogOverlay, type DialogRequest } from './DialogOverlay';
import { OverlayHost } from './OverlayHost';

function getDialogKey({ title, message }: DialogOptions): string {
  return JSON.stringify([title, message]);
}

/** Stacks, from the bottom: `children`, the sheets and dialogs, and the toasts. */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [requests, setRequests] = useState<DialogRequest[]>([]);

  // A request replaces an open one with the same text, as after a double tap.
  const showDialog = useCallback(
    (options: DialogOptions) =>
      new Promise<DialogChoice>((resolve) =>
        setRequests((current) => [
          ...current.filter((request) => getDialogKey(request) !== getDialogKey(options)),
          { ...options, resolve },
        ]),
      ),
    [],
  );

  function removeRequest(request: DialogRequest): void {
    setRequests((current) => current.filter((openRequest) => openRequest !== request));
  }

  return (
    <DialogContext value={showDialog}>
      <OverlayHost>
        {children}
        {requests.map((request) => (
          <DialogOverlay key={getDialogKey(request)} request={request} onClosed={() => removeRequest(request)} />
        ))}
      </OverlayHost>
    </DialogContext>
  );
}

import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { DialogContext, type DialogChoice, type DialogOptions } from '@/hooks/useDialog';
import { useModal } from '@/hooks/useModal';

import { Dialog } from './Dialog';
import { Overlay } from './Overlay';

interface DialogRequest {
  options: DialogOptions;
  resolve: (choice: DialogChoice) => void;
}

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const modal = useModal();
  const [request, setRequest] = useState<DialogRequest | null>(null);

  // The caller of a replaced `request` would otherwise await it forever.
  useEffect(() => () => request?.resolve('cancel'), [request]);

  function showDialog(options: DialogOptions): Promise<DialogChoice> {
    modal.open();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }

  async function handleChoice(choice: DialogChoice): Promise<void> {
    await modal.close();
    request?.resolve(choice);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      <Overlay modal={modal} onRequestClose={() => handleChoice('cancel')}>
        {request && <Dialog options={request.options} onChoose={handleChoice} />}
      </Overlay>
    </DialogContext>
  );
}

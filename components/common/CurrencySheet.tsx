import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { ModalController } from '@/hooks/useModal';

import { CurrencyList, type CurrencyListProps } from './CurrencyList';

interface CurrencySheetProps extends CurrencyListProps {
  modal: ModalController;
  title: string;
}

export function CurrencySheet({ modal, title, value, onChange }: CurrencySheetProps): ReactNode {
  function chooseCurrency(currency: string): void {
    onChange(currency);
    modal.closeModal();
  }

  return (
    <Sheet modal={modal} title={title} isScrollable={false}>
      <CurrencyList value={value} onChange={chooseCurrency} />
    </Sheet>
  );
}

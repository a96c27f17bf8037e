import type { ReactNode } from 'react';

import type { CalendarDate } from '@/domain/records';
import type { ModalController } from '@/hooks/useModal';

import { Button } from './Button';
import { Calendar } from './Calendar';
import { Sheet } from './Sheet';

interface DatePickerSheetProps {
  modal: ModalController;
  title: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
  /** The label of the button that removes the date. Without it there is no such button. */
  clearLabel?: string;
}

export function DatePickerSheet({ modal, title, value, onChange, clearLabel }: DatePickerSheetProps): ReactNode {
  function chooseDate(date: CalendarDate | null): void {
    onChange(date);
    modal.close();
  }

  return (
    <Sheet modal={modal} title={title}>
      <Calendar value={value} onChange={chooseDate} />
      {clearLabel !== undefined && <Button variant="link" label={clearLabel} onPress={() => chooseDate(null)} />}
    </Sheet>
  );
}

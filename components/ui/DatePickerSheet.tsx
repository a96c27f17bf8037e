import type { ReactNode } from 'react';

import type { CalendarDate } from '@/domain/records';
import type { ModalController } from '@/hooks/useModal';

import { Button } from './Button';
import { Calendar, type CalendarProps } from './Calendar';
import { Sheet } from './Sheet';

interface DatePickerSheetProps extends CalendarProps {
  modal: ModalController;
  title: string;
  onChange: (date: CalendarDate | null) => void;
  /** The label of the button that removes the date. Without it there is no such button. */
  clearLabel?: string;
  /** Rendered above the calendar. `chooseDate` also closes the sheet. */
  renderShortcuts?: (chooseDate: (date: CalendarDate) => void) => ReactNode;
}

export function DatePickerSheet(props: DatePickerSheetProps): ReactNode {
  const { modal, title, onChange, clearLabel, renderShortcuts, ...calendarProps } = props;

  function chooseDate(date: CalendarDate | null): void {
    onChange(date);
    modal.closeModal();
  }

  return (
    <Sheet modal={modal} title={title}>
      {renderShortcuts?.(chooseDate)}
      <Calendar {...calendarProps} onChange={chooseDate} />
      {clearLabel !== undefined && <Button variant="link" label={clearLabel} onPress={() => chooseDate(null)} />}
    </Sheet>
  );
}

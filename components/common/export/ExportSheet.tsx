import type { ReactNode } from 'react';

import { ExportForm, type ExportFormProps } from './ExportForm';

/** Closing the sheet unmounts the form, which resets its choices and cancels a running export. */
export function ExportSheet(props: ExportFormProps): ReactNode {
  return props.modal.isOpen && <ExportForm {...props} />;
}

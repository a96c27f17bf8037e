import { advanceTime, pressButton, pressControl } from './events';

const MAX_PICKER_DISMISSAL_MILLISECONDS = 1000;

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Opens Review when the capture succeeds. */
export async function captureFrom(sourceLabel: 'Scan' | 'Photos' | 'Files'): Promise<void> {
  await pressButton('Add a receipt');
  await pressButton(sourceLabel);
  await advanceTime(MAX_PICKER_DISMISSAL_MILLISECONDS);
}

export async function exportAllAsCsv(): Promise<void> {
  await openTab('Settings');
  await pressButton('Export CSV');
  await pressButton('Export');
}

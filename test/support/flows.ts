import { advanceTime, pressButton, pressControl } from './events';

const MAX_PICKER_DISMISSAL_MILLISECONDS = 1000;

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Presses a button that opens a system picker, and waits until that picker is dismissed. */
export async function runPicker(buttonName: string): Promise<void> {
  await pressButton(buttonName);
  await advanceTime(MAX_PICKER_DISMISSAL_MILLISECONDS);
}

/** Opens Review when the capture succeeds. */
export async function captureFrom(sourceLabel: 'Scan' | 'Photos' | 'Files'): Promise<void> {
  await pressButton('Add a receipt');
  await runPicker(sourceLabel);
}

export async function exportAllAsCsv(): Promise<void> {
  await openTab('Settings');
  await pressButton('Export CSV');
  await pressButton('Export');
}

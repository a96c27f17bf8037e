import { pressButton, pressControl } from './events';

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Opens Review when the capture succeeds. */
export async function captureFrom(sourceLabel: 'Scan' | 'Photos' | 'Files'): Promise<void> {
  await pressButton('Add a receipt');
  await pressButton(sourceLabel);
}

export async function exportAllAsCsv(): Promise<void> {
  await openTab('Settings');
  await pressButton('Export CSV');
  await pressButton('Export');
}

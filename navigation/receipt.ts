import { router } from 'expo-router';

export function openReceipt(receiptId: string): void {
  // A singular route is pushed once, also on a double tap.
  router.push(`/receipt/${receiptId}`, { dangerouslySingular: true });
}

import { router } from 'expo-router';

export function openReceipt(receiptId: string): void {
  router.push(`/receipt/${receiptId}`);
}

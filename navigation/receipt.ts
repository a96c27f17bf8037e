import { router } from 'expo-router';

interface ReceiptScreen {
  receiptId: string;
  /** Returns how many screens of the stack are above this one. */
  getDepth: () => number;
}

const mountedScreens = new Set<ReceiptScreen>();

/** Makes `screen` a destination of `openReceipt`, until the returned function is called. */
export function registerReceiptScreen(screen: ReceiptScreen): () => void {
  mountedScreens.add(screen);
  return () => void mountedScreens.delete(screen);
}

/**
 * Goes back to the receipt if it is in the stack already, so that a second form never opens above a stale one.
 * A form with changes asks before it is closed.
 */
export function openReceipt(receiptId: string): void {
  const depth = [...mountedScreens].find((screen) => screen.receiptId === receiptId)?.getDepth();
  // A singular route is pushed once, also on a double tap.
  if (depth === undefined) router.push(`/receipt/${receiptId}`, { dangerouslySingular: true });
  else if (depth > 0) router.dismiss(depth);
}

const PHONE_NUMBER_PATTERN = /\b0\d{1,3}-\d{2,4}-\d{4}\b|\(\d{3}\) ?\d{3}-\d{4}\b/;

/** Returns the digits of the shop's phone number in `receiptText`. */
export function findShopPhoneNumber(receiptText: string): string | null {
  return PHONE_NUMBER_PATTERN.exec(receiptText)?.[0].replace(/\D/g, '') ?? null;
}

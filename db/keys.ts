export const SETTINGS_KEY = 'settings';
export const ENTITLEMENT_KEY = 'entitlement';
export const TAGS_KEY = 'tags';
export const DRAFTS_KEY = 'drafts';
export const DAMAGE_REPORTS_KEY = 'damageReports';

/** Returns the key of the shard that holds `receiptId`, chosen by its first two hex digits. */
export function getShardKey(receiptId: string): string {
  return `receipts.${receiptId.slice(0, 2)}`;
}

/** Returns the digits that start the id of each receipt under `shardKey`. */
export function getShardIdPrefix(shardKey: string): string {
  return shardKey.slice(-2);
}

export const SHARD_KEYS = Array.from({ length: 256 }, (_, index) => getShardKey(index.toString(16).padStart(2, '0')));

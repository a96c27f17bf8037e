import type { Entitlement, Receipt, Settings, Tag } from '@/domain/records';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { ENTITLEMENT_KEY, SETTINGS_KEY, TAGS_KEY } from './keys';

export function writeShard(storage: KeyValueStorage, shardKey: string, receipts: Receipt[]): Promise<void> {
  return storage.setItem(shardKey, JSON.stringify(receipts));
}

export function writeTags(storage: KeyValueStorage, tags: Tag[]): Promise<void> {
  return storage.setItem(TAGS_KEY, JSON.stringify(tags));
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

export function writeEntitlement(storage: KeyValueStorage, entitlement: Entitlement): Promise<void> {
  return storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}

// Each is dispatched after its value is on disk.
import { createAction } from '@reduxjs/toolkit';

import type { Shards } from '@/db/shards';
import type { Draft, Entitlement, Settings, Tag } from '@/domain/records';

export const replaceShards = createAction<Shards>('receipts/replaceShards');
export const replaceTags = createAction<Tag[]>('tags/replace');
export const replaceDrafts = createAction<Draft[]>('drafts/replace');
export const replaceSettings = createAction<Settings>('settings/replace');
export const replaceEntitlement = createAction<Entitlement>('entitlement/replace');
export const clearDamageReports = createAction('damage/clearReports');
export const clearDamagedValues = createAction('damage/clearDamagedValues');

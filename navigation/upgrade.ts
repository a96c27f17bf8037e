import { router } from 'expo-router';

const UPGRADE_REASONS = ['limit', 'deadlines', 'restore', 'settings'] as const;

export type UpgradeReason = (typeof UPGRADE_REASONS)[number];

export function parseUpgradeReason(text: string | undefined): UpgradeReason {
  return UPGRADE_REASONS.find((reason) => reason === text) ?? 'settings';
}

export function openUpgrade(reason: UpgradeReason): void {
  router.navigate({ pathname: '/upgrade', params: { reason } });
}

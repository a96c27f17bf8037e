import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { parseUpgradeReason } from '@/components/UpgradeScreen/upgradeReason';
import { UpgradeScreen } from '@/components/UpgradeScreen/UpgradeScreen';

export default function UpgradeRoute(): ReactNode {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <UpgradeScreen reason={parseUpgradeReason(reason)} onUpgraded={router.back} />;
}

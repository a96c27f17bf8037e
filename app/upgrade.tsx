import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UpgradeScreen } from '@/components/UpgradeScreen/UpgradeScreen';
import { parseUpgradeReason } from '@/navigation/upgrade';

export default function UpgradeRoute(): ReactNode {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <UpgradeScreen reason={parseUpgradeReason(reason)} onUpgraded={router.back} />;
}

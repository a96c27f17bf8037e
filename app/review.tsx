import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReviewScreen } from '@/components/ReviewScreen/ReviewScreen';

export default function ReviewRoute(): ReactNode {
  const { ids } = useLocalSearchParams<{ ids?: string }>();
  return <ReviewScreen requestedIds={ids?.split(',')} />;
}

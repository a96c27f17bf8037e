import { useState, type ReactNode } from 'react';

import { DeadlinesScreen } from '@/components/DeadlinesScreen/DeadlinesScreen';
import { ReceiptRoute } from '@/components/ReceiptDetailScreen/ReceiptRoute';
import { UpgradeScreen } from '@/components/UpgradeScreen/UpgradeScreen';
import { useAppSelector } from '@/hooks/useRedux';
import { selectIsPro } from '@/redux/selectors/entitlement';

export default function DeadlinesRoute(): ReactNode {
  const isPro = useAppSelector(selectIsPro);
  // A refund while the form is open leaves it on screen, and `saveDeadlines` refuses the save.
  const [isFormShown, setIsFormShown] = useState(isPro);

  if (isFormShown) return <ReceiptRoute screen={DeadlinesScreen} />;
  return <UpgradeScreen reason="deadlines" onUpgraded={() => setIsFormShown(true)} />;
}

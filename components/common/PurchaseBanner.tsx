import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { formatPurchaseNotice, type PurchaseNotice } from '@/utils/purchaseText';

export function PurchaseBanner({ notice }: { notice: PurchaseNotice }): ReactNode {
  const { t } = useTranslation();
  const texts = formatPurchaseNotice(t, notice);
  if ('error' in notice && notice.type !== 'activationFailed') {
    return <Banner tone="danger" icon="alert-circle-outline" {...texts} />;
  }
  return (
    <Banner tone="warning" icon={notice.type === 'pending' ? 'clock-outline' : 'information-outline'} {...texts} />
  );
}

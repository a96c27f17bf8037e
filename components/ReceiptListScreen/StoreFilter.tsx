import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/common/filter/FilterChip';
import { Sheet } from '@/components/ui/Sheet';
import { useModal } from '@/hooks/useModal';

import { StoreList, type StoreListProps } from './StoreList';

export function StoreFilter({ storeName, onChange }: StoreListProps): ReactNode {
  const { t } = useTranslation();
  const modal = useModal();

  function chooseStore(chosenName: string | null): void {
    onChange(chosenName);
    modal.closeModal();
  }

  return (
    <>
      <FilterChip
        name={t('filter.store')}
        description={storeName === '' ? t('receipt.noStoreName') : storeName}
        onPress={modal.openModal}
      />
      <Sheet modal={modal} title={t('filter.store')} isScrollable={false}>
        <StoreList storeName={storeName} onChange={chooseStore} />
      </Sheet>
    </>
  );
}

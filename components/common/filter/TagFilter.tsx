import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { getTagNames } from '@/domain/tags';
import { useModal } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTags } from '@/redux/selectors/tags';

import { FilterChip } from './FilterChip';
import { TagFilterOptions, type TagFilterProps } from './TagFilterOptions';

export function TagFilter({ value, onChange }: TagFilterProps): ReactNode {
  const { t } = useTranslation();
  const modal = useModal();
  const tagNames = getTagNames(value.tagIds, useAppSelector(selectTags));
  const [firstName = null, ...furtherNames] = value.includesUntagged ? [...tagNames, t('filter.noTag')] : tagNames;

  return (
    <>
      <FilterChip
        name={t('filter.tags')}
        description={furtherNames.length > 0 ? `${firstName} +${furtherNames.length}` : firstName}
        onPress={modal.openModal}
      />
      <Sheet
        modal={modal}
        title={t('filter.tags')}
        subtitle={t('filter.tagsHint')}
        footer={<Button label={t('common.done')} onPress={modal.closeModal} />}
      >
        <TagFilterOptions value={value} onChange={onChange} />
      </Sheet>
    </>
  );
}

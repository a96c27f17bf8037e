import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TagChip } from '@/components/common/TagChip';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Footnote } from '@/components/ui/Footnote';
import { Sheet } from '@/components/ui/Sheet';
import { getTagNames } from '@/domain/tags';
import { useModal } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTags } from '@/redux/selectors/tags';
import { toggleItem } from '@/utils/toggleItem';

import { FilterChip } from './FilterChip';

export function TagFilter({ tagIds, onChange }: { tagIds: string[]; onChange: (tagIds: string[]) => void }): ReactNode {
  const { t } = useTranslation();
  const tags = useAppSelector(selectTags);
  const modal = useModal();

  return (
    <>
      <FilterChip
        name={t('filter.tags')}
        description={getTagNames(tagIds, tags).join(' · ') || null}
        onPress={modal.open}
      />
      <Sheet modal={modal} title={t('filter.tags')}>
        <Footnote text={t(tags.length > 0 ? 'filter.tagsHint' : 'tags.emptyMessage')} />
        <ChipGroup>
          {tags.map(({ id, name }) => (
            <TagChip
              key={id}
              name={name}
              isSelected={tagIds.includes(id)}
              onToggle={() => onChange(toggleItem(tagIds, id))}
            />
          ))}
        </ChipGroup>
        <Button label={t('common.done')} onPress={modal.close} />
      </Sheet>
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Footnote } from '@/components/ui/Footnote';
import { SearchInput } from '@/components/ui/SearchInput';
import type { TagCondition } from '@/domain/filter';
import { useTagOptions } from '@/hooks/useTagOptions';
import { toggleItem } from '@/utils/toggleItem';

export interface TagFilterProps {
  value: TagCondition;
  onChange: (value: TagCondition) => void;
}

export function TagFilterOptions({ value: { tagIds, includesUntagged }, onChange }: TagFilterProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { tags, omittedTagCount } = useTagOptions(query, tagIds);

  return (
    <>
      {(omittedTagCount > 0 || query !== '') && (
        <SearchInput label={t('filter.searchTags')} value={query} onChangeText={setQuery} />
      )}
      <ChipGroup>
        {tags.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="checkbox"
            tone={color}
            label={name}
            isSelected={tagIds.includes(id)}
            onPress={() => onChange({ tagIds: toggleItem(tagIds, id), includesUntagged })}
          />
        ))}
        <Chip
          role="checkbox"
          tone="neutral"
          label={t('filter.noTag')}
          isSelected={includesUntagged}
          onPress={() => onChange({ tagIds, includesUntagged: !includesUntagged })}
        />
      </ChipGroup>
      {omittedTagCount > 0 && <Footnote text={t('tags.omitted', { count: omittedTagCount })} />}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/hooks/useRedux';
import { selectBackupYears } from '@/redux/selectors/backup';

interface BackupScopeProps {
  /** Null for every receipt. */
  year: number | null;
  onChange: (year: number | null) => void;
}

export function BackupScope({ year, onChange }: BackupScopeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const years = useAppSelector(selectBackupYears);

  return (
    <ChipGroup>
      {[null, ...years].map((option) => (
        <Chip
          key={option ?? 'everything'}
          role="radio"
          label={option === null ? t('backup.everything') : formatDate(String(option).padStart(4, '0'), 'year')}
          isSelected={option === year}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGroup>
  );
}

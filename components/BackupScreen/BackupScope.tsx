import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/hooks/useRedux';
import { selectMonthSections } from '@/redux/selectors/list';

interface BackupScopeProps {
  /** Null for every receipt. */
  year: number | null;
  onChange: (year: number | null) => void;
}

function getYear(month: string): number {
  return Number(month.slice(0, 4));
}

export function BackupScope({ year, onChange }: BackupScopeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const sections = useAppSelector(selectMonthSections);
  const years = [...new Set(sections.map(({ month }) => getYear(month)))].sort((first, second) => second - first);
  const count = sections
    .filter(({ month }) => year === null || getYear(month) === year)
    .reduce((sum, { receipts }) => sum + receipts.length, 0);

  return (
    <Section title={`${t('backup.scope')} · ${t('common.receiptCount', { count })}`}>
      <ChipGroup>
        {[null, ...years].map((option) => (
          <Chip
            key={option ?? 'everything'}
            role="radio"
            label={option === null ? t('backup.everything') : formatDate(String(option), 'year')}
            isSelected={option === year}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

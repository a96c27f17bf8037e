import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Footnote } from '@/components/ui/Footnote';
import { listDeadlineShortcuts } from '@/domain/deadlines';
import type { CalendarDate, DeadlineKind } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';

interface DeadlineShortcutsProps {
  kind: DeadlineKind;
  purchaseDate: CalendarDate;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
}

export function DeadlineShortcuts({ kind, purchaseDate, value, onChange }: DeadlineShortcutsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <View>
      <Footnote text={t('deadlines.fromPurchase', { date: formatDate(purchaseDate, 'date') })} />
      <ChipGroup>
        {listDeadlineShortcuts(kind, purchaseDate).map(({ unit, count, date }) => {
          const label = t(`dates.${unit}`, { count });
          return (
            <Chip
              key={count}
              role="radio"
              label={label}
              accessibleName={`${label}, ${formatDate(date, 'date')}`}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          );
        })}
      </ChipGroup>
    </View>
  );
}

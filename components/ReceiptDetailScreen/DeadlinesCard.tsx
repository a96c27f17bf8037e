import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DEADLINE_ICONS } from '@/components/common/deadlineIcons';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { NAVIGATION_ROW_INSET, NavigationRow } from '@/components/ui/NavigationRow';
import { Section } from '@/components/ui/Section';
import { isNearDeadline } from '@/domain/deadlines';
import { DEADLINE_KINDS, type Deadline, type Receipt } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useRedux';
import { selectIsPro } from '@/redux/selectors/entitlement';

export function DeadlinesCard({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimeUntil } = useFormat();
  const today = useToday();
  const isPro = useAppSelector(selectIsPro);

  function renderBadge(deadline: Deadline | undefined): ReactNode {
    if (!deadline) return !isPro && <Badge label={t('upgrade.badge')} />;
    const timeText = formatTimeUntil(deadline.date, today);
    if (isNearDeadline(deadline.date, today)) return <Badge tone="danger" icon="bell-outline" label={timeText} />;
    return <Footnote text={timeText} />;
  }

  return (
    <Section title={t('deadlines.title')}>
      <Card separatorInset={NAVIGATION_ROW_INSET}>
        {DEADLINE_KINDS.map((kind) => {
          const deadline = receipt.deadlines.find((candidate) => candidate.kind === kind);
          return (
            <NavigationRow
              key={kind}
              icon={DEADLINE_ICONS[kind]}
              label={t(`deadlines.${kind}`)}
              description={deadline ? formatDate(deadline.date, 'date') : t('deadlines.notSet')}
              badge={renderBadge(deadline)}
              onPress={() => router.navigate(`/receipt/${receipt.id}/deadlines`)}
            />
          );
        })}
      </Card>
    </Section>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadlineBadge } from '@/components/common/DeadlineBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DEADLINE_ICONS } from '@/components/ui/deadlineIcons';
import { NAVIGATION_ROW_INSET, NavigationRow } from '@/components/ui/NavigationRow';
import { findDeadline, isNearDeadline } from '@/domain/deadlines';
import { DEADLINE_KINDS, type Deadline, type Receipt } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useRedux';
import { selectIsPro } from '@/redux/selectors/entitlement';
import { formatTimeUntil } from '@/utils/deadlineText';

export function DeadlinesCard({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const isPro = useAppSelector(selectIsPro);

  function renderBadge(deadline: Deadline | undefined): ReactNode {
    if (!deadline) return !isPro && <Badge label={t('upgrade.badge')} />;
    const timeText = formatTimeUntil(t, deadline.date, today);
    if (isNearDeadline(deadline.date, today)) return <DeadlineBadge deadline={deadline} label={timeText} />;
    return (
      <AppText variant="caption" color="textSecondary">
        {timeText}
      </AppText>
    );
  }

  return (
    <Card separatorInset={NAVIGATION_ROW_INSET}>
      {DEADLINE_KINDS.map((kind) => {
        const deadline = findDeadline(receipt, kind);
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
  );
}

import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { MAX_REPORTED_NAME_COUNT, type DamageReport } from '@/db/damage';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { dismissDamageNotice } from '@/redux/thunks/damage';
import { showErrorToast } from '@/utils/toast';

function describeLoss(t: TFunction, kind: DamageReport['kind'], allReports: DamageReport[]): string {
  if (kind !== 'receipts' && kind !== 'tags') return t(`damage.${kind}`);

  const reports = allReports.filter((report) => report.kind === kind);
  if (reports.some(({ recordCount }) => recordCount === null)) return t(`damage.${kind}Uncounted`);

  const count = reports.reduce((sum, { recordCount }) => sum + (recordCount ?? 0), 0);
  const names = [...new Set(reports.flatMap((report) => report.names))].slice(0, MAX_REPORTED_NAME_COUNT);
  const lines: string[] = [t(`damage.${kind}`, { count })];
  if (names.length > 0) lines.push(t('damage.names', { names: names.join(t('common.listSeparator')) }));
  return lines.join('\n');
}

function describeDamage(t: TFunction, reports: DamageReport[]): string {
  const kinds = new Set(reports.map(({ kind }) => kind));
  const lines = [...kinds].map((kind) => describeLoss(t, kind, reports));
  if (kinds.has('receipts') || kinds.has('drafts')) lines.push(t('damage.imagesHint'));
  if (reports.some(({ hasLostDeadlines }) => hasLostDeadlines)) lines.push(t('damage.deadlinesHint'));
  return lines.join('\n');
}

export function DamageNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reports = useAppSelector((state) => state.damage.reports);
  if (reports.length === 0) return null;

  function dismissNotice(): void {
    dispatch(dismissDamageNotice()).unwrap().catch(showErrorToast);
  }

  const isRestorable = reports.some(({ kind }) => kind === 'receipts' || kind === 'tags');
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={t('damage.title')}
      message={describeDamage(t, reports)}
      action={isRestorable ? { label: t('restore.open'), onPress: () => router.navigate('/restore') } : undefined}
      dismiss={{ label: t('damage.dismiss'), onPress: dismissNotice }}
    />
  );
}

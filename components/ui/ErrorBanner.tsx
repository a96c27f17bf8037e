import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '@/domain/errors';

import { Banner } from './Banner';

export function ErrorBanner({ errorCode, title }: { errorCode: ErrorCode; title?: string }): ReactNode {
  const { t } = useTranslation();
  return <Banner tone="danger" icon="alert-circle-outline" title={title} message={t(`errors.${errorCode}`)} />;
}

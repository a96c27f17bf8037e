import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RetryScreen } from './RetryScreen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return <RetryScreen title={t('failure.renderTitle')} message={t('failure.renderMessage')} onRetry={retry} />;
}

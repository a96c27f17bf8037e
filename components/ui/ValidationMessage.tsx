import type { ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatGroupedAmount, getFractionDigitCount, MAX_TOTAL_MINOR } from '@/domain/money';
import type { ValidationError } from '@/domain/validation';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { SPACING } from './theme';

interface ValidationMessageProps {
  /** Its `message` is a `ValidationError`. */
  error: FieldError | undefined;
  /** Required for an amount field. */
  currency?: string;
}

export function ValidationMessage({ error, currency = '' }: ValidationMessageProps): ReactNode {
  const { t } = useTranslation();
  const message = error
    ? t(`validation.${error.message as ValidationError}`, {
        currency,
        digitCount: getFractionDigitCount(currency),
        maxAmount: formatGroupedAmount({ totalMinor: MAX_TOTAL_MINOR, currency }),
      })
    : null;
  useAnnouncement(message);

  if (message === null) return null;
  return (
    <AppText role="alert" variant="caption" color="danger" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.xs },
});
